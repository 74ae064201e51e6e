import type { Profile, SignedIn, User } from "@ips/shared/contracts/accounts";
import { CURRENCY_OF } from "@ips/shared/money";
import type { OpenSession } from "../auth/sessions";
import type { UserRow } from "./accounts.tables";

export function toProfile(user: UserRow): Profile {
  return {
    id: user.id,
    role: user.role,
    name: user.name,
    phone: user.phone,
    email: user.email,
    postcode: user.postcode,
    city: user.city,
    country: user.country,
    currency: CURRENCY_OF[user.country],
    deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
  };
}

export function toUser(user: UserRow): User {
  return { ...toProfile(user), disabledAt: user.disabledAt?.toISOString() ?? null };
}

export function toSignedIn({ user, ...tokens }: OpenSession): SignedIn {
  return { ...tokens, profile: toProfile(user) };
}
