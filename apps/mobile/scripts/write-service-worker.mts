import { generateSW } from "workbox-build";

const { warnings } = await generateSW({
  swDest: "dist/sw.js",
  globDirectory: "dist",
  // A wildcard does not enter pnpm's `.pnpm` folder, where the fonts are.
  globPatterns: ["index.html", "_expo/**/*.js", "assets/**/*.png", "assets/**/.pnpm/**/*.ttf"],
  globIgnores: [],
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  navigateFallback: "index.html",
  navigateFallbackAllowlist: [/^\/app($|[/?])/],
  skipWaiting: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join("\n"));
