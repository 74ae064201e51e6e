import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import supertest from "supertest";
import { onTestFinished } from "vitest";
import { Clock } from "../../src/adapters/clock/clock";
import { callsTo, PASSWORD } from "./api";
import { ok, TestOffice } from "./office";
import { freshDatabase, onPostgres } from "./stores";

/** The checkout's build, or an installed copy named by IPS_PROGRAM. */
const program = process.env.IPS_PROGRAM ?? join(import.meta.dirname, "../../../../dist/bin/ips.js");

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "ips-test-"));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Settings for an empty store of the kind under test. */
export async function emptyStore() {
  if (!onPostgres) return { DATA_DIR: scratchFolder() };
  const { url, drop } = await freshDatabase();
  onTestFinished(drop);
  return { DATABASE_URL: url };
}

function launch(parameters: string[], settings: object) {
  const env = { PATH: process.env.PATH, PORT: "0", ...settings };
  const child = spawn(process.execPath, [program, ...parameters], { env, cwd: tmpdir() });
  const run = { child, output: "", exited: once(child, "close").then(([status]) => status) };
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (run.output += text));
  onTestFinished(async () => {
    child.kill("SIGKILL");
    await run.exited;
  });
  return run;
}

export async function ips(parameters: string[], settings = {}, input = "") {
  const run = launch(parameters, settings);
  run.child.stdin.end(input);
  return { status: await run.exited, output: run.output };
}

export function addStaff(settings: object, email = "office@example.com") {
  return ips(
    ["user", "add", "--role", "staff", "--email", email, "--name", "Sample Staff"],
    settings,
    `${PASSWORD}\n`,
  );
}

export async function serve(settings: object) {
  const run = launch(["serve"], settings);
  const url = await new Promise<string>((resolve, reject) => {
    run.child.stdout.on("data", () => {
      const ready = /Ready at (\S+)/.exec(run.output);
      if (ready) resolve(ready[1]);
    });
    run.exited.then(() => reject(new Error(run.output)));
  });
  const signIn = async (email = "office@example.com") => {
    const { body } = await supertest(url)
      .post("/auth/signin")
      .send({ email, password: PASSWORD })
      .expect(200);
    return callsTo({ url }, () => body.accessToken);
  };
  return Object.assign(run, { url, signIn });
}

/** An office worked through a running program, whose staff account has been added. */
export async function officeOn(server: Awaited<ReturnType<typeof serve>>) {
  const person = { password: PASSWORD, name: "Sample Person", phone: "07400 123456", country: "GB" };
  const staff = await server.signIn();
  await ok(staff.post("/users", { ...person, role: "agent", email: "agent@example.com" }));
  await ok(callsTo(server).post("/auth/signup", { ...person, email: "sender@example.com" }));
  return new TestOffice({
    clock: new Clock(),
    staff: () => staff,
    agent: () => server.signIn("agent@example.com"),
    customer: () => server.signIn("sender@example.com"),
  }).open();
}
