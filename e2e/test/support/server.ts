import { execFileSync, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { cpSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import type { SignedIn } from "@ips/shared/contracts/accounts";

const root = fileURLToPath(new URL("../../..", import.meta.url));
const program = join(root, "dist/bin/ips.js");

export const password = "sample password";
export const newEmail = (role: string) => `${role}-${randomUUID().slice(0, 8)}@example.com`;

async function call(url: string, method: string, token?: string, body?: object) {
  const isForm = body instanceof FormData;
  const response = await fetch(url, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body && !isForm && { "Content-Type": "application/json" }),
    },
    body: isForm ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} answered ${response.status}: ${text}`);
  return text && JSON.parse(text);
}

/** Someone's account, with calls for set-up that throw unless they succeed. */
function account(url: string, { profile, accessToken }: SignedIn, secret = password) {
  const send = (method: string) => (path: string, body?: object) =>
    call(url + path, method, accessToken, body);
  return {
    ...profile,
    accessToken,
    get: send("GET"),
    post: send("POST"),
    put: send("PUT"),
    patch: send("PATCH"),
    delete: send("DELETE"),
    /** A session for a browser, apart from the one that these calls use. */
    signIn: () => signIn(url, profile.email, secret),
    appUrl: `${url}/app`,
  };
}

export type Account = ReturnType<typeof account>;

const signIn = (url: string, email: string, secret = password): Promise<SignedIn> =>
  call(`${url}/auth/signin`, "POST", undefined, { email, password: secret });

async function serve(env: NodeJS.ProcessEnv, command = [program, "serve"]) {
  const child = spawn(process.execPath, command, { env, stdio: ["ignore", "pipe", "inherit"] });
  const exited = once(child, "exit");
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on("data", (text) => {
      const ready = /Ready at (http:\/\/[\d.:]+)/i.exec(String(text));
      if (ready) resolve(ready[1]);
    });
    void exited.then(() => reject(new Error("ips serve did not start. Has `pnpm build` been run?")));
  });
  const stop = async () => {
    child.kill();
    await exited;
  };
  return { url, stop };
}

/** The built `ips serve`, on a free port, with an empty office. */
export async function startServer() {
  const dataDir = mkdtempSync(join(tmpdir(), "ips-e2e-"));
  const env = {
    PATH: process.env.PATH,
    DATA_DIR: dataDir,
    SIGNUPS_PER_HOUR: "100000",
    CALLS_PER_MINUTE: "100000",
    LOG_LEVEL: "error",
  };
  const staffEmail = newEmail("staff");
  const addStaff = ["user", "add", "--role", "staff", "--email", staffEmail, "--name", "Sample Clerk"];
  execFileSync(process.execPath, [program, ...addStaff], { env, input: password, timeout: 60_000 });
  let running = await serve({ ...env, PORT: "0" });
  const { url } = running;
  const staff = async () => account(url, await signIn(url, staffEmail));

  return {
    url,
    staff,
    async customer(details = {}) {
      const place = { phone: "07400 123456", country: "GB", postcode: "LE1 5WW", city: "Leicester" };
      const body = { email: newEmail("sender"), password, name: "Sample Sender", ...place, ...details };
      return account(url, await call(`${url}/auth/signup`, "POST", undefined, body));
    },
    async agent(details = {}) {
      const body = {
        role: "agent",
        email: newEmail("agent"),
        name: "Sample Agent",
        phone: "07400 123457",
        ...details,
      };
      await (await staff()).post("/users", { ...body, password });
      return account(url, await signIn(url, body.email));
    },
    /** Stops the server for as long as `meanwhile` takes, and starts it again on the same port. */
    async outage(meanwhile: () => Promise<unknown>) {
      await running.stop();
      try {
        await meanwhile();
      } finally {
        running = await serve({ ...env, PORT: new URL(url).port });
      }
    },
    /** Starts the server again with its clock this far ahead, and so ends every access token. For `emptyServer` only. */
    async skipAhead(ms: number) {
      await running.stop();
      const shift = `const now = Date.now; Date.now = () => now() + ${ms};
        globalThis.Date = new Proxy(Date, {
          construct: (Real, given, target) => Reflect.construct(Real, given.length ? given : [Real.now()], target),
        });`;
      const NODE_OPTIONS = `--import=data:text/javascript,${encodeURIComponent(shift)}`;
      running = await serve({ ...env, NODE_OPTIONS, PORT: new URL(url).port });
    },
    async close() {
      await running.stop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export type Server = Awaited<ReturnType<typeof startServer>>;

/** The built sample office. It keeps its data beside the program, so this runs a copy. */
export async function startSampleOffice() {
  const folder = mkdtempSync(join(tmpdir(), "ips-sample-"));
  for (const name of ["dist", "package.json"])
    cpSync(join(root, name), join(folder, name), { recursive: true });
  symlinkSync(join(root, "node_modules"), join(folder, "node_modules"), "junction");
  const env = { PORT: "0", CALLS_PER_MINUTE: "100000", LOG_LEVEL: "error" };
  const { url, stop } = await serve(env, [join(folder, "dist/bin/demo.js")]);
  const secret = "sample-office";
  return {
    url,
    person: async (name: string) => account(url, await signIn(url, `${name}@example.com`, secret), secret),
    async close() {
      await stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
