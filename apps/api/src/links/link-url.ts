import type { PublicAddress } from "../config/public-address";

export function linkUrl(address: PublicAddress, token: string): string {
  return `${address.url}/t/${token}`;
}
