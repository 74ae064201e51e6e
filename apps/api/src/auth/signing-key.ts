import { createSecretKey, type KeyObject, randomBytes } from "node:crypto";
import type { Database } from "../adapters/database/database";
import { one } from "../common/one";
import { signingKeys } from "./auth.tables";

/** Made at the first start and kept in the store, so that every process signs alike. */
export class SigningKey {
  constructor(readonly key: KeyObject) {}

  static async load({ orm }: Database): Promise<SigningKey> {
    await orm
      .insert(signingKeys)
      .values({ name: "tokens", secret: randomBytes(32).toString("base64") })
      .onConflictDoNothing();
    const { secret } = one(await orm.select().from(signingKeys));
    return new SigningKey(createSecretKey(secret, "base64"));
  }
}
