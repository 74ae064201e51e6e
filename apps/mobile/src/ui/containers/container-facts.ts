import type { Container } from "@ips/shared/contracts/containers";
import { showDay } from "@ips/shared/date-wording";
import { ACTIVE_STATUSES, moveFor, type Status } from "@ips/shared/stages";
import type { ChoiceOption } from "../form/Choice";

export function describeVoyage({
  vessel,
  expectedArrival,
}: Pick<Container, "vessel" | "expectedArrival">): string {
  const arrival = expectedArrival ? `Due in Zimbabwe ${showDay(expectedArrival)}` : "No arrival date yet";
  return [vessel, arrival].filter(Boolean).join(" · ");
}

/** Still empty, or holding something that is on its way. */
function inUse({ counts }: Container): boolean {
  return Object.keys(counts).length === 0 || ACTIVE_STATUSES.some((status) => counts[status]);
}

/** Where the shipments that are furthest behind go next. */
export function nextStage({ counts }: Container): Status | undefined {
  return ACTIVE_STATUSES.map((status) =>
    counts[status] ? moveFor(status, "staff", "stage")?.to : undefined,
  ).find(Boolean);
}

export function containerOptions(containers: Container[]): ChoiceOption<string>[] {
  return containers
    .filter(inUse)
    .map((container) => ({ value: container.id, label: container.number, hint: describeVoyage(container) }));
}
