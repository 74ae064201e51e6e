import { cp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";

const COMPRESSIBLE = /\.(js|css|html|json|svg|wasm|ttf)$/;
const ENCODERS = { br: promisify(brotliCompress), gz: promisify(gzip) };

export async function replaceFolder(target: string, source: string): Promise<void> {
  await rm(target, { recursive: true, force: true });
  await cp(source, target, { recursive: true });
}

/** Writes a .br and a .gz beside each file that gains from it, so the server compresses nothing. */
export async function precompress(folder: string): Promise<void> {
  const names = (await readdir(folder, { recursive: true })).filter((name) => COMPRESSIBLE.test(name));
  const writes = names.flatMap((name) =>
    Object.entries(ENCODERS).map(async ([extension, encode]) => {
      const file = join(folder, name);
      await writeFile(`${file}.${extension}`, await encode(await readFile(file)));
    }),
  );
  await Promise.all(writes);
}
