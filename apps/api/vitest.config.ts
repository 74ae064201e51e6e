import { defineConfig } from "vitest/config";

export default defineConfig({
  // A thread cannot load TypeScript, so here documents are drawn in place. The browser tests use the built thread.
  resolve: { alias: { "./drawing-thread": "./draw-paper" } },
  test: { include: ["test/**/*.test.ts"], testTimeout: 60_000, hookTimeout: 120_000, maxWorkers: "50%" },
});
