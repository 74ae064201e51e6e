import { type Page, pageOf } from "@ips/shared/contracts/common";
import {
  type Route,
  type RouteInput,
  routeInputSchema,
  type RoutePatch,
  routePatchSchema,
  type RouteQuery,
  routeQuerySchema,
  routeSchema,
} from "@ips/shared/contracts/routes";
import { ROLES } from "@ips/shared/people";
import { Body, Controller, Get, Patch, Post, Query } from "@nestjs/common";
import { AccountsService } from "../accounts/accounts.service";
import { type Actor, Caller, Roles } from "../auth/access";
import { Answers } from "../common/answers";
import { IdParam } from "../common/id-param";
import { sliceToPage } from "../common/paging";
import { placeAskedFor } from "./place";
import { RoutesService } from "./routes.service";

@Controller("routes")
export class RoutesController {
  constructor(
    private readonly routes: RoutesService,
    private readonly accounts: AccountsService,
  ) {}

  @Get()
  @Roles(...ROLES)
  @Answers(pageOf(routeSchema))
  async list(
    @Caller() caller: Actor,
    @Query({ schema: routeQuerySchema }) query: RouteQuery,
  ): Promise<Page<Route>> {
    const place = placeAskedFor(query, await this.accounts.get(caller.id));
    return sliceToPage(await this.routes.list(place, caller.role === "staff" && query.all), query);
  }

  @Post()
  @Roles("staff")
  @Answers(routeSchema, 201)
  add(@Body({ schema: routeInputSchema }) body: RouteInput): Promise<Route> {
    return this.routes.add(body);
  }

  @Patch(":id")
  @Roles("staff")
  @Answers(routeSchema)
  edit(@IdParam() id: string, @Body({ schema: routePatchSchema }) body: RoutePatch): Promise<Route> {
    return this.routes.edit(id, body);
  }
}
