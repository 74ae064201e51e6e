import { randomInt } from "node:crypto";
import type {
  PasswordChange,
  PasswordReset,
  ResetCode,
  SignIn,
  SignUp,
} from "@ips/shared/contracts/accounts";
import { LIMITS } from "@ips/shared/limits";
import { Injectable } from "@nestjs/common";
import { and, eq, gt } from "drizzle-orm";
import { Clock } from "../adapters/clock/clock";
import { Database, type Tx } from "../adapters/database/database";
import type { Actor } from "../auth/access";
import { hashPassword, passwordMatches } from "../auth/passwords";
import { type OpenSession, Sessions } from "../auth/sessions";
import { Throttle } from "../auth/throttle";
import { digest } from "../common/digest";
import { Refusal } from "../common/refusal";
import { Settings } from "../config/settings";
import { AccountsService } from "./accounts.service";
import { passwordResets, type UserRow, users } from "./accounts.tables";

const HOUR_MS = 3_600_000;
const RESET_CODE_LIFE_MS = 24 * HOUR_MS;
// Read out over the phone, so it has no characters that look alike.
const RESET_CODE_ALPHABET = "ACDEFHJKMNPRTWXY3479";

function wrongCredentials(): Refusal {
  return new Refusal(401, "wrong_credentials", "That email and password do not match an account.");
}

function refuseIfDisabled(user: UserRow): void {
  if (!user.disabledAt) return;
  throw new Refusal(401, "account_disabled", "This account has been disabled. Contact the office.");
}

/** Everything that takes a password or a reset code. `address` is the caller's, for throttling. */
@Injectable()
export class CredentialsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly accounts: AccountsService,
    private readonly sessions: Sessions,
    private readonly throttle: Throttle,
  ) {}

  async signUp(details: SignUp, address: string): Promise<OpenSession> {
    const limit = this.settings.signupsPerHour;
    await this.throttle.spend({
      key: `sign-up ${address}`,
      limit,
      windowMs: HOUR_MS,
      message: `Too many sign-ups from this network: the limit is ${limit} an hour.`,
    });
    const user = await this.accounts.add({ ...details, role: "customer" });
    return this.database.transaction((tx) => this.sessions.open(tx, user));
  }

  signIn({ email, password }: SignIn, address: string): Promise<OpenSession> {
    return this.guessing(`password ${email}`, address, async () => {
      const checked = await this.accounts.findByEmail(email);
      if (!(await passwordMatches(checked?.passwordHash, password)) || !checked) throw wrongCredentials();
      return this.database.transaction(async (tx) => {
        // The account may have been disabled, or its password changed, while the hash was being checked.
        const user = await this.accounts.lock(tx, checked.id);
        if (user.passwordHash !== checked.passwordHash) throw wrongCredentials();
        refuseIfDisabled(user);
        return this.sessions.open(tx, user);
      });
    });
  }

  changePassword(actor: Actor, change: PasswordChange, address: string): Promise<void> {
    return this.guessing(`password change ${actor.id}`, address, async () => {
      const user = await this.accounts.get(actor.id);
      if (!(await passwordMatches(user.passwordHash, change.currentPassword))) {
        throw Refusal.invalid({ currentPassword: "That is not your current password." });
      }
      await this.database.transaction((tx) =>
        this.setPassword(tx, user.id, change.newPassword, actor.sessionId),
      );
    });
  }

  async issueResetCode(userId: string): Promise<ResetCode> {
    await this.accounts.get(userId);
    const group = (): string =>
      Array.from({ length: 4 }, () => RESET_CODE_ALPHABET[randomInt(RESET_CODE_ALPHABET.length)]).join("");
    const groups = [group(), group(), group()];
    const expiresAt = new Date(this.clock.now().getTime() + RESET_CODE_LIFE_MS);
    const reset = { userId, codeHash: digest(groups.join("")), expiresAt };
    await this.database.orm
      .insert(passwordResets)
      .values(reset)
      .onConflictDoUpdate({ target: passwordResets.userId, set: reset });
    return { code: groups.join("-"), expiresAt: expiresAt.toISOString() };
  }

  resetPassword({ email, code, newPassword }: PasswordReset, address: string): Promise<OpenSession> {
    return this.guessing(`reset code ${email}`, address, () =>
      this.database.transaction(async (tx) => {
        const known = await this.accounts.findByEmail(email);
        const user = known && (await this.accounts.lock(tx, known.id));
        if (!user || !(await this.holdsResetCode(tx, user.id, code))) {
          throw Refusal.invalid({
            code: "That code is wrong, used or out of date. Ask the office for a new one.",
          });
        }
        refuseIfDisabled(user);
        await this.setPassword(tx, user.id, newPassword);
        await this.throttle.clear(`password ${email}`, `password ${email} ${address}`);
        return this.sessions.open(tx, user);
      }),
    );
  }

  private async holdsResetCode(tx: Tx, userId: string, code: string): Promise<boolean> {
    const current = and(
      eq(passwordResets.userId, userId),
      eq(passwordResets.codeHash, digest(code)),
      gt(passwordResets.expiresAt, this.clock.now()),
    );
    return (await tx.$count(passwordResets, current)) > 0;
  }

  private async setPassword(tx: Tx, userId: string, password: string, keptSessionId?: string): Promise<void> {
    const passwordHash = await hashPassword(password);
    await tx.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await tx.delete(passwordResets).where(eq(passwordResets.userId, userId));
    await this.sessions.endAllOf(tx, userId, keptSessionId);
  }

  /** One address runs out of guesses long before the account does, so a stranger cannot lock its owner out. */
  private async guessing<T>(secret: string, address: string, attempt: () => Promise<T>): Promise<T> {
    const window = { windowMs: LIMITS.guessWindowMinutes * 60_000, message: "Too many attempts." };
    const fromAddress = `${secret} ${address}`;
    await this.throttle.spend({ ...window, key: fromAddress, limit: LIMITS.guessesPerAddress });
    await this.throttle.spend({ ...window, key: secret, limit: LIMITS.guessesPerAccount });
    const result = await attempt();
    await this.throttle.clear(fromAddress, secret);
    return result;
  }
}
