import { type Page, pageOf, type ShortListQuery, shortListQuerySchema } from "@ips/shared/contracts/common";
import {
  type PriceRule,
  priceRuleSchema,
  type PriceTable,
  priceTableSchema,
} from "@ips/shared/contracts/prices";
import { ROLES } from "@ips/shared/people";
import { Body, Controller, Get, Put, Query } from "@nestjs/common";
import { Roles } from "../auth/access";
import { Answers } from "../common/answers";
import { sliceToPage } from "../common/paging";
import { PricesService } from "./prices.service";

@Controller("price-rules")
export class PricesController {
  constructor(private readonly prices: PricesService) {}

  @Get()
  @Roles(...ROLES)
  @Answers(pageOf(priceRuleSchema))
  async list(@Query({ schema: shortListQuerySchema }) query: ShortListQuery): Promise<Page<PriceRule>> {
    return sliceToPage(await this.prices.list(), query);
  }

  @Put()
  @Roles("staff")
  @Answers(pageOf(priceRuleSchema))
  async replace(@Body({ schema: priceTableSchema }) body: PriceTable): Promise<Page<PriceRule>> {
    return { items: await this.prices.replace(body), nextCursor: null };
  }
}
