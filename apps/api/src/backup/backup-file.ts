import { createReadStream, createWriteStream } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { pipeline as joinStreams, Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { constants, createGunzip, createGzip } from "node:zlib";
import splitLines from "split2";
import { z } from "zod";
import { OperatorError } from "../common/operator-error";

// A backup is gzipped lines of JSON: one manifest, then batches of rows.

const manifestSchema = z.object({
  format: z.literal("ips backup"),
  schemaVersion: z.int(),
  rowCounts: z.record(z.string(), z.int()),
  sequences: z.array(z.object({ name: z.string(), value: z.string() })),
});
export type Manifest = z.output<typeof manifestSchema>;

/** Each row is in PostgreSQL's own text form, which holds every type exactly. */
const batchSchema = z.object({ table: z.string(), rows: z.array(z.string()) });
export type Batch = z.output<typeof batchSchema>;

export type Progress = (rowsDone: number, rowsInAll: number) => void;

// Large, because the line splitter rereads an unfinished line with each chunk, and a file makes a line of 20 MB.
const CHUNK_BYTES = 8 * 1024 * 1024;

export function rowsIn({ rowCounts }: Manifest): number {
  return Object.values(rowCounts).reduce((sum, count) => sum + count, 0);
}

/** The file takes its name only once it is whole and on the disk. */
export async function writeBackupFile(
  file: string,
  manifest: Manifest,
  batches: AsyncIterable<Batch>,
): Promise<void> {
  async function* lines(): AsyncGenerator<string> {
    yield `${JSON.stringify(manifest)}\n`;
    for await (const batch of batches) yield `${JSON.stringify(batch)}\n`;
  }
  const draft = `${file}.partial`;
  try {
    await pipeline(
      Readable.from(lines(), { objectMode: false }),
      createGzip({ level: constants.Z_BEST_SPEED, chunkSize: CHUNK_BYTES }),
      createWriteStream(draft, { mode: 0o600, flush: true }),
    );
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

function linesOf(file: string): AsyncIterable<string> {
  const lines = splitLines({ readableHighWaterMark: 1 });
  // An error in any stage destroys the last one, so the reader gets it.
  return joinStreams(
    createReadStream(file, { highWaterMark: CHUNK_BYTES }),
    createGunzip({ chunkSize: CHUNK_BYTES }),
    lines,
    () => {},
  );
}

/** Reads the whole file, so that a damaged one is refused before the store is touched. */
export async function checkBackupFile(file: string): Promise<Manifest> {
  let manifest: Manifest | undefined;
  let rows = 0;
  try {
    for await (const line of linesOf(file)) {
      if (manifest) rows += batchSchema.parse(JSON.parse(line)).rows.length;
      else manifest = manifestSchema.parse(JSON.parse(line));
    }
    if (manifest && rows === rowsIn(manifest)) return manifest;
  } catch (error) {
    if (error instanceof Error && "syscall" in error) {
      throw new OperatorError(`Cannot read ${file}. ${error.message}`);
    }
  }
  throw new OperatorError(`${file} is cut off, damaged or not an ips backup. Nothing was changed.`);
}

export async function* batchesIn(file: string): AsyncGenerator<Batch> {
  let pastManifest = false;
  for await (const line of linesOf(file)) {
    if (pastManifest) yield JSON.parse(line);
    pastManifest = true;
  }
}
