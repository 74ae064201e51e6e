import type { Executor } from "../adapters/database/database";
import { hashPassword } from "../auth/passwords";
import { readPhone } from "../common/phones";
import { Refusal } from "../common/refusal";
import { type UserRow, users } from "./accounts.tables";

export type NewAccount = Pick<UserRow, "role" | "email" | "name"> &
  Partial<Pick<UserRow, "phone" | "country" | "postcode" | "city">> & { password: string };

const EMAIL_TAKEN = "There is already an account with this email address.";

/** Takes details that a contract has checked. Apart from the service, for the command line's sake. */
export async function addAccount(executor: Executor, account: NewAccount, createdAt: Date): Promise<UserRow> {
  const { password, country = "GB", ...details } = account;
  const phone = details.phone ? readPhone(details.phone, country) : null;
  const passwordHash = await hashPassword(password);
  const [user] = await executor
    .insert(users)
    .values({ ...details, phone, country, passwordHash, createdAt })
    .onConflictDoNothing()
    .returning();
  if (!user) throw Refusal.conflict("email_taken", EMAIL_TAKEN, { fields: { email: EMAIL_TAKEN } });
  return user;
}
