#!/usr/bin/env node
import { Command } from "commander";
import { description, version } from "../../../../package.json";
import { requireEncryption } from "../config/require-encryption";
import { readSettings, SETTINGS_HELP } from "../config/settings";
import { run } from "./run";

// Each command loads its own code, so that --help and a refused setting answer at once.
const program = new Command("ips")
  .description(description)
  .version(version)
  .addHelpText("afterAll", SETTINGS_HELP);

program
  .command("serve")
  .description("bring the store up to date, then serve the API and the web app")
  .action(async () => {
    const settings = readSettings(process.env);
    requireEncryption(settings);
    const { serve } = await import("./serve");
    await serve(settings, ({ url }) => console.log(`Ready at ${url}`));
  });

program
  .command("user")
  .description("add a staff or agent account: ips user add --role staff --email E --name N")
  .command("add")
  .description("add an account; the password is read from standard input, or asked for")
  .requiredOption("--role <role>", "staff or agent")
  .requiredOption("--email <email>", "the address to sign in with")
  .requiredOption("--name <name>", "the name that colleagues see")
  .option("--phone <phone>", "a phone number")
  .action(async (options) => (await import("./add-user")).addUser(readSettings(process.env), options));

program
  .command("backup")
  .description("write the whole store, files included, to a new file; works while the server runs")
  .argument("<file>")
  .action(async (file) => (await import("./backup-commands")).backUpCommand(readSettings(process.env), file));

program
  .command("restore")
  .description("fill an empty store, embedded or PostgreSQL, from a backup")
  .argument("<file>")
  .action(async (file) =>
    (await import("./backup-commands")).restoreCommand(readSettings(process.env), file),
  );

await run(program);
