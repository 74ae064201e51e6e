import { fileURLToPath } from "node:url";

// This module sits one folder below these, both in the source tree and in the built program.
export const migrationsFolder = fileURLToPath(new URL("../migrations", import.meta.url));
export const webAppFolder = fileURLToPath(new URL("../web", import.meta.url));
