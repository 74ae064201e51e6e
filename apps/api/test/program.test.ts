import { once } from "node:events";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import { join } from "node:path";
import supertest from "supertest";
import { expect, test, vi } from "vitest";
import { PASSWORD } from "./support/api";
import { addStaff, emptyStore, ips, officeOn, scratchFolder, serve } from "./support/program";

vi.setConfig({ testTimeout: 180_000 });

test("--help explains each command", async () => {
  const { output } = await ips(["--help"]);
  for (const command of ["serve", "user", "backup", "restore"])
    expect(output).toMatch(new RegExp(`  ${command} .+\\w`));
});

test.for([
  [{ PORT: "eighty" }, "PORT must be a whole number"],
  [{ DATABASE_URL: "mysql://x" }, "DATABASE_URL must look like"],
  [{ HOST: "0.0.0.0" }, "TLS_CERT_FILE"],
  [{ TRUST_PROXY: "1", PUBLIC_URL: "http://localhost" }, "TRUST_PROXY needs PUBLIC_URL"],
  [{ PUBLIC_URL: "http://ship.example.com" }, "PUBLIC_URL is plain HTTP"],
  [{ TLS_CERT_FILE: "missing.pem", TLS_KEY_FILE: "missing.pem" }, "must be a certificate and its key"],
])("serve refuses %o, by name", async ([settings, message]) => {
  expect(await ips(["serve"], settings)).toEqual({ status: 1, output: expect.stringContaining(message) });
});

test.for([
  ["restore", ".", "Cannot read ."],
  ["restore", "missing.backup", "Cannot read missing.backup"],
  ["backup", "missing/office.backup", "missing must be a folder that this user can write to"],
])("%s %s names the path, with no stack", async ([command, file, message]) => {
  const { status, output } = await ips([command, file], { DATA_DIR: scratchFolder() });
  expect({ status, lines: output.trim().split("\n") }).toEqual({
    status: 1,
    lines: [expect.stringContaining(message)],
  });
});

test("the embedded store keeps every acknowledged change through kill -9, and admits one server", async () => {
  const settings = { DATA_DIR: scratchFolder() };
  await addStaff(settings);
  const first = await serve(settings);
  expect(await ips(["serve"], settings)).toEqual({
    status: 1,
    output: expect.stringContaining("already in use"),
  });
  const staff = await first.signIn();
  for (let n = 1; n <= 20; n++)
    await staff
      .patch("/me")
      .send({ name: `Name ${n}` })
      .expect(200);
  first.child.kill("SIGKILL");
  await first.exited;
  const second = await serve(settings);
  expect((await (await second.signIn()).get("/me")).body.name).toBe("Name 20");
});

test("a delivered shipment, backed up while serving, restores into an empty store and into no other", async () => {
  const source = { DATA_DIR: scratchFolder() };
  const running = await serve(source);
  expect(await addStaff(source)).toMatchObject({ status: 0 });
  expect((await addStaff(source)).output).toContain("already an account");
  const office = await officeOn(running);
  const shipment = await office.shipmentAt("delivered");
  expect(shipment.status).toBe("delivered");
  const notePath = `/files/${shipment.documents.find(({ kind }) => kind === "delivery_note").fileKey}`;
  const note = await office.customer.get(notePath).responseType("blob").expect("Content-Type", /pdf/);
  const file = join(scratchFolder(), "office.backup");
  expect(await ips(["backup", file], source)).toEqual({
    status: 0,
    output: expect.stringContaining("(100%)"),
  });
  expect((await ips(["backup", file], source)).output).toContain("already exists");

  const untouched = join(scratchFolder(), "store");
  writeFileSync(`${file}.cut`, readFileSync(file).subarray(0, -6));
  expect((await ips(["restore", `${file}.cut`], { DATA_DIR: untouched })).output).toContain("cut off");
  expect(existsSync(untouched)).toBe(false);

  const target = await emptyStore();
  expect(await ips(["restore", file], target)).toMatchObject({ status: 0 });
  expect(await ips(["restore", file], target)).toEqual({
    status: 1,
    output: expect.stringContaining("holds data"),
  });
  const customer = await (await serve(target)).signIn("sender@example.com");
  expect(await office.read(shipment, customer)).toEqual(shipment);
  expect((await customer.get(notePath).responseType("blob")).body).toEqual(note.body);
});

test("it serves the web app, logs nothing personal, and finishes a call in flight on SIGTERM", async () => {
  const settings = await emptyStore();
  await addStaff(settings);
  const server = await serve({ ...settings, LOG_LEVEL: "debug" });
  await supertest(server.url).get("/").redirects(1).expect(200).expect("Content-Type", /html/);
  await (await server.signIn()).get("/users?q=private-search").expect(200);
  await supertest(server.url).get("/t/private-link");

  const slow = request(`${server.url}/auth/signin`, { method: "POST", headers: { expect: "100-continue" } });
  slow.flushHeaders();
  await once(slow, "continue");
  server.child.kill("SIGTERM");
  await expect
    .poll(() => fetch(`${server.url}/health`).then(Boolean, () => false), { timeout: 5000 })
    .toBe(false);
  slow.end(JSON.stringify({ email: "office@example.com", password: PASSWORD }));
  const [reply] = await once(slow, "response");
  expect(reply.resume().statusCode).toBe(200);
  expect(await server.exited).toBe(0);
  expect(server.output).toContain('"route":"/users"');
  expect(server.output).not.toMatch(/private-|example\.com|eyJ|sample password/);
});
