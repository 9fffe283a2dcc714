import type { InputOf, OutputOf, Route } from "@wiki/contract/route";
import type { Agent } from "../../core/actor.ts";
import { parseInput } from "../../core/errors.ts";
import type { Operation } from "../../core/operation.ts";
import { perform } from "../../core/perform.ts";
import type { Services } from "../../core/services.ts";
import type { Tx } from "../../core/transaction.ts";

/** The very operations that connected agents call, for the built-in runner. */
export class AgentTools {
  readonly #operations: readonly Operation[];

  constructor(operations: readonly Operation[]) {
    this.#operations = operations;
  }

  call<R extends Route>(services: Services, actor: Agent, route: R, input: InputOf<R>): Promise<OutputOf<R>> {
    return perform(this.#find(route), { services, actor, origin: { address: "", userAgent: "" } }, input);
  }

  /** As one step of a larger transaction. */
  async within<R extends Route>(tx: Tx<Agent>, route: R, input: InputOf<R>): Promise<OutputOf<R>> {
    const { within } = this.#find(route);
    if (!within) throw new Error(`${route.path} opens its own transactions.`);
    return within(tx, parseInput(route.input, input) as Parameters<typeof within>[1]);
  }

  #find<R extends Route>(route: R): Operation<R> {
    return this.#operations.find((operation) => operation.route === route) as Operation<R>;
  }
}
