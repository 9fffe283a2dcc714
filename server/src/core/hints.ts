import type { Topic } from "@wiki/contract/live";

/** Says that something changed, without saying what. A null id stands for any record of the topic. */
export interface Hint {
  userId: string;
  topic: Topic;
  id: string | null;
}

/** An account hint names a record only when the account itself is erased. */
export function erasureOf(userId: string): string {
  return encodeHint({ userId, topic: "account", id: userId });
}

export function encodeHint({ userId, topic, id }: Hint): string {
  return JSON.stringify([userId, topic, id]);
}

export function decodeHint(payload: string): Hint {
  const [userId, topic, id] = JSON.parse(payload);
  return { userId, topic, id };
}
