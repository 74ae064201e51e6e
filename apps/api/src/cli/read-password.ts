import { createInterface } from "node:readline/promises";
import { Writable } from "node:stream";
import { text } from "node:stream/consumers";
import { OperatorError } from "../common/operator-error";

async function askUnseen(question: string): Promise<string> {
  const noEcho = new Writable({ write: (_chunk, _encoding, done) => done() });
  const terminal = createInterface({ input: process.stdin, output: noEcho, terminal: true });
  process.stderr.write(question);
  try {
    return await terminal.question("");
  } catch {
    throw new OperatorError("Cancelled.");
  } finally {
    terminal.close();
    process.stderr.write("\n");
  }
}

/** The first line of standard input, or what is typed twice at a prompt. */
export async function readPassword(): Promise<string> {
  if (!process.stdin.isTTY) return (await text(process.stdin)).replace(/\r?\n.*/s, "");
  const password = await askUnseen("Password: ");
  if (password !== (await askUnseen("Password again: ")))
    throw new OperatorError("The two passwords differ.");
  return password;
}
