import {
  type Notice,
  type NoticeInput,
  noticeInputSchema,
  noticeSchema,
} from "@ips/shared/contracts/timeline";
import { Body, Controller, Post } from "@nestjs/common";
import { type Actor, Caller, Roles } from "../auth/access";
import { Answers } from "../common/answers";
import { IdParam } from "../common/id-param";
import { NoticesService } from "./notices.service";

@Controller()
@Roles("staff")
export class NoticesController {
  constructor(private readonly notices: NoticesService) {}

  @Post("shipments/:id/notices")
  @Answers(noticeSchema, 201)
  postOnShipment(
    @Caller() caller: Actor,
    @IdParam() id: string,
    @Body({ schema: noticeInputSchema }) body: NoticeInput,
  ): Promise<Notice> {
    return this.notices.postOnShipment(caller, id, body);
  }

  @Post("containers/:id/notices")
  @Answers(noticeSchema, 201)
  postOnContainer(
    @Caller() caller: Actor,
    @IdParam() id: string,
    @Body({ schema: noticeInputSchema }) body: NoticeInput,
  ): Promise<Notice> {
    return this.notices.postOnContainer(caller, id, body);
  }

  @Post("notices/:id/withdraw")
  @Answers(noticeSchema)
  withdraw(@Caller() caller: Actor, @IdParam() id: string): Promise<Notice> {
    return this.notices.withdraw(caller, id);
  }
}
