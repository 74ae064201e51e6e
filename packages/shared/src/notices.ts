export const NOTICE_KINDS = ["info", "delay", "customs", "failed_attempt"] as const;

/** What a timeline entry is about: a notice that staff wrote, or a change that they made. */
export const TOPICS = [...NOTICE_KINDS, "dispatch", "collection_date", "recipient", "container"] as const;
export type Topic = (typeof TOPICS)[number];

export const TOPIC_NAMES: Record<Topic, string> = {
  info: "Information",
  delay: "Delay",
  customs: "Customs",
  failed_attempt: "Failed attempt",
  dispatch: "Out for delivery",
  collection_date: "Collection date changed",
  recipient: "Recipient corrected",
  container: "Container",
};
