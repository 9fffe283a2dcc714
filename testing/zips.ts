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
