import type { DeletionRequest } from "@ips/shared/contracts/accounts";
import type { Page, PageQuery } from "@ips/shared/contracts/common";
import { ACTIVE_STATUSES } from "@ips/shared/stages";
import { Injectable } from "@nestjs/common";
import { and, isNotNull, isNull, sql } from "drizzle-orm";
import { users } from "../accounts/accounts.tables";
import { toUser } from "../accounts/profile";
import { Database } from "../adapters/database/database";
import { instantAndIdKey, readCursor, toPage } from "../common/paging";

const activeShipments = sql<number>`(
  select count(*) from shipments s join progress p on p.shipment_id = s.id
  where s.owner_id = users.id and p.status in ${ACTIVE_STATUSES})`.mapWith(Number);

@Injectable()
export class DeletionQueue {
  constructor(private readonly database: Database) {}

  /** The longest waiting first. */
  async list({ limit, cursor }: PageQuery): Promise<Page<DeletionRequest>> {
    const after = readCursor(cursor, instantAndIdKey);
    const rows = await this.database.orm
      .select({ user: users, activeShipments })
      .from(users)
      .where(
        and(
          isNotNull(users.deletionRequestedAt),
          isNull(users.erasedAt),
          after && sql`(${users.deletionRequestedAt}, ${users.id}) > ${after}`,
        ),
      )
      .orderBy(users.deletionRequestedAt, users.id)
      .limit(limit + 1);
    const requests = rows.map(({ user, ...counts }) => ({ ...toUser(user), ...counts }));
    return toPage(requests, limit, ({ deletionRequestedAt, id }) => [deletionRequestedAt, id]);
  }
}
