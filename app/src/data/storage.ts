// AsyncStorage on Android holds 2 MB a value and 6 MB in all, which a few long pages exceed.
import Storage from "expo-sqlite/kv-store";

let lastUpdate: Promise<unknown> = Promise.resolve();

export async function storedKeys(prefix: string): Promise<string[]> {
  return (await Storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function readStored<Value>(key: string): Promise<Value | undefined> {
  const json = await Storage.getItem(key);
  return json === null ? undefined : JSON.parse(json);
}

/** Reads and writes in one step. Giving undefined removes the key. */
export function updateStored<Value>(
  key: string,
  change: (value: Value | undefined) => Value | undefined,
): Promise<void> {
  async function update(): Promise<void> {
    const value = change(await readStored<Value>(key));
    await (value === undefined ? Storage.removeItem(key) : Storage.setItem(key, JSON.stringify(value)));
  }
  const done = lastUpdate.then(update, update);
  lastUpdate = done;
  return done;
}
