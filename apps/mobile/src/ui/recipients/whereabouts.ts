import type { RecipientDetails } from "@ips/shared/contracts/recipients";

/** "12 Sample Road, Harare", or "Binga · collects from Bulawayo depot" */
export function whereabouts({ city, addressLine, depotPickup, depotName }: RecipientDetails): string {
  return depotPickup ? `${city} · collects from ${depotName}` : `${addressLine}, ${city}`;
}
