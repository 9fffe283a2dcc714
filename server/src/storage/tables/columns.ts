import type { ColumnType } from "kysely";
import type { Cipher } from "../sealing.ts";

/** A column that reads as plain `Value` and can be written only through `seal`. */
export type Sealed<Value> = ColumnType<Value, Cipher<Value>, Cipher<Value>>;

export type SealedOrNull<Value> = ColumnType<
  Value | null,
  Cipher<Value> | null | undefined,
  Cipher<Value> | null
>;

/** Timestamps are ISO 8601 strings in UTC, so they compare as text. */
export interface OwnedRow {
  ownerId: string;
  id: string;
  createdAt: string;
}
