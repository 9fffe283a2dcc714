import type { Topic } from "@wiki/contract/live";

/** Says that something changed, without saying what. A null id stands for any record of the topic. */
export interface Hint {
  userId: string;
  topic: Topic;
  id: string | null;
}

export function encodeHint({ userId, topic, id }: Hint): string {
  return JSON.stringify([userId, topic, id]);
}

export function decodeHint(payload: string): Hint {
  const [userId, topic, id] = JSON.parse(payload);
  return { userId, topic, id };
}
