import { randomBytes } from "node:crypto";
import { LRUCache } from "lru-cache";
import type pg from "pg";
import { NIL } from "uuid";
import { decrypt, deriveKey, encrypt, OwnerKey } from "./sealing.ts";
import { StartError } from "./start-error.ts";

/** The master key only wraps other keys, so rotating it rewrites no content. */
export interface Keyring {
  /** For what belongs to no account, such as addresses before sign-in. */
  server: OwnerKey;
  /** A secret that every server on this database shares, different for each purpose. */
  secret(purpose: string): Buffer;
  makeWrappedKey(ownerId: string): string;
  unwrap(ownerId: string, wrappedKey: string): OwnerKey;
}

export async function openKeyring(pool: pg.Pool, masterKey: Buffer): Promise<Keyring> {
  const makeWrappedKey = (ownerId: string): string => wrapKey(masterKey, ownerId, randomBytes(32));
  await pool.query("insert into server_key (wrapped_key) values ($1) on conflict do nothing", [
    makeWrappedKey(NIL),
  ]);
  const { rows } = await pool.query("select wrapped_key from server_key");
  const serverSecret = unwrapServerKey(masterKey, rows[0].wrapped_key);
  const unwrapped = new LRUCache<string, OwnerKey>({ max: 5000, ttl: 10 * 60_000 });

  return {
    server: new OwnerKey(NIL, serverSecret),
    secret: (purpose) => deriveKey(serverSecret, `secret:${purpose}`),
    makeWrappedKey,
    unwrap(ownerId, wrappedKey) {
      const known = unwrapped.get(wrappedKey);
      if (known) return known;
      const key = new OwnerKey(ownerId, unwrapKey(masterKey, ownerId, wrappedKey));
      unwrapped.set(wrappedKey, key);
      return key;
    },
  };
}

function unwrapServerKey(masterKey: Buffer, wrappedKey: string): Buffer {
  try {
    return unwrapKey(masterKey, NIL, wrappedKey);
  } catch (cause) {
    throw new StartError(
      "The master key does not open this data: set MASTER_KEY to the key that it was stored with.",
      { cause },
    );
  }
}

function wrapKey(masterKey: Buffer, ownerId: string, secret: Buffer): string {
  return Buffer.concat(encrypt(masterKey, secret, Buffer.from(ownerId))).toString("base64");
}

function unwrapKey(masterKey: Buffer, ownerId: string, wrappedKey: string): Buffer {
  return decrypt(masterKey, Buffer.from(wrappedKey, "base64"), Buffer.from(ownerId));
}
