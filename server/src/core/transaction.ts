import type { Topic } from "@wiki/contract/live";
import type { Session } from "../storage/database.ts";
import type { Db } from "../storage/query-builder.ts";
import type { Cipher, Sealable } from "../storage/sealing.ts";
import type { Actor } from "./actor.ts";
import { encodeHint } from "./hints.ts";
import type { Services } from "./services.ts";
import { inTurn } from "./turns.ts";

/** One transaction under row security, as one actor. */
export interface Tx<Who extends Actor = Actor> {
  actor: Who;
  /** The actor's account. */
  userId: string;
  now: string;
  db: Db;
  services: Services;
  seal<Value extends Sealable>(value: Value): Cipher<Value>;
  /** A keyed hash, for finding a sealed value again. */
  hash(purpose: string, value: string): string;
  /** The key of an owner who shares a page with the actor. */
  keyOf: Session["keyOf"];
  /** Tells a user's devices, once committed, that something changed. */
  hint(topic: Topic, id?: string | null, userId?: string): void;
  /** Runs once committed, with the connection given back. A failure is logged, not reported. */
  afterCommit(effect: () => void | Promise<void>): void;
}

/** A transaction that writes waits for the same owner's other writes, so it sees all of them. */
export async function transact<Who extends Actor, Result>(
  services: Services,
  actor: Who,
  mode: "reads" | "writes",
  work: (tx: Tx<Who>) => Promise<Result>,
): Promise<Result> {
  const { userId } = actor;
  const role = actor.kind === "person" ? "wiki_person" : "wiki_agent";
  const effects: Parameters<Tx["afterCommit"]>[0][] = [];
  const result = await inTurn(services, actor, () =>
    services.database.asUser({ userId, role, writes: mode === "writes" }, (session, key) =>
      work({
        actor,
        userId,
        now: services.clock.now(),
        db: session.db,
        services,
        seal: (value) => key.seal(value),
        hash: (purpose, value) => key.hash(purpose, value),
        keyOf: session.keyOf,
        hint: (topic, id = null, to = userId) => session.notify(encodeHint({ userId: to, topic, id })),
        afterCommit: (effect) => void effects.push(effect),
      }),
    ),
  );
  for (const effect of effects) {
    try {
      await effect();
    } catch (error) {
      services.log.failure("after_commit_failed", error);
    }
  }
  return result;
}
