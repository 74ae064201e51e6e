import type { Command } from "commander";
import { OperatorError } from "../common/operator-error";
import { Refusal } from "../common/refusal";

/** Runs a command line. What the operator can fix is printed with no stack, as is a file that cannot be opened. */
export async function run(program: Command): Promise<void> {
  try {
    await program.showHelpAfterError("(add --help for usage)").parseAsync();
  } catch (error) {
    const plain =
      error instanceof OperatorError ||
      error instanceof Refusal ||
      (error instanceof Error && "path" in error);
    console.error(plain ? error.message : error);
    process.exit(1);
  }
}
