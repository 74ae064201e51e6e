import { type DoorView, type Handover, sealCodeSchema } from "@ips/shared/contracts/handover";
import { bareCode, splitEntries } from "@ips/shared/typed-text";
import { readMoment, type TypedMoment } from "@ips/shared/typed-time";

export const CODE_LENGTH = 6;

export interface Entries {
  code: string;
  seals: string[];
  /** Typed and not yet added. It is sent all the same. */
  nextSeal: string;
  /** Set when staff date the handover back. */
  earlier: TypedMoment | null;
}

/** One handover at one door: a shipment's collection, or its delivery to one recipient. */
export interface Visit {
  door: DoorView;
  recipientId: string | undefined;
  entries: Entries;
  /** What was last sent, until the server gives its verdict. */
  unanswered?: { key: string; body: Handover };
}

/** A message for each field at fault, by its name in the handover. */
export type Problems = Partial<Record<keyof Handover, string>>;

export function newVisit(door: DoorView, chosen?: string): Visit {
  const only = door.recipients.length === 1 ? door.recipients[0]?.recipientId : undefined;
  return { door, recipientId: chosen ?? only, entries: { code: "", seals: [], nextSeal: "", earlier: null } };
}

export const visitId = ({ door, recipientId }: Visit): string => `${door.id} ${door.due} ${recipientId}`;

export const holdsWork = ({ entries, unanswered }: Visit): boolean =>
  Boolean(unanswered || entries.code || entries.nextSeal || entries.seals.length > 0);

export const recipientOf = ({ door, recipientId }: Visit): DoorView["recipients"][number] | undefined =>
  door.recipients.find((recipient) => recipient.recipientId === recipientId);

export function describeVisit(visit: Visit): string {
  const recipient = recipientOf(visit);
  return recipient ? `Delivery to ${recipient.name}` : `Collection from ${visit.door.collection?.name}`;
}

/** The code in what was typed or pasted. In a pasted message it is the run of exactly six digits. */
export function digitsOf(typed: string): string {
  const inMessage = /\p{L}/u.test(typed) && /(?<![\d-])\d{3}[\s-]?\d{3}(?!\d)/.exec(typed)?.[0];
  return (inMessage || typed).replace(/\D/g, "").slice(0, CODE_LENGTH);
}

/** The added seals and the typed ones, each once. */
export function readSeals({ seals, nextSeal }: Entries): { seals: string[] } | { problem: string } {
  const all = new Map(seals.map((seal) => [bareCode(seal), seal]));
  for (const typed of splitEntries(nextSeal)) {
    const { data, error } = sealCodeSchema.safeParse(typed);
    if (error) return { problem: `${typed}: ${error.issues[0]?.message}` };
    all.set(bareCode(data), data);
  }
  return { seals: [...all.values()] };
}

export function readHandover({
  door,
  recipientId,
  entries,
}: Visit): { body: Handover } | { problems: Problems } {
  const { code, earlier } = entries;
  const read = readSeals(entries);
  const at = (earlier && readMoment(earlier)) ?? undefined;
  if (code.length < CODE_LENGTH) return { problems: { code: "Enter all six digits." } };
  if ("problem" in read) return { problems: { seals: read.problem } };
  if (earlier && !at) return { problems: { at: "Enter the time, like 14:30." } };
  return {
    body:
      door.due === "collection"
        ? { kind: "collection", code, seals: read.seals, at }
        : { kind: "delivery", code, recipientId, at },
  };
}
