import { randomBytes, randomInt } from "node:crypto";

/** A maker of six-digit codes that never gives the same one twice. */
export function codeMaker(): () => string {
  const given = new Set<string>();
  return function next(): string {
    const code = String(randomInt(1_000_000)).padStart(6, "0");
    if (given.has(code)) return next();
    given.add(code);
    return code;
  };
}

export function newQrToken(): string {
  return randomBytes(18).toString("base64url");
}
