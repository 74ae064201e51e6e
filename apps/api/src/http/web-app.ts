import { extname } from "node:path";
import { Router } from "express";
import staticFiles from "express-static-gzip";

// Expo puts a hash of the content in these names, so they never change.
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves the exported web app, precompressed where the browser allows. Any screen's address gives its one page. */
export function webApp(folder: string): Router {
  return Router()
    .use((request, _response, next) => {
      if (!extname(request.path)) request.url = "/index.html";
      next();
    })
    .use(
      staticFiles(folder, {
        enableBrotli: true,
        orderPreference: ["br"],
        index: false,
        serveStatic: {
          // pnpm's asset paths pass through a `.pnpm` folder.
          dotfiles: "allow",
          setHeaders: (response, path) => {
            const policy = HASHED_NAME.test(path) ? "public, max-age=31536000, immutable" : "no-cache";
            response.setHeader("Cache-Control", policy);
            // Home is `/app`, with no closing slash, which is outside a worker's default scope.
            if (path.includes("sw.js")) response.setHeader("Service-Worker-Allowed", "/app");
          },
        },
      }),
    );
}
