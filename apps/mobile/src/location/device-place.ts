import type { RouteQuery } from "@ips/shared/contracts/routes";
import type { Country } from "@ips/shared/people";
import { readPostcode } from "@ips/shared/postcodes";
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
  reverseGeocodeAsync,
} from "expo-location";
import { useState } from "react";
import { firstValueFrom, from, timeout } from "../rx";

const patienceMs = 15_000;

export type Locating = "idle" | "finding" | "found" | "denied" | "failed";

/** About a kilometre: enough for a route, and too coarse for a house. */
const coarse = (degrees: number): number => Number(degrees.toFixed(2));

async function readPlace(country: Country): Promise<RouteQuery> {
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
  // The web has no geocoder, and a phone's can fail. The position still serves.
  const [address] = await reverseGeocodeAsync(coords).catch(() => []);
  const postcode = address?.isoCountryCode === country && readPostcode(address.postalCode ?? "", country);
  return postcode
    ? { postcode: postcode.prefixes[0], city: address?.city ?? undefined }
    : { latitude: coarse(coords.latitude), longitude: coarse(coords.longitude) };
}

interface DevicePlace {
  locating: Locating;
  /** Null unless it was found. */
  place: RouteQuery | null;
  onLocate: () => Promise<void>;
}

export function useDevicePlace(country: Country): DevicePlace {
  const [state, setState] = useState<Omit<DevicePlace, "onLocate">>({ locating: "idle", place: null });
  const onLocate = async (): Promise<void> => {
    setState({ locating: "finding", place: null });
    try {
      const { granted } = await requestForegroundPermissionsAsync();
      const place = granted ? await firstValueFrom(from(readPlace(country)).pipe(timeout(patienceMs))) : null;
      setState({ locating: granted ? "found" : "denied", place });
    } catch {
      setState({ locating: "failed", place: null });
    }
  };
  return { ...state, onLocate };
}
