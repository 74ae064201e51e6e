import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { createSecureContext } from "node:tls";
import type { NestExpressApplication } from "@nestjs/platform-express";
import { OperatorError } from "../common/operator-error";
import type { Settings } from "../config/settings";

// After a restart every stream comes back within seconds.
const WAITING_CONNECTIONS = 4096;

export async function readCertificate({ tls }: Settings): Promise<{ cert: Buffer; key: Buffer } | undefined> {
  if (!tls) return undefined;
  try {
    const pair = { cert: await readFile(tls.certFile), key: await readFile(tls.keyFile) };
    createSecureContext(pair);
    return pair;
  } catch (error) {
    throw new OperatorError(
      `TLS_CERT_FILE and TLS_KEY_FILE must be a certificate and its key, as PEM. ${error}`,
    );
  }
}

export async function listen(app: NestExpressApplication, { port, host }: Settings): Promise<void> {
  await app.init();
  const server = app.getHttpServer().listen(port, host, WAITING_CONNECTIONS);
  await once(server, "listening").catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(
      code === "EADDRINUSE"
        ? `Port ${port} is already in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen on HOST ${host} and PORT ${port} (${code}).`,
    );
  });
}
