import { type Importing, importPages } from "../import-pages.ts";
import { makeFolders } from "../make-folders.ts";
import { equateMemories, restoreBrief, restoreProposals } from "./brief-and-memory.ts";
import { restoreDiscussion } from "./discussion.ts";
import { Ids } from "./ids.ts";
import { restoreMessages } from "./messages.ts";
import { planPages } from "./pages.ts";
import { readExport } from "./read.ts";
import { restoreReceipts, restoreRuns, restoreTasks } from "./runs.ts";

const TOPICS = [
  "brief",
  "suggestions",
  "memories",
  "comments",
  "connections",
  "tasks",
  "runs",
  "inbox",
  "approvals",
] as const;

/** Restores our own export, each record after those that it refers to. Returns how many pages came in. */
export async function restoreExport(importing: Importing): Promise<number> {
  const { write, archive } = importing;
  const { manifest, records } = await readExport(archive);
  const findFolder = await makeFolders(
    write,
    manifest.folders.map(({ names }) => names),
  );
  const ids = await write(async (tx) => new Ids(tx));
  await write((tx) => ids.load(tx));
  for (const { id, names } of manifest.folders) ids.equate(id, findFolder(names) ?? id);
  const restoring = { ...importing, records, ids };

  const hasBrief = await restoreBrief(restoring);
  await restoreTasks(restoring);
  await equateMemories(restoring);
  await restoreRuns(restoring, hasBrief);
  await restoreProposals(restoring);
  const imported = await importPages(
    importing,
    await write(async (tx) => planPages(tx, restoring, manifest)),
    findFolder,
  );
  await write((tx) => ids.load(tx, ["documents"]));
  await restoreDiscussion(restoring);
  await restoreReceipts(restoring);
  await restoreMessages(restoring);
  await write(async (tx) => {
    for (const topic of TOPICS) tx.hint(topic);
  });
  return imported;
}
