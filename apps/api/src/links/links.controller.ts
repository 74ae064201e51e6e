import { type Link, linkInputSchema, linkSchema } from "@ips/shared/contracts/shipments";
import { Body, Controller, Delete, Post } from "@nestjs/common";
import { type Actor, Caller, Roles } from "../auth/access";
import { Answers, AnswersNothing } from "../common/answers";
import { IdParam } from "../common/id-param";
import { LinksService } from "./links.service";

@Controller("shipments/:id/links")
@Roles("customer")
export class LinksController {
  constructor(private readonly links: LinksService) {}

  @Post()
  @Answers(linkSchema, 201)
  share(
    @Caller() caller: Actor,
    @IdParam() id: string,
    @Body({ schema: linkInputSchema }) body: { recipientId: string },
  ): Promise<Link> {
    return this.links.share(caller, id, body.recipientId);
  }

  @Delete(":linkId")
  @AnswersNothing()
  withdraw(@Caller() caller: Actor, @IdParam() id: string, @IdParam("linkId") linkId: string): Promise<void> {
    return this.links.withdraw(caller, id, linkId);
  }
}
