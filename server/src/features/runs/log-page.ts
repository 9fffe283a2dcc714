import { limits } from "@wiki/contract/limits";
import type { Tx } from "../../core/transaction.ts";

const MOST_PAGES_LISTED = 200;

interface LoggedRun {
  id: string;
  label: string;
  startedAt: string;
  briefVersion: number | null;
  memoryIds: string[];
  commentIds: string[];
}

export async function runLog(
  tx: Tx,
  run: LoggedRun,
  { summary, failed }: { summary: string; failed: boolean },
): Promise<{ title: string; body: string }> {
  const written = await tx.db
    .selectFrom("revisions")
    .distinctOn("documentId")
    .select(["title", "version"])
    .where("ownerId", "=", tx.userId)
    .where("runId", "=", run.id)
    .orderBy("documentId")
    .orderBy("version")
    .limit(MOST_PAGES_LISTED)
    .execute();
  const suffix = ` · ${run.startedAt.slice(0, 16).replace("T", " ")} UTC`;
  const sections = [
    failed ? `**This run failed.** ${summary}` : summary,
    written.length > 0 && "## Pages",
    written.map(({ title, version }) => `- ${version === 1 ? "Created" : "Edited"} [[${title}]]`).join("\n"),
    "## Given",
    [
      `- Brief version: ${run.briefVersion}`,
      `- Memories: ${run.memoryIds.length}`,
      `- Comments: ${run.commentIds.length}`,
    ].join("\n"),
  ];
  return {
    title: [...run.label].slice(0, limits.title - suffix.length).join("") + suffix,
    body: `${sections.filter(Boolean).join("\n\n")}\n`,
  };
}
