import * as z from "zod";
import { LIMITS } from "../limits";
import {
  anyText,
  currencySchema,
  dayRangeSchema,
  daySchema,
  idSchema,
  instantSchema,
  moneySchema,
  optionalText,
  pageQuerySchema,
  reasonSchema,
} from "./common";
import { documentSchema, paymentProofSchema } from "./files";
import { itemTypeSchema } from "./prices";
import { recipientDetailsSchema, recipientPatchSchema } from "./recipients";
import { statusSchema, timelineEntrySchema } from "./timeline";

export const goodsSchema = z.object({ itemType: itemTypeSchema, quantity: z.int() });

/** The data of the stream's `shipment-updated` event. */
export const shipmentUpdateSchema = z.object({
  id: idSchema,
  status: statusSchema,
  updatedAt: instantSchema,
  version: z.int(),
  window: dayRangeSchema.nullable(),
  /** How far the window ends after the one promised at collection; left out when it does not. */
  daysLater: z.int().optional(),
  /** True when the list row changed in more than these fields. */
  rowChanged: z.boolean().optional(),
});
export type ShipmentUpdate = z.output<typeof shipmentUpdateSchema>;

export const shipmentRowSchema = shipmentUpdateSchema.omit({ rowChanged: true }).extend({
  number: z.string(),
  collectionDate: daySchema.nullable(),
  /** The recipients' cities, each once. */
  destinations: z.array(z.string()),
  goods: z.array(goodsSchema),
  recipientCount: z.int(),
  deliveredCount: z.int(),
  /** True when every recipient collects from a depot. */
  depotOnly: z.boolean(),
  deliveredAt: instantSchema.nullable(),
  /** Staff only. */
  customerName: z.string().optional(),
  collectionPostcode: z.string().optional(),
  containerNumber: z.string().nullable().optional(),
});
export type ShipmentRow = z.output<typeof shipmentRowSchema>;

export const shipmentItemSchema = goodsSchema.extend({
  id: idSchema,
  recipientId: idSchema,
  description: z.string().nullable(),
  unitPrice: moneySchema,
  sealPrice: moneySchema,
});
export type ShipmentItem = z.output<typeof shipmentItemSchema>;

export const linkSchema = z.object({ id: idSchema, recipientId: idSchema, url: z.string() });
export type Link = z.output<typeof linkSchema>;

export const linkInputSchema = z.object({ recipientId: idSchema });

export const shipmentRecipientSchema = recipientDetailsSchema.extend({
  recipientId: idSchema,
  items: z.array(shipmentItemSchema),
  /** The owner's alone. */
  deliveryCode: z.string().nullable().optional(),
  outForDeliveryAt: instantSchema.nullable(),
  deliveredAt: instantSchema.nullable(),
});
export type ShipmentRecipient = z.output<typeof shipmentRecipientSchema>;

export const sealSchema = z.object({
  id: idSchema,
  code: z.string(),
  recordedAt: instantSchema,
  voidedAt: instantSchema.nullable(),
  voidNote: z.string().nullable(),
});
export type Seal = z.output<typeof sealSchema>;

export const HANDOVER_KINDS = ["collection", "delivery"] as const;

const deskFactsSchema = z.object({
  customer: z.object({
    id: idSchema,
    name: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
  }),
  containerId: idSchema.nullable(),
  /** The window that staff set for this shipment alone. */
  ownWindow: dayRangeSchema.nullable(),
  attempts: z.array(
    z.object({ kind: z.enum(HANDOVER_KINDS), success: z.boolean(), at: instantSchema, by: z.string() }),
  ),
});

export const shipmentSchema = shipmentRowSchema.extend({
  ownerId: idSchema,
  routeId: idSchema.nullable(),
  routeName: z.string().nullable(),
  collectionAddress: z.string(),
  collectionPostcode: z.string(),
  total: moneySchema,
  currency: currencySchema,
  quoteId: idSchema.nullable(),
  sealRequested: z.boolean(),
  rejectReason: z.string().nullable(),
  handoverLockedUntil: instantSchema.nullable(),
  createdAt: instantSchema,
  vessel: z.string().nullable(),
  expectedArrival: daySchema.nullable(),
  recipients: z.array(shipmentRecipientSchema),
  timeline: z.array(timelineEntrySchema),
  seals: z.array(sealSchema),
  documents: z.array(documentSchema),
  paymentProof: paymentProofSchema.nullable(),
  /** The owner's alone. */
  collectionCode: z.string().nullable().optional(),
  deliveryCode: z.string().nullable().optional(),
  qrToken: z.string().nullable().optional(),
  links: z.array(linkSchema).optional(),
  /** Staff only. */
  desk: deskFactsSchema.optional(),
});
export type Shipment = z.output<typeof shipmentSchema>;

/** Newest first. The filters are for staff; `q` takes a number, name, phone, postcode, seal or container. */
export const shipmentQuerySchema = pageQuerySchema.extend({
  status: statusSchema.optional(),
  q: anyText("a search", 100).optional(),
  containerId: idSchema.optional(),
});
export type ShipmentQuery = z.output<typeof shipmentQuerySchema>;

export const ATTENTION_REASONS = ["locked", "missed_collection", "window_passed", "no_news"] as const;
export type AttentionReason = (typeof ATTENTION_REASONS)[number];

export const attentionRowSchema = shipmentRowSchema.extend({ reasons: z.array(z.enum(ATTENTION_REASONS)) });
export type AttentionRow = z.output<typeof attentionRowSchema>;

export const confirmationSchema = z.object({ collectionDate: daySchema.nullish() });
export type Confirmation = z.output<typeof confirmationSchema>;

export const cancellationSchema = z.object({ reason: optionalText(LIMITS.noteLength) });
export type Cancellation = z.output<typeof cancellationSchema>;

export const collectionDateChangeSchema = reasonSchema.extend({ collectionDate: daySchema });
export type CollectionDateChange = z.output<typeof collectionDateChangeSchema>;

export const recipientCorrectionSchema = recipientPatchSchema.extend(reasonSchema.shape);
export type RecipientCorrection = z.output<typeof recipientCorrectionSchema>;
