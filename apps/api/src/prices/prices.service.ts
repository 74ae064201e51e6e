import type { Pricing } from "@ips/shared/contracts/bookings";
import type { PriceRule, PriceTable } from "@ips/shared/contracts/prices";
import { Injectable } from "@nestjs/common";
import { sql } from "drizzle-orm";
import { Database, type Executor } from "../adapters/database/database";
import { priceRules } from "./prices.tables";
import { type Order, priceOrder } from "./pricing";

@Injectable()
export class PricesService {
  constructor(private readonly database: Database) {}

  list(executor: Executor = this.database.orm): Promise<PriceRule[]> {
    return executor.select().from(priceRules).orderBy(priceRules.itemType, priceRules.currency);
  }

  replace({ items }: PriceTable): Promise<PriceRule[]> {
    return this.database.transaction(async (tx) => {
      // Two saves at once would otherwise collide on each other's rows. Reads go on.
      await tx.execute(sql`lock table ${priceRules} in exclusive mode`);
      await tx.delete(priceRules);
      if (items.length > 0) await tx.insert(priceRules).values(items);
      return this.list(tx);
    });
  }

  async price(executor: Executor, order: Order): Promise<Pricing> {
    return priceOrder(await this.list(executor), order);
  }
}
