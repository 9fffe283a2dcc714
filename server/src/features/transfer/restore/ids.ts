import { sql } from "kysely";
import type { Tx } from "../../../core/transaction.ts";

const TABLES = [
  "folders",
  "documents",
  "set_aside_drafts",
  "comments",
  "brief_versions",
  "suggestions",
  "memories",
  "connections",
  "tasks",
  "runs",
  "inbound_emails",
  "outbound_requests",
  "notifications",
] as const;
type Table = (typeof TABLES)[number];

/** The digits of an id that order it: its time and its counter. */
const KEPT_CHARACTERS = 26;

/**
 * The ids that an export's records have in this account. They are the same on every import, which is what rules out
 * duplicates, and end in a keyed hash, so that an export cannot choose them.
 */
export class Ids {
  readonly #key: Pick<Tx, "hash">;
  readonly #stored = new Map<Table, Set<string>>();
  readonly #settled = new Map<string, string>();

  constructor(key: Pick<Tx, "hash">) {
    this.#key = key;
  }

  /** Learns which records the account holds now. */
  async load(tx: Tx, tables: readonly Table[] = TABLES): Promise<void> {
    for (const table of tables) {
      const { rows } = await sql<{ id: string }>`select id from ${sql.table(table)}
        where owner_id = ${tx.userId}`.execute(tx.db);
      this.#stored.set(table, new Set(rows.map(({ id }) => id)));
      // The account may be importing an export of its own.
      for (const { id } of rows) if (!this.#settled.has(id)) this.#settled.set(id, id);
    }
  }

  of(exported: string): string {
    const settled = this.#settled.get(exported);
    if (settled) return settled;
    const ending = Buffer.from(this.#key.hash("imported", exported), "base64url").toString("hex", 0, 5);
    return exported.slice(0, KEPT_CHARACTERS) + ending;
  }

  orNull(exported: string | null): string | null {
    return exported && this.of(exported);
  }

  /** For a foreign key: null unless the account holds that record. */
  stored(table: Table, exported: string | null): string | null {
    const id = this.orNull(exported);
    return id && this.#stored.get(table)?.has(id) ? id : null;
  }

  /** Lets a record of the account stand for an exported one that says the same. */
  equate(exported: string, id: string): void {
    this.#settled.set(exported, id);
  }
}
