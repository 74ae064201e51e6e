import type { Role } from "@ips/shared/people";
import { Injectable } from "@nestjs/common";
import jwt from "jsonwebtoken";
import { Clock } from "../adapters/clock/clock";
import type { Actor } from "./access";
import { SigningKey } from "./signing-key";

export const ACCESS_TOKEN_MS = 15 * 60_000;
const MOST_REMEMBERED = 10_000;

interface Claims {
  sub: string;
  sid: string;
  role: Role;
  exp: number;
}

@Injectable()
export class AccessTokens {
  // A token comes back many times, and checking its signature is a large share of a simple call.
  private readonly verified = new Map<string, Actor>();

  constructor(
    private readonly signing: SigningKey,
    private readonly clock: Clock,
  ) {}

  issue({ id, role, sessionId }: Omit<Actor, "expiresAt">): string {
    const iat = Math.floor(this.clock.now().getTime() / 1000);
    return jwt.sign({ sub: id, sid: sessionId, role, iat }, this.signing.key, {
      expiresIn: ACCESS_TOKEN_MS / 1000,
    });
  }

  read(token: string): Actor | undefined {
    const actor = this.verified.get(token) ?? this.verify(token);
    return actor && actor.expiresAt > this.clock.now() ? actor : undefined;
  }

  private verify(token: string): Actor | undefined {
    let claims: Claims;
    try {
      claims = jwt.verify(token, this.signing.key, {
        algorithms: ["HS256"],
        ignoreExpiration: true,
      }) as Claims;
    } catch {
      return undefined;
    }
    const { sub, role, sid, exp } = claims;
    const actor = { id: sub, role, sessionId: sid, expiresAt: new Date(exp * 1000) };
    if (this.verified.size >= MOST_REMEMBERED) this.verified.clear();
    this.verified.set(token, actor);
    return actor;
  }
}
