import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useLayoutEffect, useState } from "react";
import { type SaveQueue, SaveQueueContext, startSaveQueue } from "./drafts/queue.ts";
import { followLiveUpdates } from "./live.ts";
import { useSession } from "./session.ts";
import { clearStoredCache, storeCache } from "./stored-cache.ts";

/** One cache and one save queue for one account. Give it the account's id as its key. */
export function DataProvider({
  userId,
  onMessage,
  children,
}: {
  userId: string | undefined;
  /** Shows what the save queue has to tell. */
  onMessage(message: string): void;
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
  const [queue, setQueue] = useState<SaveQueue>();
  useLayoutEffect(() => {
    if (!userId) return;
    const started = startSaveQueue(userId, onMessage);
    const stops = [started.stop, storeCache(client, userId), followLiveUpdates(client)];
    setQueue(started);
    return () => {
      for (const stop of stops) stop();
      if (useSession.getState().user?.id !== userId) void clearStoredCache(userId);
    };
  }, [client, userId, onMessage]);
  if (userId && !queue) return null;
  return (
    <QueryClientProvider client={client}>
      <SaveQueueContext value={queue}>{children}</SaveQueueContext>
    </QueryClientProvider>
  );
}
