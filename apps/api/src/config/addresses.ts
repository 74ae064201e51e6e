import { isIP } from "node:net";
import ipaddr from "ipaddr.js";

export function isLoopback(host: string): boolean {
  const address = host.replace(/^\[|\]$/g, "");
  return address === "localhost" || (isIP(address) > 0 && ipaddr.process(address).range() === "loopback");
}

export function isAddressRange(text: string): boolean {
  return isIP(text) > 0 || ipaddr.isValidCIDR(text);
}

/** What rate limits count as one caller. An IPv6 subscriber holds a whole /64. */
export function subscriberOf(address = ""): string {
  if (isIP(address) !== 6) return address;
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(":") : parsed.toString();
}
