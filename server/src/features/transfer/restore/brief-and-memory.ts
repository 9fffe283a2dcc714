import { currentBrief } from "../../brief/current.ts";
import { hashChange } from "../../brief/suggestions.ts";
import { hashText } from "../../memories/write.ts";
import { RECORDS } from "../manifest.ts";
import { linkRows, type Restoring, restoreRows } from "./restoring.ts";

/** Returns false if the account has a brief of its own, which an import never replaces. */
export async function restoreBrief(restoring: Restoring): Promise<boolean> {
  const { write, archive, records, ids } = restoring;
  const versions = records.brief_versions;
  const isSameBrief = versions.some(({ id }) => ids.stored("brief_versions", id));
  if (versions.length > 0 && !isSameBrief && (await write(currentBrief)).version > 0) {
    archive.skipped.push({
      path: `${RECORDS}/brief_versions.json`,
      reason: "You already have a brief, and it was kept.",
    });
    return false;
  }
  await restoreRows(restoring, "briefVersions", versions, (tx, row) => ({
    ...row,
    id: ids.of(row.id),
    snapshot: tx.seal(row.snapshot),
  }));
  return true;
}

/** An account holds each text once. */
export async function equateMemories({ write, records, ids }: Restoring): Promise<void> {
  await write(async (tx) => {
    const own = tx.db.selectFrom("memories").select(["id", "textHash"]).where("ownerId", "=", tx.userId);
    const byText = new Map((await own.execute()).map(({ id, textHash }) => [textHash, id]));
    for (const { id, text } of records.memories) {
      const hash = hashText(tx, text);
      const same = byText.get(hash) ?? ids.of(id);
      byText.set(hash, same);
      ids.equate(id, same);
    }
  });
}

export async function restoreProposals(restoring: Restoring): Promise<void> {
  const { write, records, ids } = restoring;
  await restoreRows(restoring, "memories", records.memories, (tx, row) => ({
    ...row,
    id: ids.of(row.id),
    text: tx.seal(row.text),
    textHash: hashText(tx, row.text),
    proposed: row.proposed ?? (row.sourceRunId !== null || row.state === "pending"),
    replacesId: null,
    sourceRunId: ids.stored("runs", row.sourceRunId),
  }));
  await write((tx) => ids.load(tx, ["memories"]));
  await linkRows(
    restoring,
    "memories",
    "replaces_id",
    records.memories.map(({ id, replacesId }) => [id, ids.stored("memories", replacesId)]),
  );
  await restoreRows(restoring, "suggestions", records.suggestions, (tx, { patch, ...row }) => ({
    ...row,
    id: ids.of(row.id),
    runId: ids.stored("runs", row.runId),
    patch: tx.seal(patch),
    patchHash: hashChange(tx, [patch.addRule, patch.removeRule, patch.behaviour?.to]),
  }));
}
