import type pg from "pg";

export const HINT_CHANNEL = "wiki_hints";
/** How Postgres and Node word a write that found no room. */
export const NO_ROOM = /No space left on device|quota exceeded|File too large/i;

/** What differs between embedded Postgres and a PostgreSQL server. */
export interface Engine {
  kind: "embedded" | "postgres";
  pool: pg.Pool;
  /** `onGap` is called after any stretch in which notifications may have been missed. */
  listen(onPayload: (payload: string) => void, onGap: () => void): Promise<void>;
  /** Only the embedded engine has it: there, the listener is called before the change is acknowledged. */
  onCredentialChange?(listener: () => void): void;
  close(): Promise<void>;
}
