import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException } from "@nestjs/common";
import type { Request, Response } from "express";
import { isOutage } from "../adapters/database/errors";
import { describeError, log } from "../common/log";
import { Refusal } from "../common/refusal";

function toRefusal(error: unknown, request: Request): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof HttpException && error.getStatus() < 500) {
    const status = error.getStatus();
    if (status === 404) return Refusal.notFound("page");
    return new Refusal(status, status === 413 ? "too_large" : "invalid", error.message);
  }
  const call = { method: request.method, route: request.route?.path };
  if (isOutage(error)) {
    log.warn(call, "the database did not answer");
    return Refusal.unavailable();
  }
  log.error({ ...call, error: describeError(error) }, "a call failed");
  return new Refusal(500, "server_error", "Something went wrong on our side. Try again.");
}

/** Gives every error the one shape, `{code, message, fields?}`. */
@Catch()
export class RefusalFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const refusal = toRefusal(error, host.switchToHttp().getRequest());
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const { retryAfterSeconds } = refusal.extra;
    if (retryAfterSeconds) response.setHeader("Retry-After", String(retryAfterSeconds));
    this.send(response.status(refusal.status), refusal);
  }

  protected send(response: Response, refusal: Refusal): void {
    response.type("json").json(refusal.body);
  }
}
