import type { Role } from "./people";

/** The six stages that a sender watches, in order. */
export const JOURNEY = [
  "booking_confirmed",
  "collected",
  "on_the_water",
  "arrived_zimbabwe",
  "out_for_delivery",
  "delivered",
] as const;
export type Stage = (typeof JOURNEY)[number];

/** Every move goes to a later entry; the database relies on this order. */
export const STATUSES = ["pending_confirmation", ...JOURNEY, "rejected", "cancelled"] as const;
export type Status = (typeof STATUSES)[number];

export const ACTIVE_STATUSES: readonly Status[] = STATUSES.slice(0, STATUSES.indexOf("delivered"));

export const STATUS_NAMES: Record<Status, string> = {
  pending_confirmation: "Pending confirmation",
  booking_confirmed: "Booking confirmed",
  collected: "Collected",
  on_the_water: "On the water",
  arrived_zimbabwe: "Arrived in Zimbabwe",
  out_for_delivery: "Out for delivery",
  delivered: "Delivered",
  rejected: "Rejected",
  cancelled: "Cancelled",
};

/** The call that makes a move. `handover` needs the sender's code. */
export type Action = "confirm" | "reject" | "cancel" | "stage" | "handover";

export interface Move {
  from: readonly Status[];
  to: Status;
  by: readonly Role[];
  action: Action;
}

/** Who may move what to where. The server's checks and the screens' buttons both read this. */
export const MOVES: readonly Move[] = [
  { from: ["pending_confirmation"], to: "booking_confirmed", by: ["staff"], action: "confirm" },
  { from: ["pending_confirmation"], to: "rejected", by: ["staff"], action: "reject" },
  { from: ["booking_confirmed"], to: "collected", by: ["agent", "staff"], action: "handover" },
  { from: ["collected"], to: "on_the_water", by: ["staff"], action: "stage" },
  { from: ["on_the_water"], to: "arrived_zimbabwe", by: ["staff"], action: "stage" },
  { from: ["arrived_zimbabwe"], to: "out_for_delivery", by: ["staff"], action: "stage" },
  { from: ["out_for_delivery"], to: "delivered", by: ["agent", "staff"], action: "handover" },
  { from: ["pending_confirmation"], to: "cancelled", by: ["customer"], action: "cancel" },
  { from: ACTIVE_STATUSES, to: "cancelled", by: ["staff"], action: "cancel" },
];

export function isActive(status: Status): boolean {
  return ACTIVE_STATUSES.includes(status);
}

export function moveFor(status: Status, role: Role, action: Action): Move | undefined {
  return MOVES.find((move) => move.action === action && move.by.includes(role) && move.from.includes(status));
}

/** How many of the six stages have been reached; none for a shipment that is off the journey. */
export function stagesReached(status: Status): number {
  return JOURNEY.findIndex((stage) => stage === status) + 1;
}

/** Why a move is refused, in words fit to show, or null when it is allowed. */
export function whyNotMove(status: Status, to: Status, role: Role, action: Action): string | null {
  if (moveFor(status, role, action)?.to === to) return null;
  const now = `"${STATUS_NAMES[status]}"`;
  if (status === to) return `It is already at ${now}.`;
  const ways = MOVES.filter((move) => move.to === to && move.from.includes(status));
  if (ways.length === 0) return `It is at ${now}, so it cannot move to "${STATUS_NAMES[to]}".`;
  if (!ways.some((move) => move.by.includes(role))) return `It is at ${now}, so only the office can do that.`;
  return ways[0]?.action === "handover"
    ? `"${STATUS_NAMES[to]}" needs the code, at a handover.`
    : `Open the booking to ${ways[0]?.action} it.`;
}

/** The stages at which a shipment can be put in a container, or taken out of one. */
export const LOADABLE_STATUSES: readonly Status[] = ["collected", "on_the_water"];

/** The stages at which the collection date can still change. */
export const UNCOLLECTED_STATUSES: readonly Status[] = ["pending_confirmation", "booking_confirmed"];
