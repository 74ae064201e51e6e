import { TZDate } from "@date-fns/tz";
import type { DocumentKind } from "@ips/shared/contracts/files";
import type { Office } from "@ips/shared/contracts/office";
import type { Shipment, ShipmentItem, ShipmentRecipient } from "@ips/shared/contracts/shipments";
import { showDayAndYear } from "@ips/shared/date-wording";
import { officeDay, ZIMBABWE_ZONE } from "@ips/shared/days";
import { ITEM_NAMES } from "@ips/shared/goods";
import { showMoney } from "@ips/shared/money";
import { format } from "date-fns/format";
import { Decimal } from "decimal.js";
import type { Column, Paper, Passage, Table } from "./paper";

const GOODS: Column = { heading: "Goods" };
const QUANTITY: Column = { heading: "Quantity", width: 48, figures: true };

const passage = (heading: string, ...lines: (string | null | undefined)[]): Passage => ({
  heading,
  lines: lines.flatMap((line) => line || []),
});

function itemName({ itemType, description }: ShipmentItem): string {
  return description ? `${ITEM_NAMES[itemType].label}: ${description}` : ITEM_NAMES[itemType].label;
}

function charges({ recipients, quoteId, sealRequested, currency, total }: Shipment): Table {
  const items = recipients.flatMap((recipient) => recipient.items.map((item) => ({ item, recipient })));
  const row = (name: string, quantity: number, each: string): string[] => [
    name,
    String(quantity),
    ...(quoteId
      ? ["", ""]
      : [each, new Decimal(each).times(quantity).toFixed(2)].map((sum) => showMoney(sum, currency))),
  ];
  const seals = new Map<string, number>();
  for (const { item } of sealRequested ? items : [])
    seals.set(item.sealPrice, (seals.get(item.sealPrice) ?? 0) + item.quantity);
  return {
    columns: [
      GOODS,
      QUANTITY,
      { heading: "Each", width: 80, figures: true },
      { heading: "Amount", width: 100, figures: true },
    ],
    rows: [
      ...items.map(({ item, recipient }) =>
        row(`${itemName(item)} (to ${recipient.city})`, item.quantity, item.unitPrice),
      ),
      ...[...seals].map(([price, quantity]) => row("Metal coded seals", quantity, price)),
    ],
    total: [
      quoteId ? `Total, as quoted (${currency})` : `Total (${currency})`,
      "",
      "",
      showMoney(total, currency),
    ],
  };
}

function invoiceParts(shipment: Shipment, office: Office): Paper["parts"] {
  const { desk, routeName, collectionDate, collectionAddress, collectionPostcode, number } = shipment;
  const date = collectionDate && showDayAndYear(collectionDate);
  return [
    [
      passage("Customer", desk?.customer.name, desk?.customer.phone, desk?.customer.email),
      passage("Collection", date, routeName && `Route: ${routeName}`, collectionAddress, collectionPostcode),
    ],
    charges(shipment),
    [
      passage(
        "How to pay",
        office.paymentInstructions || "Ask the office how to pay.",
        `Give ${number} as the reference.`,
      ),
    ],
  ];
}

function deliveryParts(recipient: ShipmentRecipient): Paper["parts"] {
  const { name, phone, city, addressLine, depotName, deliveredAt, items } = recipient;
  const checked =
    deliveredAt && format(new TZDate(deliveredAt, ZIMBABWE_ZONE), "d MMM yyyy, HH:mm '(Zimbabwe time)'");
  return [
    [
      passage("Delivered to", name, phone, depotName ? `Collected at ${depotName}` : addressLine, city),
      passage("Code checked", checked),
    ],
    { columns: [GOODS, QUANTITY], rows: items.map((item) => [itemName(item), String(item.quantity)]) },
  ];
}

function deliveryNoteParts({ desk, recipients, seals }: Shipment): Paper["parts"] {
  const codes = seals.map(({ code, voidedAt }) => (voidedAt ? `${code} (void)` : code)).join(", ");
  return [
    [passage("Sender", desk?.customer.name)],
    ...recipients.flatMap(deliveryParts),
    [passage("Seals", codes || "None")],
  ];
}

/** `shipment` is the office's view of it, which holds no code. */
export function wordPaper(kind: DocumentKind, shipment: Shipment, office: Office, issuedAt: Date): Paper {
  return {
    office,
    title: kind === "invoice" ? "Invoice" : "Delivery note",
    number: shipment.number,
    issued: showDayAndYear(officeDay(issuedAt)),
    parts: kind === "invoice" ? invoiceParts(shipment, office) : deliveryNoteParts(shipment),
  };
}
