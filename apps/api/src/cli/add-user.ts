import { emailSchema, newPasswordSchema } from "@ips/shared/contracts/accounts";
import { requiredText } from "@ips/shared/contracts/common";
import { LIMITS } from "@ips/shared/limits";
import { z } from "zod";
import { addAccount } from "../accounts/add-account";
import { DataFolder, FolderInUse } from "../adapters/database/data-folder";
import { Database } from "../adapters/database/database";
import { migrate } from "../adapters/database/migrate";
import { openStore, withStore } from "../adapters/database/open-store";
import { OperatorError } from "../common/operator-error";
import { parseOrRefuse } from "../common/refusal";
import type { Settings } from "../config/settings";
import { askServer } from "./control";
import { readPassword } from "./read-password";

const optionsSchema = z.object({
  role: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(["staff", "agent"], "Choose staff or agent.")),
  email: emailSchema,
  name: requiredText("a name", LIMITS.nameLength),
  phone: z.string().optional(),
});

export async function addUser(settings: Settings, options: unknown): Promise<void> {
  const { data, error } = optionsSchema.safeParse(options);
  if (error)
    throw new OperatorError(
      error.issues.map(({ path, message }) => `--${String(path[0])}: ${message}`).join("\n"),
    );
  const account = { ...data, password: parseOrRefuse(newPasswordSchema, await readPassword()) };
  try {
    await withStore(openStore(settings), async (store) => {
      const database = new Database(store);
      await migrate(database);
      await addAccount(database.orm, account, new Date());
    });
  } catch (failure) {
    if (!(failure instanceof FolderInUse)) throw failure;
    await askServer(new DataFolder(settings.dataDir), { add: account }, failure);
  }
  console.log(`Added ${account.email} as ${account.role}.`);
}
