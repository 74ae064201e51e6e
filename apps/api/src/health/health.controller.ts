import { Controller, Get, Redirect } from "@nestjs/common";
import { ApiExcludeEndpoint } from "@nestjs/swagger";
import { sql } from "drizzle-orm";
import { z } from "zod";
import { Database } from "../adapters/database/database";
import { Public } from "../auth/access";
import { Answers } from "../common/answers";
import { ApiReference } from "./api-reference";

@Controller()
@Public()
export class HealthController {
  constructor(
    private readonly database: Database,
    private readonly reference: ApiReference,
  ) {}

  @Get()
  @Redirect("/app/")
  @ApiExcludeEndpoint()
  leadToApp(): void {}

  @Get("health")
  @Answers(z.object({ status: z.literal("ok") }))
  async health(): Promise<{ status: "ok" }> {
    await this.database.rows(sql`select 1`);
    return { status: "ok" };
  }

  @Get("openapi.json")
  @Answers(z.looseObject({ openapi: z.string() }))
  openApi(): object {
    return this.reference.document;
  }
}
