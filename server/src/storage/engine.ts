import type pg from "pg";

export const HINT_CHANNEL = "wiki_hints";

/** What differs between embedded Postgres and a PostgreSQL server. */
export interface Engine {
  kind: "embedded" | "postgres";
  pool: pg.Pool;
  /** `onGap` is called after any stretch in which notifications may have been missed. */
  listen(onPayload: (payload: string) => void, onGap: () => void): Promise<void>;
  close(): Promise<void>;
}
