import { hash } from "node:crypto";
import { posix } from "node:path";
import { setImmediate as letOthersIn } from "node:timers/promises";
import { comparable } from "@wiki/contract/fields";
import { MARKDOWN } from "@wiki/contract/transfer";
import type { Person } from "../../core/actor.ts";
import type { Call } from "../../core/operation.ts";
import { transact } from "../../core/transaction.ts";
import { FolderTree } from "../folders/tree.ts";
import { formerTitles } from "../links/former-titles.ts";
import { accountRecord } from "./account-record.ts";
import { contentOf, pages, RECORD_TABLES, type Read, records } from "./export-rows.ts";
import { FileNames } from "./file-names.ts";
import { MANIFEST, type Manifest, RECORDS } from "./manifest.ts";
import { linkedPaths } from "./mend-links.ts";

export type ExportedFile = [path: string, content?: Uint8Array | AsyncIterable<Uint8Array>];

/** Reads in short transactions, so that a slow download holds no connection. */
export async function* exportedFiles({ services, actor }: Call<Person>): AsyncGenerator<ExportedFile> {
  const read: Read = async (work) => {
    await letOthersIn();
    return transact(services, actor, "reads", work);
  };
  const names = new FileNames();
  const manifest: Manifest = { format: 1, folders: [], pages: [] };
  const tree = await read(FolderTree.load);
  const paths = new Map<string | null, string>();
  const lineages = tree.all().map(({ id }) => ({ id, lineage: tree.lineage(id) }));
  for (const { id, lineage } of lineages.sort(
    (a, b) => a.lineage.length - b.lineage.length || (a.id < b.id ? -1 : 1),
  )) {
    const { parentId, name } = tree.get(id);
    paths.set(id, names.claimFolder(paths.get(parentId) ?? "", name));
    manifest.folders.push({ id, names: lineage.map((folder) => folder.name) });
    yield [`${paths.get(id)}/`];
  }

  const written = new Map<string, string>();
  const logs = names.claim("", "Run logs");
  for await (const { body, files, ...page } of pages(read)) {
    const folder = page.deletedAt
      ? ".trash"
      : page.kind === "runlog"
        ? logs
        : (paths.get(page.folderId) ?? "");
    const entry: Manifest["pages"][number] = {
      ...page,
      path: names.claim(folder, page.title, ".md"),
      sha256: hash("sha256", body),
      files: [],
    };
    yield [entry.path, Buffer.from(body)];
    const linked = files.length > 0 ? linkedPaths(body) : undefined;
    let filesFolder: string | undefined;
    for (const { id, name, contentHash } of files) {
      // Other editors look for a file where the link says, and pages may share one.
      const link = MARKDOWN.test(name) ? undefined : linked?.get(comparable(name));
      const wanted = link && posix.join(folder, link);
      const shared = wanted && written.get(`${contentHash} ${comparable(wanted)}`);
      if (shared) {
        entry.files.push({ path: shared, name });
        continue;
      }
      const content = await read((tx) => contentOf(tx, id));
      if (!content) continue;
      let path = wanted && names.claimExactly(wanted);
      if (path) written.set(`${contentHash} ${comparable(path)}`, path);
      else {
        const extension = /\.\w{1,10}$/.exec(name)?.[0] ?? "";
        filesFolder ??= names.claim(folder, `${page.title} files`);
        path = names.claim(filesFolder, posix.basename(name, extension), extension);
      }
      entry.files.push({ path, name });
      yield [path, content];
    }
    manifest.pages.push(entry);
  }

  yield [MANIFEST, Buffer.from(JSON.stringify(manifest))];
  yield [`${RECORDS}/account.json`, Buffer.from(JSON.stringify(await read(accountRecord)))];
  yield [`${RECORDS}/aliases.json`, Buffer.from(JSON.stringify(await read(formerTitles)))];
  for (const [table, order] of Object.entries(RECORD_TABLES))
    yield [`${RECORDS}/${table}.json`, records(read, table, order)];
}
