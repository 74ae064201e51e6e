import { isoInstant } from "../common/sql-instant";
import { ROW_COLUMNS, ROW_TABLES, STAFF_ROW_COLUMNS } from "./row-query";

// Each detail is one statement, so that everything in it belongs to the version that it carries.

const listOf = (object: string, from: string, order: string): string =>
  `(select coalesce(json_agg(${object} order by ${order}), '[]') from ${from})`;

const range = (from: string, to: string): string =>
  `case when ${from} is not null then json_build_object('from', ${from}, 'to', ${to}) end`;

const items = listOf(
  `json_build_object('id', i.id, 'recipientId', i.recipient_id, 'itemType', i.item_type, 'quantity', i.quantity,
    'description', i.description, 'unitPrice', i.unit_price::text, 'sealPrice', i.seal_price::text)`,
  "shipment_items i where i.shipment_id = r.shipment_id and i.recipient_id = r.recipient_id",
  "i.id",
);

const recipients = (extra: string): string =>
  listOf(
    `json_build_object('recipientId', r.recipient_id, 'name', r.name, 'phone', r.phone, 'city', r.city,
      'addressLine', r.address_line, 'depotPickup', r.depot_pickup, 'depotName', r.depot_name, 'items', ${items},
      'outForDeliveryAt', ${isoInstant("r.out_for_delivery_at")}, 'deliveredAt', ${isoInstant("r.delivered_at")}${extra})`,
    "shipment_recipients r where r.shipment_id = s.id",
    "r.position",
  );

const timeline = (extra: string, condition: string): string =>
  listOf(
    `json_strip_nulls(json_build_object('kind', e.kind, 'version', e.version, 'status', e.status, 'topic', e.topic,
      'text', coalesce(n.text, e.text), 'recipientIds', e.recipient_ids,
      'previousWindow', ${range("e.previous_from", "e.previous_to")}, 'window', ${range("e.window_from", "e.window_to")},
      'fromContainer', nullif(e.from_container, false), 'noticeId', e.notice_id,
      'at', ${isoInstant("e.at")}, 'recordedAt', ${isoInstant("e.recorded_at")}${extra}))`,
    `timeline_entries e left join notices n on n.id = e.notice_id where e.shipment_id = s.id${condition}`,
    "e.at, e.version, e.kind",
  );

const seals = listOf(
  `json_build_object('id', l.id, 'code', l.code, 'recordedAt', ${isoInstant("l.recorded_at")},
    'voidedAt', ${isoInstant("l.voided_at")}, 'voidNote', l.void_note)`,
  "seals l where l.shipment_id = s.id",
  "l.id",
);

const documents = listOf(
  "json_build_object('kind', d.kind, 'fileKey', d.file_key)",
  "documents d where d.shipment_id = s.id",
  "d.kind",
);

const links = listOf(
  "json_build_object('id', k.id, 'recipientId', k.recipient_id, 'token', k.token)",
  "links k where k.shipment_id = s.id",
  "k.created_at",
);

const attempts = listOf(
  `json_build_object('kind', a.kind, 'success', a.success, 'at', ${isoInstant("a.at")},
    'by', (select name from users where id = a.agent_id))`,
  "handover_attempts a where a.shipment_id = s.id",
  "a.id",
);

const SHARED_COLUMNS = `
  s.owner_id as "ownerId", s.route_id as "routeId", (select name from routes where id = s.route_id) as "routeName",
  s.collection_address as "collectionAddress", s.total, s.currency, s.quote_id as "quoteId",
  s.seal_requested as "sealRequested", ${isoInstant("s.created_at")} as "createdAt",
  (select text from timeline_entries where shipment_id = s.id and status = 'rejected') as "rejectReason",
  case when p.locked_until > $2 then ${isoInstant("p.locked_until")} end as "handoverLockedUntil",
  c.vessel, c.expected_arrival as "expectedArrival", ${seals} as seals, ${documents} as documents,
  (select json_build_object('fileKey', y.file_key, 'contentType', f.content_type, 'status', y.status,
      'reason', y.reason, 'uploadedAt', ${isoInstant("y.uploaded_at")})
    from payment_proofs y join files f on f.key = y.file_key where y.shipment_id = s.id) as "paymentProof"`;

const FROM = `from ${ROW_TABLES} left join containers c on c.id = s.container_id where s.id = $1`;

/** Parameters: the shipment, now, the owner. The only query that reads codes out. */
export const OWNER_DETAIL = `
  select ${ROW_COLUMNS}, ${SHARED_COLUMNS}, s.collection_postcode as "collectionPostcode",
    s.collection_code as "collectionCode", s.qr_token as "qrToken", ${links} as links,
    ${recipients(", 'deliveryCode', r.delivery_code")} as recipients,
    ${timeline("", " and n.withdrawn_at is null")} as timeline
  ${FROM} and s.owner_id = $3`;

/** Parameters: the shipment, now. */
export const STAFF_DETAIL = `
  select ${STAFF_ROW_COLUMNS}, ${SHARED_COLUMNS}, ${recipients("")} as recipients,
    ${timeline(`, 'by', (select name from users where id = e.actor_id), 'withdrawnAt', ${isoInstant("n.withdrawn_at")}`, "")} as timeline,
    json_build_object(
      'customer', (select json_build_object('id', id, 'name', name, 'phone', nullif(phone, ''), 'email', nullif(email, ''))
        from users where id = s.owner_id),
      'containerId', s.container_id, 'ownWindow', ${range("p.own_window_from", "p.own_window_to")},
      'attempts', ${attempts}) as desk
  ${FROM}`;
