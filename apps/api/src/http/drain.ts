import type { NestExpressApplication } from "@nestjs/platform-express";

const GRACE_MS = 8000;
const SWEEP_EVERY_MS = 25;

/** Stops accepting connections, lets calls in flight finish, and cuts whatever outlasts the grace. */
export async function drain(app: NestExpressApplication): Promise<void> {
  const server = app.getHttpServer();
  server.close();
  const sweep = setInterval(() => server.closeIdleConnections(), SWEEP_EVERY_MS);
  const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}
