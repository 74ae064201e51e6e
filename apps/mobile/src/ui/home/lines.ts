import type { ShipmentRow } from "@ips/shared/contracts/shipments";
import { isActive } from "@ips/shared/stages";

export interface Line {
  key: string;
  heading: string | undefined;
  rows: ShipmentRow[];
}

function linesOf(rows: ShipmentRow[], columns: number, heading?: string): Line[] {
  return rows.flatMap(({ id }, index) =>
    index % columns === 0
      ? { key: id, heading: index === 0 ? heading : undefined, rows: rows.slice(index, index + columns) }
      : [],
  );
}

/** The shipments under way, then those that have ended. */
export function arrangeInLines(rows: ShipmentRow[], columns: number): Line[] {
  const underWay = rows.filter(({ status }) => isActive(status));
  const ended = rows.filter(({ status }) => !isActive(status));
  return [...linesOf(underWay, columns), ...linesOf(ended, columns, "Earlier")];
}
