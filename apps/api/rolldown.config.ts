import { defineConfig } from "rolldown";
import product from "../../package.json" with { type: "json" };
import { precompress, replaceFolder } from "./build/shipped-files";

const dist = "../../dist";

// Packages with native code or data files are installed beside the program. Everything else is bundled.
const installed = Object.keys(product.dependencies);
// Nest asks for these only when a feature that we do not use is switched on.
const unused = [
  "@nestjs/microservices",
  "@nestjs/websockets",
  "@fastify/static",
  "class-transformer",
  "class-validator",
  "pg-native",
];
const external = [...installed, ...unused];

export default defineConfig({
  input: { ips: "src/cli/ips.ts", demo: "src/demo/demo.ts", "draw-paper": "src/documents/draw-paper.ts" },
  platform: "node",
  checks: { bundlerTimings: false },
  external: (id) => external.some((name) => id === name || id.startsWith(`${name}/`)),
  output: { dir: `${dist}/bin`, cleanDir: true, keepNames: true },
  plugins: [
    {
      name: "shipped-files",
      async writeBundle(): Promise<void> {
        await replaceFolder(`${dist}/migrations`, "migrations");
        if (!process.env.WITH_WEB_APP) return;
        await replaceFolder(`${dist}/web`, "../mobile/dist");
        await precompress(`${dist}/web`);
      },
    },
  ],
});
