import * as z from "zod";
import { LIMITS } from "../limits";
import { idSchema, instantSchema, requiredText } from "./common";

export const questionSchema = z.object({ text: requiredText("a question", LIMITS.questionLength) });

export const assistantAnswerSchema = z.object({
  answer: z.string(),
  citedShipmentNumbers: z.array(z.string()),
});
export type AssistantAnswer = z.output<typeof assistantAnswerSchema>;

const citationSchema = z.object({ id: idSchema, number: z.string() });
export type Citation = z.output<typeof citationSchema>;

export const CHAT_ROLES = ["user", "assistant"] as const;

export const chatMessageSchema = z.object({
  id: idSchema,
  role: z.enum(CHAT_ROLES),
  text: z.string(),
  cited: z.array(citationSchema),
  at: instantSchema,
});
export type ChatMessage = z.output<typeof chatMessageSchema>;
