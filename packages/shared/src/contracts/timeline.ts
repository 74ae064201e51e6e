import * as z from "zod";
import { NOTICE_KINDS, TOPICS } from "../notices";
import { STATUSES } from "../stages";
import { LIMITS } from "../limits";
import { dayRangeSchema, idSchema, instantSchema, requiredText } from "./common";

export const statusSchema = z.enum(STATUSES, "That is not a stage.");

export const timelineEntrySchema = z.object({
  /** `handover` is one recipient's delivery, where a shipment has several. */
  kind: z.enum(["stage", "notice", "estimate", "handover"]),
  /** The shipment's version that this entry came with. With `kind`, it identifies the entry. */
  version: z.int(),
  status: statusSchema.optional(),
  topic: z.enum(TOPICS).optional(),
  text: z.string().optional(),
  /** Whom it concerns; left out when it concerns all. */
  recipientIds: z.array(idSchema).optional(),
  /** Set when this entry moved the delivery window. */
  previousWindow: dayRangeSchema.optional(),
  window: dayRangeSchema.optional(),
  /** True for a container's news, which recipients' links show too. */
  fromContainer: z.boolean().optional(),
  noticeId: idSchema.optional(),
  at: instantSchema,
  recordedAt: instantSchema,
  /** Staff only: who made the entry, and when a notice was withdrawn. */
  by: z.string().optional(),
  withdrawnAt: instantSchema.optional(),
});
export type TimelineEntry = z.output<typeof timelineEntrySchema>;

export const noticeInputSchema = z.object({
  kind: z.enum(NOTICE_KINDS, "Choose the kind of notice."),
  text: requiredText("the notice", LIMITS.noteLength),
  recipientId: idSchema.nullish(),
});
export type NoticeInput = z.output<typeof noticeInputSchema>;

export const noticeSchema = z.object({
  id: idSchema,
  kind: z.enum(NOTICE_KINDS),
  text: z.string(),
  at: instantSchema,
  withdrawnAt: instantSchema.nullable(),
});
export type Notice = z.output<typeof noticeSchema>;

/** A null window hands the dates back to the formula. */
export const windowInputSchema = z.object({
  window: dayRangeSchema.nullable(),
  reason: requiredText("a reason", LIMITS.noteLength),
});
export type WindowInput = z.output<typeof windowInputSchema>;
