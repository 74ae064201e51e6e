import type { Handover } from "@ips/shared/contracts/handover";
import { OFFICE_ZONE } from "@ips/shared/days";
import { counted } from "@ips/shared/goods";
import { Refusal } from "../common/refusal";
import { pickRecipient, requireUndelivered } from "../shipments/shipment-recipients";
import type { ShipmentRecipientRow } from "../shipments/shipments.tables";

const officeTime = new Intl.DateTimeFormat("en-GB", {
  timeZone: OFFICE_ZONE,
  dateStyle: "medium",
  timeStyle: "short",
});

export function codeUsed(usedAt: Date): Refusal {
  const message = `This code was already used, on ${officeTime.format(usedAt)} (UK time).`;
  return Refusal.conflict("code_used", message, { usedAt: usedAt.toISOString() });
}

export function locked(lockedUntil: Date): Refusal {
  const message = `Too many wrong codes. This shipment is locked until ${officeTime.format(lockedUntil)} (UK time).`;
  return new Refusal(423, "locked", message, { lockedUntil: lockedUntil.toISOString() });
}

export function wrongCode(attemptsLeft: number): Refusal {
  const left = counted(attemptsLeft, "attempt");
  return new Refusal(422, "wrong_code", `That code is wrong. ${left} left.`, { attemptsLeft });
}

export function refuseUsedDeliveryCode(recipients: readonly ShipmentRecipientRow[], code: string): void {
  const usedAt = recipients.find(({ deliveryCode }) => deliveryCode === code)?.deliveredAt;
  if (usedAt) throw codeUsed(usedAt);
}

function requireWaiting(recipient: ShipmentRecipientRow): void {
  requireUndelivered(recipient);
  if (!recipient.outForDeliveryAt)
    throw Refusal.conflict("not_out", "This recipient's goods are not out for delivery yet.");
}

/** The recipient whose door the code opens, or undefined for a wrong code. */
export function recipientWithCode(
  recipients: readonly ShipmentRecipientRow[],
  { code, recipientId }: Handover,
): ShipmentRecipientRow | undefined {
  const recipient = recipientId
    ? pickRecipient(recipients, recipientId)
    : recipients.find(({ deliveryCode }) => deliveryCode === code);
  if (recipient) requireWaiting(recipient);
  return recipient?.deliveryCode === code ? recipient : undefined;
}
