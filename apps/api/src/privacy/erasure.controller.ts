import {
  type DeletionRequest,
  deletionRequestSchema,
  type User,
  userSchema,
} from "@ips/shared/contracts/accounts";
import { type Page, pageOf, type PageQuery, pageQuerySchema } from "@ips/shared/contracts/common";
import { Controller, Get, Post, Query } from "@nestjs/common";
import { toUser } from "../accounts/profile";
import { type Actor, Caller, Roles } from "../auth/access";
import { Answers } from "../common/answers";
import { IdParam } from "../common/id-param";
import { DeletionQueue } from "./deletion-queue";
import { ErasureService } from "./erasure.service";

@Controller()
@Roles("staff")
export class ErasureController {
  constructor(
    private readonly queue: DeletionQueue,
    private readonly erasure: ErasureService,
  ) {}

  @Get("deletion-requests")
  @Answers(pageOf(deletionRequestSchema))
  list(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<DeletionRequest>> {
    return this.queue.list(query);
  }

  @Post("users/:id/erase")
  @Answers(userSchema)
  async erase(@Caller() caller: Actor, @IdParam() id: string): Promise<User> {
    return toUser(await this.erasure.erase(caller, id));
  }
}
