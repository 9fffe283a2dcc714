import { type QueryClient, QueryObserver } from "@tanstack/react-query";
import { listSharedIds } from "@wiki/contract/shares";
import { api } from "./api.ts";
import { queryKey } from "./queries.ts";
import { readStored, updateStored } from "./storage";

/** Reports the pages that are no longer shared with this account, also after time away. Returns a way to stop. */
export function watchForRevoked(
  client: QueryClient,
  storageKey: string,
  onRevoked: (ids: string[]) => Promise<void>,
): () => void {
  let stopped = false;
  async function compare(): Promise<null> {
    const { ids } = await api(listSharedIds, {});
    const current = new Set(ids);
    const revoked = ((await readStored<string[]>(storageKey)) ?? []).filter((id) => !current.has(id));
    if (revoked.length > 0) await onRevoked(revoked);
    await updateStored(storageKey, () => (stopped || ids.length === 0 ? undefined : ids));
    return null;
  }
  // A query with an observer is fetched again on each hint and reconnect.
  const observer = new QueryObserver(client, { queryKey: queryKey(listSharedIds, {}), queryFn: compare });
  const unsubscribe = observer.subscribe(() => undefined);
  return () => {
    stopped = true;
    unsubscribe();
  };
}
