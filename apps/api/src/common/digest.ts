import { createHash } from "node:crypto";

/** For storing or comparing a long random secret, or a key, without keeping it. Not for passwords. */
export function digest(content: string | Buffer): string {
  return createHash("sha256").update(content).digest("base64url");
}
