import type { Request, RequestHandler } from "express";
import { Refusal } from "../common/refusal";
import { isLoopback } from "../config/addresses";

const UNDECLARED_PROXY =
  "This request came through a proxy that the server has not been told about. Set TRUST_PROXY to the proxy's address, and PUBLIC_URL to its https address.";
const NOT_ENCRYPTED =
  "This server is reached over https only. The proxy in front must serve https and send X-Forwarded-Proto: https.";

function wasForwarded({ headers }: Request): boolean {
  return Boolean(headers["x-forwarded-for"] ?? headers["x-forwarded-proto"] ?? headers.forwarded);
}

function refusalBehindProxy(request: Request): Refusal | undefined {
  const peer = request.socket.remoteAddress ?? "";
  const forwarded = wasForwarded(request);
  if (forwarded && !request.app.get("trust proxy fn")(peer, 0)) return undeclaredProxy();
  if (request.secure || request.path === "/health") return undefined;
  if (isLoopback(peer) && !request.headers["x-forwarded-proto"]) return undefined;
  return new Refusal(400, "not_encrypted", NOT_ENCRYPTED);
}

function undeclaredProxy(): Refusal {
  return new Refusal(400, "undeclared_proxy", UNDECLARED_PROXY);
}

/** Behind an undeclared proxy, every caller would share one rate limit and nothing would vouch for TLS. */
export function transportCheck(proxyDeclared: boolean): RequestHandler {
  return proxyDeclared
    ? (request, _response, next) => next(refusalBehindProxy(request))
    : (request, _response, next) => next(wasForwarded(request) ? undeclaredProxy() : undefined);
}
