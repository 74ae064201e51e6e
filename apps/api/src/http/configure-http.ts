import { StandardSchemaValidationPipe } from "@nestjs/common";
import type { NestExpressApplication } from "@nestjs/platform-express";
import type { RequestHandler } from "express";
import { log } from "../common/log";
import { Refusal } from "../common/refusal";
import type { Settings } from "../config/settings";
import { jsonBody } from "./json-body";
import { RefusalFilter } from "./refusal-filter";
import { securityHeaders } from "./security-headers";
import { transportCheck } from "./transport-check";
import { webApp } from "./web-app";

// Longer than a proxy keeps an idle connection, so the proxy never reuses one that we are closing.
const KEEP_ALIVE_MS = 65_000;

const logCall: RequestHandler = (request, response, next) => {
  const start = performance.now();
  response.once("close", () => {
    const ms = Math.round(performance.now() - start);
    log.debug({ method: request.method, route: request.route?.path, status: response.statusCode, ms });
  });
  next();
};

const neverCache: RequestHandler = (_request, response, next) => {
  response.setHeader("Cache-Control", "no-store");
  next();
};

export function configureHttp(app: NestExpressApplication, settings: Settings, webAppFolder: string): void {
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_MS;
  app.disable("x-powered-by").disable("etag");
  if (settings.trustProxy) app.set("trust proxy", settings.trustProxy);
  if (log.isLevelEnabled("debug")) app.use(logCall);
  app.use(securityHeaders(), neverCache, transportCheck(settings.trustProxy !== undefined));
  app.use("/app", webApp(webAppFolder));
  app.use(jsonBody());
  app.useGlobalFilters(new RefusalFilter());
  app.useGlobalPipes(new StandardSchemaValidationPipe({ exceptionFactory: Refusal.fromIssues }));
}
