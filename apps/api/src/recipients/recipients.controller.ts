import { type Page, pageOf, type ShortListQuery, shortListQuerySchema } from "@ips/shared/contracts/common";
import {
  type Recipient,
  type RecipientInput,
  recipientInputSchema,
  type RecipientPatch,
  recipientPatchSchema,
  recipientSchema,
} from "@ips/shared/contracts/recipients";
import { Body, Controller, Delete, Get, Patch, Post, Query } from "@nestjs/common";
import { type Actor, Caller, Roles } from "../auth/access";
import { Answers, AnswersNothing } from "../common/answers";
import { IdParam } from "../common/id-param";
import { sliceToPage } from "../common/paging";
import { RecipientsService } from "./recipients.service";

@Controller("recipients")
@Roles("customer")
export class RecipientsController {
  constructor(private readonly recipients: RecipientsService) {}

  @Get()
  @Answers(pageOf(recipientSchema))
  async list(
    @Caller() caller: Actor,
    @Query({ schema: shortListQuerySchema }) query: ShortListQuery,
  ): Promise<Page<Recipient>> {
    return sliceToPage(await this.recipients.list(caller.id), query);
  }

  @Post()
  @Answers(recipientSchema, 201)
  add(
    @Caller() caller: Actor,
    @Body({ schema: recipientInputSchema }) body: RecipientInput,
  ): Promise<Recipient> {
    return this.recipients.add(caller.id, body);
  }

  @Patch(":id")
  @Answers(recipientSchema)
  edit(
    @Caller() caller: Actor,
    @IdParam() id: string,
    @Body({ schema: recipientPatchSchema }) body: RecipientPatch,
  ): Promise<Recipient> {
    return this.recipients.edit(caller.id, id, body);
  }

  @Delete(":id")
  @AnswersNothing()
  remove(@Caller() caller: Actor, @IdParam() id: string): Promise<void> {
    return this.recipients.remove(caller.id, id);
  }
}
