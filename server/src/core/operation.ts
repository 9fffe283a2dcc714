import type { OutputOf, ParsedInputOf, Route } from "@wiki/contract/route";
import type { Actor, Agent, Person } from "./actor.ts";
import type { Services } from "./services.ts";
import { type Tx, transact } from "./transaction.ts";

/** Who may call an operation, and the actor that it then receives. */
export interface Audiences {
  anyone: Actor | null;
  /** Any signed-in person, guests included. */
  person: Person;
  owner: Person;
  /** Any agent, read-only ones included. */
  agent: Agent;
  writingAgent: Agent;
}
export type Audience = keyof Audiences;

/** Where a request came from. */
export interface Origin {
  address: string;
  userAgent: string;
}

export interface Call<Who extends Actor | null = Actor | null> {
  services: Services;
  actor: Who;
  origin: Origin;
}

export interface Operation<R extends Route = Route> {
  route: R;
  audience: Audience;
  execute(call: Call, input: ParsedInputOf<R>): Promise<OutputOf<R>>;
  /** Its work alone, for a caller that does several operations in one transaction. */
  within?(tx: Tx, input: ParsedInputOf<R>): Promise<OutputOf<R>>;
}

/** An operation that is one transaction. */
export function operation<R extends Route, A extends Exclude<Audience, "anyone">>(
  route: R,
  audience: A,
  run: (tx: Tx<Audiences[A]>, input: ParsedInputOf<R>) => Promise<OutputOf<R>>,
): Operation<R> {
  const mode = route.method === "GET" || route.tool?.effect === "reads" ? "reads" : "writes";
  const staged = stagedOperation(route, audience, ({ services, actor }, input) =>
    transact(services, actor, mode, (tx) => run(tx, input)),
  );
  return { ...staged, within: run };
}

/** An operation that opens its own transactions, because it waits on something between them. */
export function stagedOperation<R extends Route, A extends Audience>(
  route: R,
  audience: A,
  execute: (call: Call<Audiences[A]>, input: ParsedInputOf<R>) => Promise<OutputOf<R>>,
): Operation<R> {
  return { route, audience, execute };
}
