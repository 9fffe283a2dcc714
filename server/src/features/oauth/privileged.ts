import { randomUUID } from "node:crypto";
import { Id } from "@wiki/contract/fields";
import { DAY, HOUR, shifted } from "../../core/clock.ts";
import type { Services } from "../../core/services.ts";
import type { AuthorizationRequest, ClientMetadata } from "../../storage/tables/oauth.ts";

const UNUSED_CLIENT_LIFETIME = 7 * DAY;
const USED_CLIENT_LIFETIME = 365 * DAY;
/** Long enough to sign in by mail on the way. */
const REQUEST_LIFETIME = HOUR;

interface Client {
  id: string;
  metadata: ClientMetadata;
  secretHash: string | null;
}

export async function saveClient({ database, clock }: Services, client: Client): Promise<void> {
  const metadata = database.keyring.server.seal(client.metadata);
  const expiresAt = shifted(clock.now(), UNUSED_CLIENT_LIFETIME);
  await database.privilegedQuery((db) =>
    db
      .insertInto("oauthClients")
      .values({ ...client, metadata, expiresAt })
      .execute(),
  );
}

export async function findClient({ database }: Services, id: string): Promise<Client | undefined> {
  if (!Id.safeParse(id).success) return undefined;
  return database.privilegedQuery((db) =>
    db
      .selectFrom("oauthClients")
      .select(["id", "metadata", "secretHash"])
      .where("id", "=", id)
      .executeTakeFirst(),
  );
}

export async function keepClient({ database, clock }: Services, id: string): Promise<void> {
  if (URL.canParse(id)) return;
  const expiresAt = shifted(clock.now(), USED_CLIENT_LIFETIME);
  await database.privilegedQuery((db) =>
    db.updateTable("oauthClients").set({ expiresAt }).where("id", "=", id).execute(),
  );
}

export async function saveRequest(
  { database, clock }: Services,
  request: AuthorizationRequest,
): Promise<string> {
  const row = {
    id: randomUUID(),
    request: database.keyring.server.seal(request),
    expiresAt: shifted(clock.now(), REQUEST_LIFETIME),
  };
  await database.privilegedQuery((db) => db.insertInto("oauthRequests").values(row).execute());
  return row.id;
}

export async function findRequest(
  { database, clock }: Services,
  id: string,
): Promise<AuthorizationRequest | undefined> {
  const row = await database.privilegedQuery((db) =>
    db
      .selectFrom("oauthRequests")
      .select("request")
      .where("id", "=", id)
      .where("expiresAt", ">", clock.now())
      .executeTakeFirst(),
  );
  return row?.request;
}

/** A request is answered once: of several callers, one gets it. */
export async function takeRequest(
  { database, clock }: Services,
  id: string,
): Promise<AuthorizationRequest | undefined> {
  const row = await database.privilegedQuery((db) =>
    db
      .deleteFrom("oauthRequests")
      .where("id", "=", id)
      .where("expiresAt", ">", clock.now())
      .returning("request")
      .executeTakeFirst(),
  );
  return row?.request;
}

export async function ownerOfCode({ database }: Services, codeHash: string): Promise<string | undefined> {
  const row = await database.privilegedQuery((db) =>
    db.selectFrom("oauthCodes").select("ownerId").where("codeHash", "=", codeHash).executeTakeFirst(),
  );
  return row?.ownerId;
}

export async function ownerOfToken({ database }: Services, tokenHash: string): Promise<string | undefined> {
  const row = await database.privilegedQuery((db) =>
    db.selectFrom("oauthTokens").select("ownerId").where("tokenHash", "=", tokenHash).executeTakeFirst(),
  );
  return row?.ownerId;
}

export async function pruneOAuth({ database, clock }: Services): Promise<void> {
  for (const table of ["oauthClients", "oauthRequests", "oauthCodes", "oauthTokens"] as const)
    await database.privilegedQuery((db) =>
      db.deleteFrom(table).where("expiresAt", "<", clock.now()).execute(),
    );
}
