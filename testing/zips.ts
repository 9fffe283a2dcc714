import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from "@zip.js/zip.js";

export async function zipOf(files, options = {}) {
  const zip = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, ...options });
  for (const [path, content] of Object.entries(files))
    await zip.add(path, new Uint8ArrayReader(Buffer.from(content)));
  return zip.close();
}

export async function unzip(bytes) {
  const files = {};
  for (const entry of await new ZipReader(new Uint8ArrayReader(bytes), {
    useWebWorkers: false,
  }).getEntries()) {
    files[entry.filename] = entry.directory
      ? ""
      : Buffer.from(await entry.getData(new Uint8ArrayWriter())).toString();
  }
  return files;
}

/** Sends or fetches bytes as a signed-in person. */
export function transfer(server, person, path, body?) {
  return fetch(server.url + path, {
    method: body ? "POST" : "GET",
    body,
    headers: { authorization: `Bearer ${person.token}` },
  });
}

/** Every file of an export, with ids numbered as they appear and without what an import changes on purpose. */
export function comparable(files, ignoredFields = []) {
  const ignored = new Set(["enabled", "nextRunAt", "revokedAt", "sha256", ...ignoredFields]);
  const numbers = new Map();
  const numbered = (text) =>
    text.replace(/localhost:\d+/g, "server").replace(/[0-9a-f]{8}-[0-9a-f-]{27}/g, (id) => {
      if (!numbers.has(id)) numbers.set(id, `#${numbers.size}`);
      return numbers.get(id);
    });
  return Object.fromEntries(
    Object.keys(files)
      .sort()
      .filter((path) => !/\/(account|sessions|shares)\.json$/.test(path))
      .map((path) => {
        const text = numbered(files[path]);
        if (!path.endsWith(".json")) return [path, text];
        return [path, JSON.parse(text, (field, value) => (ignored.has(field) ? undefined : value))];
      }),
  );
}
