const channel = new BroadcastChannel("stored-key-changed");

export function tellOtherTabs(key: string): void {
  channel.postMessage(key);
}

export function listenToOtherTabs(onChange: (key: string) => void): () => void {
  const listener = ({ data }: MessageEvent<string>): void => onChange(data);
  channel.addEventListener("message", listener);
  return () => channel.removeEventListener("message", listener);
}

/** AsyncStorage is localStorage here, whose changes reach a tab later than a message about them would. */
export function listenToAsyncStorage(onChange: (key: string | null) => void): () => void {
  const listener = ({ key }: StorageEvent): void => onChange(key);
  window.addEventListener("storage", listener);
  return () => window.removeEventListener("storage", listener);
}

/** Plain http has no locks. Two tabs may then send one attempt, which the server answers alike. */
export async function inOneTab(name: string, work: () => Promise<void>): Promise<void> {
  await (navigator.locks ? navigator.locks.request(name, work) : work());
}

export function askBeforeClosing(hasUnstoredText: () => boolean): () => void {
  const listener = (event: Event): void => {
    if (hasUnstoredText()) event.preventDefault();
  };
  window.addEventListener("beforeunload", listener);
  return () => window.removeEventListener("beforeunload", listener);
}
