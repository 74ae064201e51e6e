import { hash, verify } from "@node-rs/argon2";

// The same letters can be typed as different code points on different keyboards.
const FORM = "NFKC";

/** argon2id with the library's defaults: 19 MiB, two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(FORM));
}

/** Takes as long with no stored hash as with one, so the time does not tell which accounts exist. */
export async function passwordMatches(storedHash: string | undefined, password: string): Promise<boolean> {
  if (storedHash) return verify(storedHash, password.normalize(FORM));
  await hashPassword(password);
  return false;
}
