import { JOURNEY, stagesReached } from "@ips/shared/stages";

const at = "2027-01-04T09:32:00.000Z";
const ROW_FIELDS =
  "id number status version updatedAt window daysLater collectionDate destinations goods recipientCount deliveredCount depotOnly deliveredAt".split(
    " ",
  );

const rowOf = (shipment) => Object.fromEntries(ROW_FIELDS.map((field) => [field, shipment[field]]));

function newShipment(serial) {
  const goods = [{ itemType: "drum", quantity: 2 }];
  const place = { name: "First recipient", city: "Harare", addressLine: "1 Sample Road", depotName: null };
  return {
    id: `id-${String(serial).padStart(5, "0")}`,
    number: `ZW-${10_000 + serial}`,
    status: "pending_confirmation",
    version: 1,
    updatedAt: at,
    window: { from: "2099-03-03", to: "2099-03-08" },
    collectionDate: "2027-01-04",
    destinations: ["Harare"],
    goods,
    recipientCount: 1,
    deliveredCount: 0,
    depotOnly: false,
    deliveredAt: null,
    collectionAddress: "2 Sample Street",
    collectionPostcode: "LE1 5WW",
    total: "190.00",
    currency: "GBP",
    recipients: [
      { ...place, recipientId: "first", depotPickup: false, items: goods, deliveryCode: "004217" },
    ],
    collectionCode: "918273",
    qrToken: "sample-token",
    timeline: [{ kind: "stage", status: "pending_confirmation", version: 1, at }],
    seals: [],
    documents: [],
    paymentProof: null,
    links: [{ id: "link", recipientId: "first", url: "https://parcels.example/t/sample" }],
  };
}

/** Shipments that change as the API's do. Each change gives the event that the stream would carry. */
export class SampleShipments {
  all = [];

  book() {
    this.all.unshift(newShipment(this.all.length));
    return this.eventFor(this.all[0], true);
  }

  advance(id) {
    const status = JOURNEY[stagesReached(this.detail(id).status)];
    return status ? this.change(id, { status }, { kind: "stage", status }) : this.notice(id, "All done");
  }

  notice(id, text, fields = {}) {
    return this.change(id, fields, { kind: "notice", topic: "delay", text });
  }

  redirect(id, city) {
    return this.change(id, { destinations: [city] }, { kind: "notice", topic: "recipient" }, true);
  }

  detail(id) {
    return this.all.find((shipment) => shipment.id === id);
  }

  page({ status, cursor, limit = Infinity } = {}) {
    const rows = this.all.filter((row) => (!status || row.status === status) && (!cursor || row.id < cursor));
    const items = rows.slice(0, limit).map(rowOf);
    return { items, nextCursor: rows.length > limit ? items.at(-1).id : null };
  }

  change(id, fields, entry, rowChanged = false) {
    const before = this.detail(id);
    const version = before.version + 1;
    const after = {
      ...before,
      ...fields,
      version,
      timeline: [...before.timeline, { ...entry, version, at }],
    };
    this.all = this.all.map((shipment) => (shipment === before ? after : shipment));
    return this.eventFor(after, rowChanged);
  }

  eventFor({ id, status, version, updatedAt, window, daysLater }, rowChanged) {
    return { id, status, version, updatedAt, window, daysLater, rowChanged };
  }
}

/** The far end of the stream. */
export class SampleStreams {
  opened = [];

  get current() {
    return this.opened.filter(({ signal }) => !signal.aborted);
  }

  open = async (signal) => {
    const queue = [];
    let wake;
    const read = async () => {
      while (queue.length === 0) await new Promise((resolve) => (wake = resolve));
      return queue.shift();
    };
    const push = (chunk) => {
      queue.push(chunk);
      wake?.();
    };
    this.opened.push({ signal, push });
    return { ok: true, body: { getReader: () => ({ read }) } };
  };

  write(bytes) {
    for (const { push } of this.current) push({ done: false, value: bytes });
  }

  send(event, data = {}) {
    this.write(new TextEncoder().encode(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`));
  }

  end() {
    for (const { push } of this.current) push({ done: true });
  }
}
