import type { Depot } from "./contracts/office";
import { folded } from "./typed-text";

const townKey = (name: string): string => folded(name).replace(/(?<=.)zimbabwe$/, "");
const depotKey = (name: string): string => townKey(name.replace(/\b(the|depot|in|at)\b/gi, ""));

/** A town as typed, in the spelling of the list that holds it. */
export function findTown(typed: string, towns: readonly string[]): string | undefined {
  return towns.find((town) => townKey(town) === townKey(typed));
}

/** The depots that typed text could mean: the one of that name, or else those in that city. */
export function depotsMeant(typed: string, depots: readonly Depot[]): Depot[] {
  const exact = depots.find(({ name }) => folded(name) === folded(typed));
  if (exact) return [exact];
  return depots.filter(({ name, city }) => [depotKey(name), depotKey(city)].includes(depotKey(typed)));
}
