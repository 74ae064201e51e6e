import { type Page, pageOf } from "@ips/shared/contracts/common";
import {
  type Quote,
  type QuoteAnswer,
  quoteAnswerSchema,
  type QuoteDecline,
  quoteDeclineSchema,
  type QuoteInput,
  quoteInputSchema,
  type QuoteQuery,
  quoteQuerySchema,
  quoteSchema,
} from "@ips/shared/contracts/quotes";
import { Body, Controller, Get, Post, Query } from "@nestjs/common";
import { type Actor, Caller, Roles } from "../auth/access";
import { Answers } from "../common/answers";
import { IdParam } from "../common/id-param";
import { QuotesService } from "./quotes.service";

@Controller("quotes")
export class QuotesController {
  constructor(private readonly quotes: QuotesService) {}

  @Get()
  @Roles("customer", "staff")
  @Answers(pageOf(quoteSchema))
  list(
    @Caller() caller: Actor,
    @Query({ schema: quoteQuerySchema }) query: QuoteQuery,
  ): Promise<Page<Quote>> {
    return this.quotes.list(caller, query);
  }

  @Get(":id")
  @Roles("customer", "staff")
  @Answers(quoteSchema)
  get(@Caller() caller: Actor, @IdParam() id: string): Promise<Quote> {
    return this.quotes.get(caller, id);
  }

  @Post()
  @Roles("customer")
  @Answers(quoteSchema, 201)
  ask(@Caller() caller: Actor, @Body({ schema: quoteInputSchema }) body: QuoteInput): Promise<Quote> {
    return this.quotes.ask(caller, body);
  }

  @Post(":id/answer")
  @Roles("staff")
  @Answers(quoteSchema)
  answer(
    @Caller() caller: Actor,
    @IdParam() id: string,
    @Body({ schema: quoteAnswerSchema }) body: QuoteAnswer,
  ): Promise<Quote> {
    return this.quotes.answer(caller, id, body);
  }

  @Post(":id/decline")
  @Roles("staff")
  @Answers(quoteSchema)
  decline(
    @Caller() caller: Actor,
    @IdParam() id: string,
    @Body({ schema: quoteDeclineSchema }) body: QuoteDecline,
  ): Promise<Quote> {
    return this.quotes.decline(caller, id, body.reason);
  }
}
