import type { Piscina } from "piscina";
import type { Paper } from "./paper";

let thread: Promise<Piscina<Paper, Uint8Array>> | undefined;

/** Draws in a thread, so that live updates never wait for a document. It starts on first use, and holds no exit up. */
export async function drawPaper(paper: Paper): Promise<Buffer> {
  const filename = new URL("./draw-paper.js", import.meta.url).href;
  thread ??= import("piscina").then(
    ({ Piscina }) => new Piscina({ filename, name: "drawPaper", minThreads: 1, maxThreads: 1 }),
  );
  return Buffer.from(await (await thread).run(paper));
}
