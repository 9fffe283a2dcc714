import { fetchTool, listDocumentsTool } from "@wiki/contract/tools/documents";
import { searchTool } from "@wiki/contract/tools/search";
import { reachableDocuments } from "../../core/access.ts";
import type { Services } from "../../core/services.ts";
import { type Tx, transact } from "../../core/transaction.ts";
import { loadDocument } from "../documents/read.ts";
import type { AgentTools } from "./agent-tools.ts";
import type { BegunRun } from "./begin.ts";
import type { Page, ReadOnlyWiki, RunInput } from "./model-runner.ts";

/** Past this many characters the model fetches commented pages as it needs them. */
const PAGES_BUDGET = 60_000;

export async function gatherInput(
  services: Services,
  tools: AgentTools,
  run: BegunRun,
  signal: AbortSignal,
): Promise<RunInput> {
  const { agent, task, localTime } = run;
  const { brief, memories, comments } = run.given;
  const basics = { brief, memories, comments, task, localTime, signal };
  if (!run.readsWiki) return { ...basics, commentedPages: [], lastOutput: null, wiki: null };

  const wiki: ReadOnlyWiki = {
    search: (input) => tools.call(services, agent, searchTool, input),
    fetch: (input) => tools.call(services, agent, fetchTool, input),
    list: (input) => tools.call(services, agent, listDocumentsTool, input),
    textOf: async (id) => (await transact(services, agent, "reads", (tx) => loadDocument(tx, id))).body,
  };
  const commentedPages: Page[] = [];
  let room = PAGES_BUDGET;
  for (const id of new Set(comments.map((comment) => comment.document_id))) {
    if (room <= 0) break;
    const page = await wiki.fetch({ id });
    commentedPages.push(page);
    room -= page.text.length;
  }
  const last = await transact(services, agent, "reads", (tx) => lastOutputOf(tx, task.id));
  return { ...basics, commentedPages, lastOutput: last ? await wiki.fetch(last) : null, wiki };
}

function lastOutputOf(tx: Tx, taskId: string): Promise<{ id: string } | undefined> {
  return tx.db
    .selectFrom("runs")
    .innerJoin("revisions", (join) =>
      join.onRef("revisions.ownerId", "=", "runs.ownerId").onRef("revisions.runId", "=", "runs.id"),
    )
    .innerJoin("documents", (join) =>
      join.onRef("documents.ownerId", "=", "runs.ownerId").onRef("documents.id", "=", "revisions.documentId"),
    )
    .select("documents.id")
    .where(reachableDocuments(tx))
    .where("runs.taskId", "=", taskId)
    .where("revisions.version", "=", 1)
    .where("documents.kind", "=", "page")
    .orderBy("runs.startedAt", "desc")
    .limit(1)
    .executeTakeFirst();
}
