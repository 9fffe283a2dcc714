import type { Topic } from "@wiki/contract/live";
import type { Engine } from "../storage/engine.ts";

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

/** `onGap` is called when an erasure may have gone unheard. */
export function onErasure(
  engine: Engine,
  erased: (userId: string) => void,
  onGap: () => void,
): Promise<void> {
  return engine.listen((payload) => {
    const { userId } = decodeHint(payload);
    if (payload === erasureOf(userId)) erased(userId);
  }, onGap);
}
