import { LIMITS } from "@ips/shared/limits";
import { json, type RequestHandler } from "express";
import { Refusal } from "../common/refusal";

function refusalFor(error: { status?: number }): Refusal {
  return error.status === 413
    ? Refusal.tooLarge(`A request may hold at most ${LIMITS.bodyBytes / 2 ** 20} MB.`)
    : new Refusal(400, "invalid", "The request body is not valid, uncompressed JSON.");
}

/** Reads every body but an upload as JSON. A missing body is an empty one. */
export function jsonBody(): RequestHandler {
  const parse = json({ limit: LIMITS.bodyBytes, inflate: false, type: () => true });
  return (request, response, next) => {
    if (request.method === "GET") return next();
    request.body = {};
    if (request.is("multipart")) return next();
    parse(request, response, (error) => {
      request.body ??= {};
      next(error && refusalFor(error));
    });
  };
}
