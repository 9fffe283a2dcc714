import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { followLiveUpdates } from "./live.ts";

/** One cache for one account. Give it the account's id as its key. */
export function DataProvider({
  userId,
  children,
}: {
  userId: string | undefined;
  children: ReactNode;
}): ReactNode {
  const [client] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { networkMode: "always", retry: false, staleTime: 30_000 },
          mutations: { networkMode: "always" },
        },
      }),
  );
  useEffect(() => (userId ? followLiveUpdates(client) : undefined), [client, userId]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
