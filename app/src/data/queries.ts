import {
  keepPreviousData,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import type { List } from "@wiki/contract/fields";
import type { Topic } from "@wiki/contract/live";
import type { InputOf, OutputOf, Route } from "@wiki/contract/route";
import { useMemo } from "react";
import { api } from "./api.ts";
import { refetch } from "./refetch.ts";
import type { ApiError, ReplyOf } from "./send.ts";

type QueryKey = readonly [path: string, input: { id?: string }, staleOn: readonly Topic[], shape?: "pages"];
type ItemOf<R extends Route> = OutputOf<R> extends List<infer Item> ? Item : never;

interface ReadOptions {
  enabled?: boolean;
  /** Keeps showing the last input's answer while the next one loads. */
  keepPrevious?: boolean;
}

export function queryKey<R extends Route>(route: R, input: InputOf<R>): QueryKey {
  return [route.path, input as object, route.staleOn ?? []];
}

/** Reads a route, and keeps the answer cached and live. */
export function useRead<R extends Route>(
  route: R,
  input: InputOf<R>,
  options: ReadOptions = {},
): UseQueryResult<ReplyOf<R>, ApiError> {
  return useQuery<ReplyOf<R>, ApiError>({
    queryKey: queryKey(route, input),
    queryFn: () => api(route, input),
    enabled: options.enabled,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
}

export interface PagedList<Item> {
  data: Item[] | undefined;
  error: ApiError | null;
  hasMore: boolean;
  loadMore(): void;
  refetch(): Promise<unknown>;
}

/** Reads a list page by page. */
export function useList<R extends Route>(
  route: R,
  input: InputOf<R>,
  options: ReadOptions = {},
): PagedList<ItemOf<R>> {
  const query = useInfiniteQuery({
    queryKey: [...queryKey(route, input), "pages"],
    queryFn: ({ pageParam }) =>
      api(route, { ...(input as object), cursor: pageParam } as InputOf<R>) as Promise<List<ItemOf<R>>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: options.enabled,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
  const data = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  return {
    data,
    error: query.error as ApiError | null,
    hasMore: query.hasNextPage,
    loadMore: () => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })),
    refetch: query.refetch,
  };
}

interface ActionOptions<R extends Route> {
  onSuccess?(reply: ReplyOf<R>, input: InputOf<R>): unknown;
  onError?(error: ApiError): unknown;
}

/** Calls a route that changes something, then refetches what is on screen. */
export function useAction<R extends Route>(
  route: R,
  options: ActionOptions<R> = {},
): UseMutationResult<ReplyOf<R>, ApiError, InputOf<R>> {
  const client = useQueryClient();
  return useMutation<ReplyOf<R>, ApiError, InputOf<R>>({
    mutationFn: (input) => api(route, input),
    onError: options.onError,
    async onSuccess(reply, input) {
      await options.onSuccess?.(reply, input);
      void client.invalidateQueries();
    },
  });
}

/** Refetches what a hint makes out of date. Its id narrows only a route's first topic. */
export function refetchFor(
  client: QueryClient,
  topic: Topic,
  ids: ReadonlySet<string | null>,
): Promise<void> {
  return refetch(client, (query) => {
    const [, input, staleOn] = query.queryKey as QueryKey;
    const aboutAnother =
      staleOn?.[0] === topic && input.id !== undefined && !ids.has(null) && !ids.has(input.id);
    return Boolean(staleOn?.includes(topic)) && !aboutAnother;
  });
}
