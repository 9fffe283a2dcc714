// A phone runs one copy of the app, so there is nobody to tell or to wait for.

export function tellOtherTabs(_key: string): void {
  return;
}

export function listenToOtherTabs(_onChange: (key: string) => void): () => void {
  return () => undefined;
}

export function listenToAsyncStorage(_onChange: (key: string | null) => void): () => void {
  return () => undefined;
}

export function inOneTab(_name: string, work: () => Promise<void>): Promise<void> {
  return work();
}

export function askBeforeClosing(_hasUnstoredText: () => boolean): () => void {
  return () => undefined;
}
