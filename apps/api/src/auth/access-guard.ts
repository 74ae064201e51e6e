import { type CanActivate, type ExecutionContext, Injectable } from "@nestjs/common";
import { Refusal } from "../common/refusal";
import { subscriberOf } from "../config/addresses";
import { ACCESS, type Access, type CallerRequest } from "./access";
import { AccessTokens } from "./access-tokens";
import { CallRate } from "./call-rate";
import { EndedSessions } from "./ended-sessions";

const BEARER = /^bearer +(\S+)$/i;

/** Stands before every route: counts the call, then lets in only those whom the route names. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly tokens: AccessTokens,
    private readonly endedSessions: EndedSessions,
    private readonly rate: CallRate,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.getArgByIndex<CallerRequest>(0);
    const access: Access =
      Reflect.getMetadata(ACCESS, context.getHandler()) ??
      Reflect.getMetadata(ACCESS, context.getClass()) ??
      [];
    const token = BEARER.exec(request.headers.authorization ?? "")?.[1];
    const actor = token && access !== "anyone" ? this.tokens.read(token) : undefined;
    if (!actor || (await this.endedSessions.has(actor.sessionId))) {
      this.rate.count(subscriberOf(request.ip));
      if (access === "anyone") return true;
      throw Refusal.signedOut();
    }
    this.rate.count(actor.id);
    if (!access.includes(actor.role)) throw Refusal.forbidden();
    request.actor = actor;
    return true;
  }
}
