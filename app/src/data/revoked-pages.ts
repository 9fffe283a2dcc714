import { type InfiniteData, type QueryClient, QueryObserver } from "@tanstack/react-query";
import { type Document, getDocument } from "@wiki/contract/documents";
import type { OutputOf } from "@wiki/contract/route";
import { listSharedIds, listSharedWithMe } from "@wiki/contract/shares";
import { api } from "./api.ts";
import { queryKey } from "./queries.ts";
import { readStored, updateStored } from "./storage";

/** Notes the shared pages in an answer before it is stored, so that the device holds none unawares. */
export async function noteShared(storageKey: string, path: unknown, answer: unknown): Promise<void> {
  const ids = sharedIn(path, answer);
  if (ids.length > 0)
    await updateStored<string[]>(storageKey, (held = []) => [...new Set([...held, ...ids])]);
}

function sharedIn(path: unknown, answer: unknown): string[] {
  if (path === getDocument.path) return (answer as Document).shared ? [(answer as Document).id] : [];
  if (path !== listSharedWithMe.path) return [];
  const { pages } = answer as InfiniteData<OutputOf<typeof listSharedWithMe>>;
  return pages.flatMap(({ items }) => items.map(({ id }) => id));
}

/** Reports the noted pages that are no longer shared, also after time away. Returns a way to stop. */
export function watchForRevoked(
  client: QueryClient,
  storageKey: string,
  onRevoked: (ids: string[]) => Promise<void>,
): () => void {
  async function compare(): Promise<null> {
    const current = new Set((await api(listSharedIds, {})).ids);
    const revoked = ((await readStored<string[]>(storageKey)) ?? []).filter((id) => !current.has(id));
    if (revoked.length === 0) return null;
    await onRevoked(revoked);
    await updateStored<string[]>(storageKey, (held) => held?.filter((id) => !revoked.includes(id)));
    return null;
  }
  // A query with an observer is fetched again on each hint and reconnect.
  return new QueryObserver(client, { queryKey: queryKey(listSharedIds, {}), queryFn: compare }).subscribe(
    () => undefined,
  );
}
