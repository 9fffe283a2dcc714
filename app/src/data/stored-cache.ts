import type { InfiniteData, Query, QueryClient } from "@tanstack/react-query";
import { getDocument } from "@wiki/contract/documents";
import { MB } from "@wiki/contract/limits";
import { listSharedWithMe } from "@wiki/contract/shares";
import { noteShared, watchForRevoked } from "./revoked-pages.ts";
import { ApiError } from "./send.ts";
import { readStored, storedKeys, updateStored } from "./storage";

const MOST_ANSWERS = 1000;
const MOST_CHARACTERS = 30 * MB;
const MOST_PAGES_OF_A_LIST = 4;
/** Answers that hold secrets, and those that follow every keystroke. */
const NEVER_STORED =
  /^\/api\/(mailbox|oauth|model|search|links\/complete|schedule-preview|shared-with-me\/ids)/;
/** Long ago, so that whatever was restored is fetched again. */
const RESTORED_AT = 1;

/** The stored answers, oldest first. */
type Index = [hash: string, characters: number][];

const cachePrefix = (userId: string): string => `${userId}/cache/`;

/** Keeps answers on the device, and brings each back when a screen first asks. Returns a way to stop. */
export function storeCache(client: QueryClient, userId: string): () => void {
  const prefix = cachePrefix(userId);
  let stopped = false;

  async function changeIndex(change: (index: Index) => Index): Promise<void> {
    let dropped: Index = [];
    await updateStored<Index>(`${prefix}index`, (index = []) => {
      if (stopped) return undefined;
      const next = change(index);
      const kept = new Set(next.map(([hash]) => hash));
      dropped = index.filter(([hash]) => !kept.has(hash));
      return next;
    });
    await removeAll(dropped.map(([hash]) => prefix + hash));
  }

  async function restore(query: Query): Promise<void> {
    const json = await readStored<string>(prefix + query.queryHash);
    if (json === undefined || query.state.data !== undefined || isGone(query.state.error)) return;
    client.setQueryData(query.queryKey, JSON.parse(json), { updatedAt: RESTORED_AT });
  }

  async function store({ queryHash, queryKey, state: { data, dataUpdatedAt } }: Query): Promise<void> {
    if (dataUpdatedAt === RESTORED_AT || data instanceof ArrayBuffer) return;
    const json = JSON.stringify(
      queryKey.at(-1) === "pages" ? firstPages(data as InfiniteData<unknown>) : data,
    );
    if (!stopped) await noteShared(`${prefix}shared`, queryKey[0], data);
    await Promise.all([
      changeIndex((index) =>
        newest([...index.filter(([hash]) => hash !== queryHash), [queryHash, json.length]]),
      ),
      updateStored(prefix + queryHash, () => (stopped ? undefined : json)),
    ]);
  }

  /** A page that is gone takes its comments and history with it. */
  async function forget(query: Query): Promise<void> {
    const [path, input] = query.queryKey as [string, { id: string }];
    const mark = path === getDocument.path ? input.id : query.queryHash;
    for (const other of client
      .getQueryCache()
      .findAll({ predicate: (any) => any.queryHash.includes(mark) })) {
      if (other === query || !other.isActive())
        other.setState({ data: undefined, dataUpdatedAt: 0, status: "error", error: query.state.error });
    }
    await changeIndex((index) => index.filter(([hash]) => !hash.includes(mark)));
  }

  /** Pages that are not open are not fetched again, so nothing else would tell that their share has ended. */
  async function forgetRevoked(ids: string[]): Promise<void> {
    const isAboutThem = (hash: string): boolean =>
      hash.includes(`"${listSharedWithMe.path}"`) || ids.some((id) => hash.includes(id));
    client.removeQueries({ type: "inactive", predicate: ({ queryHash }) => isAboutThem(queryHash) });
    await changeIndex((index) => index.filter(([hash]) => !isAboutThem(hash)));
    await client.invalidateQueries({ predicate: ({ queryHash }) => isAboutThem(queryHash) });
  }

  const stopWatching = watchForRevoked(client, `${prefix}shared`, forgetRevoked);
  const unsubscribe = client.getQueryCache().subscribe((event) => {
    const { query } = event;
    const action = event.type === "updated" ? event.action.type : event.type;
    const storable = String(query.queryKey[0]).startsWith("/api/") && !NEVER_STORED.test(query.queryKey[0]);
    const work = {
      added: storable && restore,
      success: storable && store,
      error: isGone(query.state.error) && forget,
    };
    const chosen = work[action as keyof typeof work];
    // The app works without its cache, as on a full disk.
    if (chosen) chosen(query).catch((error) => console.warn("The offline copy was not updated.", error));
  });
  return () => {
    stopped = true;
    stopWatching();
    unsubscribe();
  };
}

export async function clearStoredCache(userId: string): Promise<void> {
  await removeAll(await storedKeys(cachePrefix(userId)));
}

export async function removeAll(keys: string[]): Promise<void> {
  await Promise.all(keys.map((key) => updateStored(key, () => undefined)));
}

function isGone(error: unknown): boolean {
  return error instanceof ApiError && (error.code === "not_found" || error.code === "forbidden");
}

function firstPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return {
    pages: pages.slice(0, MOST_PAGES_OF_A_LIST),
    pageParams: pageParams.slice(0, MOST_PAGES_OF_A_LIST),
  };
}

function newest(index: Index): Index {
  const kept = index.slice(-MOST_ANSWERS);
  let characters = kept.reduce((sum, [, size]) => sum + size, 0);
  while (characters > MOST_CHARACTERS) characters -= kept.shift()?.[1] ?? characters;
  return kept;
}
