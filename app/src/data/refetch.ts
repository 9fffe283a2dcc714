import type { Query, QueryClient } from "@tanstack/react-query";

/** Fetches again. A query's first request is joined and not restarted, and may predate the change, so it is repeated. */
export async function refetch(
  client: QueryClient,
  predicate: (query: Query) => boolean = () => true,
): Promise<void> {
  const first = client
    .getQueryCache()
    .findAll({ fetchStatus: "fetching", predicate })
    .filter(({ state }) => state.data === undefined);
  await client.invalidateQueries({ predicate });
  if (first.length > 0) await client.invalidateQueries({ predicate: (query) => first.includes(query) });
}
