import type { Dashboard } from "@ips/shared/contracts/office";
import { Injectable } from "@nestjs/common";
import { sql } from "drizzle-orm";
import { Database } from "../adapters/database/database";
import { one } from "../common/one";
import { AttentionQueue } from "./attention-queue";

const QUEUES = sql`
  select
    (select count(*) from progress where status = 'pending_confirmation') as "pendingBookings",
    (select count(*) from quotes where status = 'open') as "openQuotes",
    (select count(*) from payment_proofs where status = 'under_review') as "proofsUnderReview",
    (select count(*) from users where deletion_requested_at is not null and erased_at is null) as "deletionRequests",
    json_build_object(
      'details', exists(select from office_settings where settings->>'name' <> '' and settings->>'paymentInstructions' <> ''),
      'prices', exists(select from price_rules),
      'routes', exists(select from routes where active),
      'agents', exists(select from users where role = 'agent' and disabled_at is null and erased_at is null)
    ) as "setUp"`;

@Injectable()
export class DashboardService {
  constructor(
    private readonly database: Database,
    private readonly attention: AttentionQueue,
  ) {}

  async read(): Promise<Dashboard> {
    const queues = one(await this.database.rows<Omit<Dashboard, "needsAttention">>(QUEUES));
    return { ...queues, needsAttention: await this.attention.count() };
  }
}
