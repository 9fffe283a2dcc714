import type { QueryClient } from "@tanstack/react-query";
import { getMe } from "@wiki/contract/account";
import { LIVE_PATH, type LiveMessage, type Topic } from "@wiki/contract/live";
import { AppState } from "react-native";
import { api } from "./api.ts";
import { serverUrl } from "./device";
import { useNetwork } from "./network.ts";
import { refetchFor } from "./queries.ts";
import { refetch } from "./refetch.ts";
import { getAccessToken } from "./session.ts";

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 4000;
const GATHER_MS = 150;

/** Keeps a socket open and refetches what its hints name. Returns a way to stop. */
export function followLiveUpdates(client: QueryClient): () => void {
  let socket: WebSocket | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;
  let stopped = false;
  let connects = 0;
  const onHint = gatherHints(client);

  async function connect(): Promise<void> {
    const started = ++connects;
    // Also the probe that ends being offline, and that finds out about a revoked session.
    await api(getMe, {});
    const accessToken = await getAccessToken();
    if (stopped || started !== connects) return;
    disconnect();
    const opened = new WebSocket(serverUrl().replace(/^http/, "ws") + LIVE_PATH);
    socket = opened;
    opened.onopen = () => opened.send(JSON.stringify({ accessToken }));
    opened.onclose = reconnect;
    opened.onmessage = ({ data }) => {
      const message: LiveMessage = JSON.parse(data);
      if (message.type === "hint") return onHint(message.topic, message.id);
      retryMs = FIRST_RETRY_MS;
      void refetch(client);
    };
  }

  function disconnect(): void {
    clearTimeout(retry);
    if (socket) socket.onclose = null;
    socket?.close();
    socket = undefined;
  }

  function reconnect(): void {
    disconnect();
    if (stopped) return;
    retry = setTimeout(() => connect().catch(reconnect), retryMs * (0.75 + Math.random() / 2));
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
  }

  // A socket can look open long after the network has gone.
  const unsubscribe = useNetwork.subscribe(({ online }) => !online && socket && reconnect());
  // A phone cuts the sockets of an app in the background without telling it.
  const foreground = AppState.addEventListener("change", (state) => {
    if (state === "active") connect().catch(reconnect);
  });
  connect().catch(reconnect);
  return () => {
    stopped = true;
    foreground.remove();
    unsubscribe();
    disconnect();
  };
}

/** Acts on the first hint at once, and on a burst's further hints together. */
function gatherHints(client: QueryClient): (topic: Topic, id: string | null) => void {
  const waiting = new Map<Topic, Set<string | null>>();
  let busy = false;
  async function drain(): Promise<void> {
    busy = true;
    while (waiting.size > 0) {
      const refetches = [...waiting].map(([topic, ids]) => refetchFor(client, topic, ids));
      waiting.clear();
      await Promise.all([...refetches, new Promise((resolve) => setTimeout(resolve, GATHER_MS))]);
    }
    busy = false;
  }
  return (topic, id) => {
    waiting.set(topic, (waiting.get(topic) ?? new Set<string | null>()).add(id));
    if (!busy) void drain();
  };
}
