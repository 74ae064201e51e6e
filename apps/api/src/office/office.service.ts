import type { Office } from "@ips/shared/contracts/office";
import { Injectable } from "@nestjs/common";
import { Database, type Executor } from "../adapters/database/database";
import { NEW_OFFICE } from "./new-office";
import { officeSettings } from "./office.tables";

@Injectable()
export class OfficeService {
  constructor(private readonly database: Database) {}

  async read(executor: Executor = this.database.orm): Promise<Office> {
    const [saved] = await executor.select().from(officeSettings);
    return saved?.settings ?? NEW_OFFICE;
  }

  async save(settings: Office): Promise<Office> {
    await this.database.orm
      .insert(officeSettings)
      .values({ settings })
      .onConflictDoUpdate({ target: officeSettings.single, set: { settings } });
    return settings;
  }
}
