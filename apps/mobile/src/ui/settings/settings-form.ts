import { type DaySpan, type Depot, type Office, officeSchema } from "@ips/shared/contracts/office";
import { splitEntries } from "@ips/shared/typed-text";
import { pathAmongBlanks, throughContract, typedNumber } from "../form/through-contract";

type TypedSpan = Record<keyof DaySpan, string>;

export interface TypedSettings extends Omit<Office, "coveredTowns" | "transitDays" | "daysAfterArrival"> {
  coveredTowns: string;
  transitDays: TypedSpan;
  daysAfterArrival: TypedSpan;
}

const typedSpan = ({ least, most }: DaySpan): TypedSpan => ({ least: String(least), most: String(most) });

export function typedSettings(office: Office): TypedSettings {
  return {
    ...office,
    coveredTowns: office.coveredTowns.join(", "),
    transitDays: typedSpan(office.transitDays),
    daysAfterArrival: typedSpan(office.daysAfterArrival),
  };
}

const toDays = (typed: string): number => typedNumber(typed, /days?/i);
const toSpan = ({ least, most }: TypedSpan): DaySpan => ({ least: toDays(least), most: toDays(most) });
const filledIn = ({ name, city, address }: Depot): boolean => (name + city + address).trim() !== "";

export const typedSettingsSchema = throughContract(
  officeSchema,
  (typed: TypedSettings) => ({
    ...typed,
    coveredTowns: splitEntries(typed.coveredTowns),
    depots: typed.depots.filter(filledIn),
    transitDays: toSpan(typed.transitDays),
    daysAfterArrival: toSpan(typed.daysAfterArrival),
  }),
  (path, { depots }) =>
    path[0] === "coveredTowns" ? path.slice(0, 1) : pathAmongBlanks(path, depots, filledIn),
);
