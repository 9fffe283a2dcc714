import type { ImportReport } from "@wiki/contract/transfer";
import { MARKDOWN } from "@wiki/contract/transfer";
import type { Person } from "../../core/actor.ts";
import type { Call } from "../../core/operation.ts";
import { type Importing, importPages } from "./import-pages.ts";
import { writerFor } from "./insert-rows.ts";
import { makeFolders } from "./make-folders.ts";
import { MANIFEST } from "./manifest.ts";
import { HIDDEN, planMarkdown } from "./plan-markdown.ts";
import { restoreExport } from "./restore/index.ts";
import { type Archive, openArchive, within } from "./zip.ts";

export async function importUpload(
  call: Call<Person>,
  { name, bytes }: { name: string; bytes: Uint8Array },
  progress: Importing["progress"],
): Promise<ImportReport> {
  const whole = MARKDOWN.test(name) ? singleFile(name, bytes) : await openArchive(bytes);
  // Unpacking an export and zipping its folder again puts everything one level down.
  const top = [...whole.files.keys()].find((path) => path.endsWith(`/${MANIFEST}`));
  const archive = top && !whole.files.has(MANIFEST) ? within(whole, top.slice(0, -MANIFEST.length)) : whole;
  const importing = { write: writerFor(call), archive, progress, used: new Set<string>() };
  const isOurs = archive.files.has(MANIFEST);
  const imported = await (isOurs ? restoreExport : importMarkdown)(importing);

  const unused = [...archive.files.keys()].filter((path) => !importing.used.has(path) && !HIDDEN.test(path));
  const reason = isOurs
    ? "It was added after the export. Import it by itself."
    : "It is not Markdown, and no page links to it.";
  return { imported, skipped: [...archive.skipped, ...unused.map((path) => ({ path, reason }))] };
}

async function importMarkdown(importing: Importing): Promise<number> {
  const { folders, pages } = planMarkdown(importing.archive);
  for (const path of importing.archive.files.keys()) {
    if (MARKDOWN.test(path) && HIDDEN.test(path))
      importing.archive.skipped.push({ path, reason: "It is in a hidden folder." });
  }
  const findFolder = await makeFolders(importing.write, [...folders, ...pages.map(({ folder }) => folder)]);
  return importPages(importing, pages, findFolder);
}

function singleFile(name: string, bytes: Uint8Array): Archive {
  const path = name.normalize("NFC").split(/[/\\]/).at(-1) ?? name;
  return {
    files: new Map([[path, { size: bytes.length, read: async () => bytes }]]),
    folders: [],
    skipped: [],
  };
}
