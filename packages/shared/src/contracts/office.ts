import * as z from "zod";
import { LIMITS } from "../limits";
import { folded } from "../typed-text";
import { anyText, refuseField, requiredText } from "./common";

const dayCountSchema = z
  .int("Enter a whole number of days.")
  .min(0, "Days cannot be negative.")
  .max(365, "Enter 365 days or fewer.");

const daySpanSchema = z
  .object({ least: dayCountSchema, most: dayCountSchema })
  .refine(({ least, most }) => least <= most, {
    path: ["most"],
    error: "The most cannot be below the least.",
  });
export type DaySpan = z.output<typeof daySpanSchema>;

export const depotSchema = z.object({
  name: requiredText("the depot's name", LIMITS.nameLength),
  city: requiredText("the depot's city", LIMITS.nameLength),
  address: anyText("the depot's address", LIMITS.addressLength),
});
export type Depot = z.output<typeof depotSchema>;

export const townsSchema = z
  .array(requiredText("a town", LIMITS.nameLength), "List the towns.")
  .max(LIMITS.towns, `List at most ${LIMITS.towns} towns.`)
  .overwrite((towns) => {
    const names = towns.map(folded);
    return towns.filter((town, index) => names.indexOf(folded(town)) === index);
  });

export const officeSchema = z.object({
  name: anyText("the office's name", LIMITS.nameLength),
  address: anyText("the office's address", LIMITS.addressLength),
  phone: anyText("the office's phone number", 40),
  paymentInstructions: anyText("how to pay", LIMITS.noteLength),
  coveredTowns: townsSchema,
  depots: z
    .array(depotSchema)
    .max(LIMITS.depots, `List at most ${LIMITS.depots} depots.`)
    .superRefine((depots, context) => {
      const names = depots.map((depot) => folded(depot.name));
      const repeat = names.findIndex((name, index) => names.indexOf(name) < index);
      if (repeat > 0) refuseField(context, [repeat, "name"], "Another depot has this name.");
    }),
  /** From collection to delivery. */
  transitDays: daySpanSchema,
  /** From arrival in Zimbabwe to delivery. */
  daysAfterArrival: daySpanSchema,
});
export type Office = z.output<typeof officeSchema>;

/** How much waits in each of the dashboard's queues, and what a new office has yet to set up. */
export const dashboardSchema = z.object({
  pendingBookings: z.int(),
  openQuotes: z.int(),
  proofsUnderReview: z.int(),
  deletionRequests: z.int(),
  needsAttention: z.int(),
  setUp: z.object({ details: z.boolean(), prices: z.boolean(), routes: z.boolean(), agents: z.boolean() }),
});
export type Dashboard = z.output<typeof dashboardSchema>;
