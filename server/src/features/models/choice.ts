import { type ModelSetup, type OwnModel, providers } from "@wiki/contract/models";
import type { Services } from "../../core/services.ts";
import type { Tx } from "../../core/transaction.ts";
import type { ModelAccess } from "../../outside/model-providers.ts";

export interface ModelChoice {
  /** The owner's model, or else the operator's. */
  access: ModelAccess | null;
  /** Switched on, and offered by this provider. */
  webSearch: boolean;
}

export function ownAccess({ settings }: Services, own: OwnModel): ModelAccess {
  return { ...own, chosenBy: "owner", baseUrl: settings.models.baseUrls[own.provider] };
}

export async function modelChoice(tx: Tx): Promise<ModelChoice> {
  const saved = await tx.db
    .selectFrom("modelChoices")
    .select(["own", "webSearch"])
    .where("ownerId", "=", tx.userId)
    .executeTakeFirst();
  const { operators } = tx.services.settings.models;
  const fallback: ModelAccess | null = operators ? { ...operators, chosenBy: "operator" } : null;
  const access = saved?.own ? ownAccess(tx.services, saved.own) : fallback;
  return { access, webSearch: Boolean(saved?.webSearch && access && providers[access.provider].searchesWeb) };
}

export async function modelSetup(tx: Tx): Promise<ModelSetup> {
  const { access, webSearch } = await modelChoice(tx);
  const inUse = access && {
    chosenBy: access.chosenBy,
    provider: access.provider,
    model: access.model,
    host: new URL(access.baseUrl).host,
  };
  return { inUse, webSearch, caps: tx.services.settings.models.caps };
}

export async function saveChoice(
  tx: Tx,
  { own, webSearch }: { own?: OwnModel | null; webSearch?: boolean },
): Promise<ModelSetup> {
  const change = { own: own && tx.seal(own), webSearch };
  await tx.db
    .insertInto("modelChoices")
    .values({ ...change, ownerId: tx.userId, webSearch: webSearch ?? false })
    .onConflict((conflict) => conflict.column("ownerId").doUpdateSet(change))
    .execute();
  tx.hint("account");
  return modelSetup(tx);
}
