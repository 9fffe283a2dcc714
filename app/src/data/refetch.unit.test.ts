import { QueryClient, QueryObserver } from "@tanstack/react-query";
import { expect, test } from "vitest";
import { refetch } from "./refetch.ts";

test("a change that is told during a query's first request is not lost", async () => {
  const client = new QueryClient();
  let stored = "before";
  const observer = new QueryObserver(client, { queryKey: ["page"], queryFn: async () => stored });
  const unsubscribe = observer.subscribe(() => undefined);
  stored = "after";
  await refetch(client);
  expect(observer.getCurrentResult().data).toBe("after");
  unsubscribe();
});
