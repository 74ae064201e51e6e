export type Fate =
  /** The person's rows are deleted. */
  | "deleted"
  /** Emptied, or overwritten, in the person's rows. */
  | "blanked"
  /** Blanked in the person's rows; in text that others share, their names, phones and email are struck out. */
  | "redacted"
  /** Says nothing about a person. */
  | "kept";

/** What erasure does to every column that can hold text or bytes. A test holds this to the real schema. */
export const COLUMN_FATES: Record<string, Partial<Record<Fate, string[]>>> = {
  chat_messages: { deleted: ["text", "cited"] },
  containers: { kept: ["number", "vessel"] },
  files: { deleted: ["content_type", "bytes"] },
  links: { deleted: ["token"] },
  notices: { redacted: ["text"] },
  office_settings: { kept: ["settings"] },
  password_resets: { deleted: ["code_hash"] },
  payment_proofs: { deleted: ["reason"] },
  quotes: { blanked: ["description", "postcode", "destination_city", "decline_reason"] },
  recipients: { deleted: ["name", "phone", "city", "address_line", "depot_name"] },
  routes: { kept: ["name", "region", "postcode_prefixes", "towns", "collection_dates", "map_area"] },
  seals: { kept: ["code", "bare_code"], blanked: ["void_note"] },
  // Hashes of random tokens. The rows stay, ended, so that the access tokens are refused.
  sessions: { kept: ["token_hash", "previous_token_hash"] },
  shipment_items: { blanked: ["description"] },
  shipment_recipients: { blanked: ["name", "phone", "city", "address_line", "depot_name", "delivery_code"] },
  shipments: {
    kept: ["number", "goods"],
    blanked: [
      "collection_address",
      "collection_postcode",
      "collection_code",
      "qr_token",
      "destinations",
      "search_text",
    ],
  },
  signing_keys: { kept: ["name", "secret"] },
  stored_answers: { deleted: ["key_hash", "request_hash", "body"] },
  // A hash that mixes in a network address cannot be found again; it lapses with its window.
  throttles: { deleted: ["key_hash"] },
  timeline_entries: { redacted: ["text"] },
  users: { blanked: ["name", "phone", "email", "password_hash", "postcode", "city"] },
};
