import type { Page } from "@ips/shared/contracts/common";
import type { Quote, QuoteAnswer, QuoteDecline, QuoteInput, QuoteQuery } from "@ips/shared/contracts/quotes";
import { http } from "./http";

export const quotesApi = {
  page: (query: Partial<QuoteQuery>, signal: AbortSignal): Promise<Page<Quote>> =>
    http.get("/quotes", { query, signal }),
  read: (id: string): Promise<Quote> => http.get(`/quotes/${id}`),
  ask: (input: QuoteInput): Promise<Quote> => http.post("/quotes", input),
  answer: ({ id, ...answer }: QuoteAnswer & { id: string }): Promise<Quote> =>
    http.post(`/quotes/${id}/answer`, answer),
  decline: ({ id, ...decline }: QuoteDecline & { id: string }): Promise<Quote> =>
    http.post(`/quotes/${id}/decline`, decline),
};
