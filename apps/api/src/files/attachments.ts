import { and, arrayContains, eq, inArray, notExists } from "drizzle-orm";
import type { Tx } from "../adapters/database/database";
import { Refusal } from "../common/refusal";
import { documents } from "../documents/documents.tables";
import { paymentProofs } from "../payments/payments.tables";
import { quotes } from "../quotes/quotes.tables";
import { files } from "./files.tables";

// Callers hold the owner's account, so that one call cannot release a file while another attaches it.

/** Keeps a user's uploads from being swept away. Gives their content types. */
export async function attachFiles(tx: Tx, ownerId: string, keys: string[]): Promise<string[]> {
  const isUpload = notExists(tx.select().from(documents).where(eq(documents.fileKey, files.key)));
  const attached = await tx
    .update(files)
    .set({ expiresAt: null })
    .where(and(eq(files.ownerId, ownerId), inArray(files.key, keys), isUpload))
    .returning({ contentType: files.contentType });
  if (attached.length < new Set(keys).size) throw Refusal.notFound("file");
  return attached.map(({ contentType }) => contentType);
}

/** Deletes an upload, unless another proof or a quote still shows it. */
export async function releaseFile(tx: Tx, ownerId: string, key: string): Promise<void> {
  const proofs = tx.select().from(paymentProofs).where(eq(paymentProofs.fileKey, key));
  const photos = tx
    .select()
    .from(quotes)
    .where(and(eq(quotes.ownerId, ownerId), arrayContains(quotes.photoKeys, [key])));
  await tx.delete(files).where(and(eq(files.key, key), notExists(proofs), notExists(photos)));
}
