import {
  type NewColleague,
  newColleagueSchema,
  type ResetCode,
  resetCodeSchema,
  type User,
  userPatchSchema,
  type UserQuery,
  userQuerySchema,
  userSchema,
} from "@ips/shared/contracts/accounts";
import { type Page, pageOf } from "@ips/shared/contracts/common";
import { Body, Controller, Get, Patch, Post, Query } from "@nestjs/common";
import { type Actor, Caller, Roles } from "../auth/access";
import { Answers } from "../common/answers";
import { IdParam } from "../common/id-param";
import { NeverStored } from "../idempotency/idempotency";
import { AccountsService } from "./accounts.service";
import { CredentialsService } from "./credentials.service";
import { toUser } from "./profile";

@Controller("users")
@Roles("staff")
export class UsersController {
  constructor(
    private readonly accounts: AccountsService,
    private readonly credentials: CredentialsService,
  ) {}

  @Get()
  @Answers(pageOf(userSchema))
  async list(@Query({ schema: userQuerySchema }) query: UserQuery): Promise<Page<User>> {
    const { items, nextCursor } = await this.accounts.list(query);
    return { items: items.map(toUser), nextCursor };
  }

  @Post()
  @Answers(userSchema, 201)
  async add(@Body({ schema: newColleagueSchema }) body: NewColleague): Promise<User> {
    return toUser(await this.accounts.add(body));
  }

  @Patch(":id")
  @Answers(userSchema)
  async setDisabled(
    @Caller() caller: Actor,
    @IdParam() id: string,
    @Body({ schema: userPatchSchema }) body: { disabled: boolean },
  ): Promise<User> {
    return toUser(await this.accounts.setDisabled(caller, id, body.disabled));
  }

  @Post(":id/reset-code")
  @NeverStored()
  @Answers(resetCodeSchema, 201)
  issueResetCode(@IdParam() id: string): Promise<ResetCode> {
    return this.credentials.issueResetCode(id);
  }
}
