import { createHmac, randomBytes, randomUUID } from "node:crypto";
import { idSchema } from "@ips/shared/contracts/common";
import { Injectable } from "@nestjs/common";
import { and, eq, gt, isNull, ne, or, type SQL } from "drizzle-orm";
import { type UserRow, users } from "../accounts/accounts.tables";
import { Clock } from "../adapters/clock/clock";
import { Database, type Tx } from "../adapters/database/database";
import { digest } from "../common/digest";
import { Refusal } from "../common/refusal";
import { AccessTokens } from "./access-tokens";
import { sessions } from "./auth.tables";
import { EndedSessions } from "./ended-sessions";
import { SigningKey } from "./signing-key";

// Outlasts a voyage, so a customer who waits quietly is still signed in when the goods land.
const IDLE_LIFE_MS = 90 * 24 * 3_600_000;

export interface OpenSession {
  accessToken: string;
  refreshToken: string;
  user: UserRow;
}

function sessionIdIn(refreshToken: string): string | undefined {
  return idSchema.safeParse(refreshToken.split(".")[0]).data;
}

@Injectable()
export class Sessions {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly accessTokens: AccessTokens,
    private readonly ended: EndedSessions,
    private readonly signing: SigningKey,
  ) {}

  async open(tx: Tx, user: UserRow): Promise<OpenSession> {
    const id = randomUUID();
    const refreshToken = `${id}.${randomBytes(32).toString("base64url")}`;
    await tx
      .insert(sessions)
      .values({ id, userId: user.id, tokenHash: digest(refreshToken), expiresAt: this.nextExpiry() });
    return this.answer(id, user, refreshToken);
  }

  /**
   * Swaps a refresh token for its successor. The successor is derived from the token, so a retry after
   * a lost reply, or a second tab, gets the same one. Any older token can only be a copy, and ends the session.
   */
  async refresh(refreshToken: string): Promise<OpenSession> {
    const id = sessionIdIn(refreshToken);
    const renewed = id && (await this.database.transaction((tx) => this.rotate(tx, id, refreshToken)));
    if (!renewed) throw Refusal.signedOut();
    return renewed;
  }

  async signOut(refreshToken: string): Promise<void> {
    const id = sessionIdIn(refreshToken);
    if (!id) return;
    const hash = digest(refreshToken);
    const holdsToken = or(eq(sessions.tokenHash, hash), eq(sessions.previousTokenHash, hash));
    await this.database.transaction((tx) => this.end(tx, eq(sessions.id, id), holdsToken));
  }

  /** Signs a user out everywhere, with their streams, once `tx` commits. */
  endAllOf(tx: Tx, userId: string, keptSessionId?: string): Promise<void> {
    return this.end(
      tx,
      eq(sessions.userId, userId),
      keptSessionId ? ne(sessions.id, keptSessionId) : undefined,
    );
  }

  private async rotate(tx: Tx, id: string, refreshToken: string): Promise<OpenSession | undefined> {
    const [found] = await tx
      .select({ session: sessions, user: users })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(and(eq(sessions.id, id), isNull(sessions.endedAt), gt(sessions.expiresAt, this.clock.now())))
      .for("update", { of: sessions });
    if (!found) return undefined;
    const hash = digest(refreshToken);
    if (hash !== found.session.tokenHash && hash !== found.session.previousTokenHash) {
      await this.end(tx, eq(sessions.id, id));
      return undefined;
    }
    const secret = createHmac("sha256", this.signing.key)
      .update(`refresh ${refreshToken}`)
      .digest("base64url");
    const successor = `${id}.${secret}`;
    await tx
      .update(sessions)
      .set({ tokenHash: digest(successor), previousTokenHash: hash, expiresAt: this.nextExpiry() })
      .where(eq(sessions.id, id));
    return this.answer(id, found.user, successor);
  }

  private async end(tx: Tx, which: SQL, narrowed?: SQL): Promise<void> {
    const ended = await tx
      .update(sessions)
      .set({ endedAt: this.clock.now() })
      .where(and(which, narrowed, isNull(sessions.endedAt)))
      .returning({ id: sessions.id });
    for (const { id } of ended) await this.ended.announce(tx, id);
  }

  private answer(sessionId: string, user: UserRow, refreshToken: string): OpenSession {
    return { accessToken: this.accessTokens.issue({ ...user, sessionId }), refreshToken, user };
  }

  private nextExpiry(): Date {
    return new Date(this.clock.now().getTime() + IDLE_LIFE_MS);
  }
}
