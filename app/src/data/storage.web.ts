import { createStore, get, keys, promisifyRequest } from "idb-keyval";

const store = createStore("workspace-wiki", "device");

export async function storedKeys(prefix: string): Promise<string[]> {
  return (await keys<string>(store)).filter((key) => key.startsWith(prefix));
}

export function readStored<Value>(key: string): Promise<Value | undefined> {
  return get(key, store);
}

/** Reads and writes in one transaction, so tabs cannot overwrite one another. */
export function updateStored<Value>(
  key: string,
  change: (value: Value | undefined) => Value | undefined,
): Promise<void> {
  return store("readwrite", (values) => {
    const reading = values.get(key);
    reading.onsuccess = () => {
      const value = change(reading.result);
      if (value === undefined) values.delete(key);
      else values.put(value, key);
    };
    return promisifyRequest<undefined>(values.transaction);
  });
}
