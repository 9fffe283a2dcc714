import type pg from "pg";
import { HINT_CHANNEL } from "./engine.ts";
import { type Answer, exchange, type Statement } from "./exchange.ts";

export const BEGIN = { text: "begin" };
const COMMIT = { text: "commit" };

/**
 * One piece of work's use of a connection. An opening that begins a transaction is sent with the first
 * query, and any other with each.
 */
export class Line {
  readonly payloads = new Set<string>();
  readonly #client: pg.PoolClient;
  readonly #role: string;
  readonly #checkOpening: ((answers: Answer[]) => void) | undefined;
  #opening: Statement[];
  #begun = false;

  constructor(
    client: pg.PoolClient,
    role: string,
    opening: Statement[],
    check?: (answers: Answer[]) => void,
  ) {
    this.#client = client;
    this.#role = role;
    this.#opening = opening;
    this.#checkOpening = check;
  }

  readonly send = async (text: string, values: readonly unknown[]): Promise<Answer> => {
    const opening = this.#opening;
    const check = opening.length > 0 ? this.#checkOpening : undefined;
    const sent = exchange(this.#client, [...opening, { text, values, role: this.#role }]);
    if (opening[0] === BEGIN) {
      this.#begun = true;
      this.#opening = [];
    }
    const answers = await sent.catch((error) => {
      check?.(error.answers ?? []);
      throw error;
    });
    check?.(answers);
    return answers.at(-1) as Answer;
  };

  async commit(): Promise<void> {
    const closing: Statement[] = [...this.payloads].map((payload) => ({
      text: `select pg_notify('${HINT_CHANNEL}', $1)`,
      values: [payload],
    }));
    if (this.#begun) closing.push(COMMIT);
    if (closing.length === 0) return;
    const answers = await exchange(this.#client, closing);
    // Postgres answers a commit with a rollback when an earlier failure was swallowed.
    if (answers.at(-1)?.tag === "ROLLBACK") throw new Error("The transaction was rolled back.");
  }
}
