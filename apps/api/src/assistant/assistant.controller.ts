import {
  type AssistantAnswer,
  assistantAnswerSchema,
  type ChatMessage,
  chatMessageSchema,
  questionSchema,
} from "@ips/shared/contracts/assistant";
import { type Page, pageOf, type PageQuery, pageQuerySchema } from "@ips/shared/contracts/common";
import { Body, Controller, Get, Post, Query } from "@nestjs/common";
import { type Actor, Caller, Roles } from "../auth/access";
import { Answers } from "../common/answers";
import { ChatService } from "./chat.service";

@Controller("assistant")
@Roles("customer")
export class AssistantController {
  constructor(private readonly chat: ChatService) {}

  @Post()
  @Answers(assistantAnswerSchema)
  ask(
    @Caller() caller: Actor,
    @Body({ schema: questionSchema }) body: { text: string },
  ): Promise<AssistantAnswer> {
    return this.chat.ask(caller.id, body.text);
  }

  @Get("messages")
  @Answers(pageOf(chatMessageSchema))
  history(
    @Caller() caller: Actor,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ChatMessage>> {
    return this.chat.history(caller.id, query);
  }
}
