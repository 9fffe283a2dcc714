import { randomBytes } from "node:crypto";
import { LRUCache } from "lru-cache";
import type pg from "pg";
import { NIL } from "uuid";
import type { MasterKeys } from "./master-key.ts";
import { decrypt, deriveKey, encrypt, OwnerKey } from "./sealing.ts";
import { StartError } from "./start-error.ts";

type Queries = Pick<pg.ClientBase, "query">;

/** The master key only wraps other keys, so rotating it rewrites no content. */
export interface Keyring {
  master: MasterKeys;
  /** For what belongs to no account, such as addresses before sign-in. */
  server: OwnerKey;
  inboundSecret: string;
  /** A secret that every server on this database shares, different for each purpose. */
  secret(purpose: string): Buffer;
  makeWrappedKey(ownerId: string): string;
  unwrap(ownerId: string, wrappedKey: string): OwnerKey;
  forget(): void;
}

export async function openKeyring(pool: pg.Pool, master: MasterKeys): Promise<Keyring> {
  await pool.query("insert into server_key (wrapped_key) values ($1) on conflict do nothing", [
    wrapKey(master, NIL, randomBytes(32)),
  ]);
  const serverSecret = await requireServerSecret(pool, master);
  const server = new OwnerKey(NIL, serverSecret);
  const unwrapped = new LRUCache<string, OwnerKey>({ max: 5000, ttl: 10 * 60_000 });
  const keyring: Keyring = {
    master,
    server,
    inboundSecret: await keepInboundSecret(pool, master),
    secret: (purpose) => deriveKey(serverSecret, `secret:${purpose}`),
    makeWrappedKey: (ownerId) => wrapKey(keyring.master, ownerId, randomBytes(32)),
    forget: () => unwrapped.clear(),
    unwrap(ownerId, wrappedKey) {
      const known = unwrapped.get(wrappedKey);
      if (known) return known;
      const key = new OwnerKey(ownerId, unwrapKey(keyring.master, ownerId, wrappedKey).secret);
      unwrapped.set(wrappedKey, key);
      return key;
    },
  };
  return keyring;
}

/** Fails if none of the master keys is this data's. */
export async function requireServerSecret(client: Queries, master: MasterKeys): Promise<Buffer> {
  const { rows } = await client.query("select wrapped_key from server_key");
  return unwrapKey(master, NIL, rows[0].wrapped_key).secret;
}

/** Wraps under the current master key whatever an older one still wraps. Returns how many keys that was. */
export async function rewrapKeys(client: Queries, master: MasterKeys): Promise<number> {
  await keepInboundSecret(client, master);
  const { rows } = await client.query<{ id: string; wrapped_key: string }>(
    "select id, wrapped_key from users union all select $1, wrapped_key from server_key",
    [NIL],
  );
  const stale = rows
    .map(({ id, wrapped_key }) => ({ id, ...unwrapKey(master, id, wrapped_key) }))
    .filter(({ masterKey }) => masterKey !== master.current);
  await client.query(
    `with fresh as (select * from unnest($1::uuid[], $2::text[]) as fresh (id, wrapped_key)),
      server as (update server_key set wrapped_key = fresh.wrapped_key from fresh where fresh.id = $3)
    update users set wrapped_key = fresh.wrapped_key from fresh where users.id = fresh.id`,
    [stale.map(({ id }) => id), stale.map(({ id, secret }) => wrapKey(master, id, secret)), NIL],
  );
  return stale.length;
}

/** Derives it from the master key that wraps the data, the first time that it is asked for. */
async function keepInboundSecret(client: Queries, master: MasterKeys): Promise<string> {
  const { rows } = await client.query("select wrapped_key, inbound_secret from server_key");
  const { secret, masterKey } = unwrapKey(master, NIL, rows[0].wrapped_key);
  const server = new OwnerKey(NIL, secret);
  if (rows[0].inbound_secret) return server.open(rows[0].inbound_secret) as string;
  const derived = deriveKey(masterKey, "inbound-secret").toString("base64url");
  await client.query("update server_key set inbound_secret = $1", [server.seal(derived)]);
  return derived;
}

function wrapKey({ current }: MasterKeys, ownerId: string, secret: Buffer): string {
  return Buffer.concat(encrypt(current, secret, Buffer.from(ownerId))).toString("base64");
}

function unwrapKey(
  { current, older }: MasterKeys,
  ownerId: string,
  wrappedKey: string,
): { secret: Buffer; masterKey: Buffer } {
  for (const masterKey of [current, ...older]) {
    try {
      return {
        secret: decrypt(masterKey, Buffer.from(wrappedKey, "base64"), Buffer.from(ownerId)),
        masterKey,
      };
    } catch {
      // A wrapped key does not name its master key, so each is tried in turn.
    }
  }
  throw new StartError(
    "The master key does not open this data: set MASTER_KEY to the key that it was stored with.",
  );
}
