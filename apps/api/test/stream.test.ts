import { shipmentUpdateSchema } from "@ips/shared/contracts/shipments";
import { LIMITS } from "@ips/shared/limits";
import { sql } from "drizzle-orm";
import { describe, expect, it, vi } from "vitest";
import { announce } from "../src/live/announce";
import { ok, useOffice } from "./support/office";
import { onPostgres } from "./support/stores";
import { openStream } from "./support/streams";

const office = useOffice();
const watch = (user, api = office.api) => openStream(`${api.url}/shipments/stream`, user.token());

function announceMany(ownerId: string, count: number) {
  const change = sql`with changed as (
    select gen_random_uuid() as shipment_id, ${ownerId}::uuid as owner_id, 'on_the_water' as status, 2000000000 as version,
      now() as updated_at, current_date as window_from, current_date + 8 as window_to, current_date as promised_by
    from generate_series(1, ${count}))`;
  return office.api.database.transaction((tx) => announce(tx, change, true));
}

describe("the stream", () => {
  it("tells the owner and staff of each change, on any process, and nobody else", async () => {
    const shipment = await office.shipmentAt("pending_confirmation");
    const [second, other] = [await office.api.another(), await office.api.customer()];
    const [own, staff, others] = [
      await watch(office.customer, second),
      await watch(office.staff),
      await watch(other),
    ];
    expect(own.events[0].event).toBe("ready");
    const sailing = await office.carry(shipment, "on_the_water");
    const theirs = await office.shipmentAt("pending_confirmation", { owner: other });
    await others.until(
      () => others.updates().length === 1 && staff.updates().length === 4 && own.updates().length === 3,
    );
    expect(own.updates().map(({ status }) => status)).toEqual([
      "booking_confirmed",
      "collected",
      "on_the_water",
    ]);
    const { id, status, updatedAt, version, window } = sailing;
    expect(shipmentUpdateSchema.strict().parse(own.updates().at(-1))).toEqual({
      id,
      status,
      updatedAt,
      version,
      window,
    });
    expect(others.updates()[0].id).toBe(theirs.id);
  });

  it("says nothing of a change that was refused or rolled back", async () => {
    const sealed = await office.shipmentAt("collected");
    await ok(office.staff.post(`/shipments/${sealed.id}/seals`, { code: "TAKEN" }));
    const owner = await office.api.customer();
    const shipment = await office.shipmentAt("booking_confirmed", { owner });
    const stream = await watch(owner);
    await office
      .handOver(shipment.id, { kind: "collection", code: shipment.collectionCode, seals: ["TAKEN"] })
      .expect(409);
    await ok(office.staff.post(`/shipments/${shipment.id}/cancel`, { reason: "Asked to" }));
    await stream.until(() => stream.updates().some(({ status }) => status === "cancelled"));
    expect(stream.updates().map(({ status }) => status)).not.toContain("collected");
  });

  it("carries more changes than fit in one notification", async () => {
    const owner = await office.api.customer();
    const stream = await watch(owner);
    await announceMany(owner.id, 500);
    await stream.until(() => stream.updates().length === 500);
    expect(stream.updates()[499]).toMatchObject({ daysLater: 8, rowChanged: true });
  });

  it("ends at sign-out on another process", async () => {
    const user = await office.api.customer();
    const stream = await watch(user, await office.api.another());
    await ok(user.post("/auth/signout", { refreshToken: user.refreshToken }));
    await stream.until(() => stream.ended);
    expect((await watch(user)).status).toBe(401);
  });

  it("ends with its access token", async () => {
    const stream = await watch(await office.api.customer());
    office.api.clock.advance({ hours: 1 });
    await stream.until(() => stream.ended);
    expect(stream.response.complete).toBe(true);
  });

  it("is limited for each user over all processes, and a closed one makes room", async () => {
    const [user, second] = [await office.api.customer(), await office.api.another()];
    const streams = [];
    for (let n = 0; n < LIMITS.streamsPerUser; n++)
      streams.push(await watch(user, n % 2 ? second : office.api));
    const refused = await watch(user);
    expect([refused.status, refused.text]).toEqual([
      429,
      expect.stringContaining(`At most ${LIMITS.streamsPerUser}`),
    ]);
    streams[1].response.destroy();
    await vi.waitFor(async () => expect((await watch(user)).status).toBe(200), { timeout: 5000 });
  });

  it("makes room after a refusal when the streams are old enough to be dead", async () => {
    const user = await office.api.customer();
    const bystander = await watch(office.customer);
    for (let count = 1; count < LIMITS.streamsPerUser; count++) await watch(user);
    office.api.clock.advance({ minutes: 2 });
    const recent = await watch(user);
    expect((await watch(user)).status).toBe(429);
    await vi.waitFor(async () => expect((await watch(user)).status).toBe(200), { timeout: 5000 });
    expect([recent.ended, bystander.ended]).toEqual([false, false]);
  });

  it("drops a client that stops reading", { timeout: 60_000 }, async () => {
    const user = await office.api.customer();
    const stream = await watch(user);
    stream.response.pause();
    const isOpen = async () =>
      (await office.api.database.rows(sql`select from open_streams where holder_id = ${user.id}`)).length > 0;
    for (let round = 0; round < 40 && (await isOpen()); round++) await announceMany(user.id, 5000);
    expect(await isOpen()).toBe(false);
  });

  it.runIf(onPostgres)("ends when the listener's connection is cut, and can be opened again", async () => {
    const stream = await watch(office.customer);
    await office.api.database.rows(sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`);
    await stream.until(() => stream.ended);
    await vi.waitFor(async () => expect((await watch(office.customer)).status).toBe(200), {
      timeout: 10_000,
    });
  });
});
