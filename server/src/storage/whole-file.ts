import { closeSync, fsyncSync, openSync } from "node:fs";
import { rename, rm, writeFile } from "node:fs/promises";
import { dirname } from "node:path";

/** Writes a file that only its user can read. After a crash it is there whole, or not at all. */
export async function writeWhole(
  path: string,
  content: Iterable<string> | AsyncIterable<Uint8Array>,
): Promise<void> {
  const draft = `${path}.partial`;
  try {
    await writeFile(draft, content, { mode: 0o600, flush: true });
    await rename(draft, path);
    syncDirectory(dirname(path));
  } finally {
    await rm(draft, { force: true });
  }
}

export function syncDirectory(path: string): void {
  // Windows cannot open a directory, and journals its entries by itself.
  if (process.platform === "win32") return;
  const descriptor = openSync(path, "r");
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}
