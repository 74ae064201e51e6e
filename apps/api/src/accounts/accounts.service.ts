import { type ProfilePatch, profilePatchSchema, type UserQuery } from "@ips/shared/contracts/accounts";
import { type Page, postcodeField } from "@ips/shared/contracts/common";
import { Injectable } from "@nestjs/common";
import { and, asc, eq, isNull, ne, type SQL, sql } from "drizzle-orm";
import { Clock } from "../adapters/clock/clock";
import { Database, type Tx } from "../adapters/database/database";
import type { Actor } from "../auth/access";
import { Sessions } from "../auth/sessions";
import { one } from "../common/one";
import { instantAndIdKey, readCursor, toPage } from "../common/paging";
import { readPhone } from "../common/phones";
import { parseOrRefuse, Refusal } from "../common/refusal";
import { type UserRow, users } from "./accounts.tables";
import { addAccount, type NewAccount } from "./add-account";
import { usersMatching } from "./user-search";

/** A phone and a postcode are read by the country, which may be the stored one or a new one. */
function readChanges(user: UserRow, patch: ProfilePatch): Partial<UserRow> {
  const { phone, country = user.country, postcode = user.postcode } = patch;
  const schema = profilePatchSchema.transform((changes, context) => ({
    ...changes,
    country,
    phone: phone && readPhone(phone, country),
    postcode: postcode && postcodeField(context, postcode, country),
  }));
  return parseOrRefuse(schema, patch);
}

@Injectable()
export class AccountsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly sessions: Sessions,
  ) {}

  add(account: NewAccount): Promise<UserRow> {
    return addAccount(this.database.orm, account, this.clock.now());
  }

  async get(id: string): Promise<UserRow> {
    return this.found(await this.database.orm.select().from(users).where(this.living(id)));
  }

  /** Like `get`, and nobody else can change or erase the account until `tx` ends. */
  async lock(tx: Tx, id: string): Promise<UserRow> {
    return this.found(await tx.select().from(users).where(this.living(id)).for("no key update"));
  }

  async findByEmail(email: string): Promise<UserRow | undefined> {
    const [user] = await this.database.orm
      .select()
      .from(users)
      .where(and(eq(users.email, email), isNull(users.erasedAt)));
    return user;
  }

  async list({ q, limit, cursor }: UserQuery): Promise<Page<UserRow>> {
    const after = readCursor(cursor, instantAndIdKey);
    const rows = await this.database.orm
      .select()
      .from(users)
      .where(
        and(
          isNull(users.erasedAt),
          q ? usersMatching(q) : ne(users.role, "customer"),
          after && sql`(${users.createdAt}, ${users.id}) > ${after}`,
        ),
      )
      .orderBy(asc(users.createdAt), asc(users.id))
      .limit(limit + 1);
    return toPage(rows, limit, (user) => [user.createdAt, user.id]);
  }

  editProfile(id: string, patch: ProfilePatch): Promise<UserRow> {
    return this.database.transaction(async (tx) => {
      const user = await this.lock(tx, id);
      return this.change(tx, id, readChanges(user, patch));
    });
  }

  requestDeletion(id: string): Promise<UserRow> {
    return this.database.transaction(async (tx) => {
      const user = await this.lock(tx, id);
      return user.deletionRequestedAt ? user : this.change(tx, id, { deletionRequestedAt: this.clock.now() });
    });
  }

  setDisabled(staff: Actor, id: string, disabled: boolean): Promise<UserRow> {
    if (id === staff.id)
      throw Refusal.conflict("own_account", "Ask a colleague to disable your own account.");
    return this.database.transaction(async (tx) => {
      const user = await this.lock(tx, id);
      if (disabled) await this.sessions.endAllOf(tx, id);
      return this.change(tx, id, { disabledAt: disabled ? (user.disabledAt ?? this.clock.now()) : null });
    });
  }

  private async change(tx: Tx, id: string, values: Partial<UserRow>): Promise<UserRow> {
    return one(await tx.update(users).set(values).where(eq(users.id, id)).returning());
  }

  private living(id: string): SQL | undefined {
    return and(eq(users.id, id), isNull(users.erasedAt));
  }

  private found([user]: UserRow[]): UserRow {
    if (!user) throw Refusal.notFound("account");
    return user;
  }
}
