import { cutTo } from "@wiki/contract/fields";
import { limits } from "@wiki/contract/limits";
import { sql } from "kysely";
import type { Tx } from "../../core/transaction.ts";
import { documentUrl } from "../documents/read.ts";
import { outputsOf, wasCreated } from "./outputs.ts";

// Together these keep the longest log within a page's size limit.
const MOST_LISTED = 100;
const LONGEST_REPLY = 200;

interface LoggedRun {
  id: string;
  label: string;
  startedAt: string;
  briefVersion: number | null;
  memoryIds: string[];
  commentIds: string[];
}

/** Agents can read logs, so a log counts proposals and never quotes them. */
export async function runLog(
  tx: Tx,
  run: LoggedRun,
  { summary, failed }: { summary: string; failed: boolean },
): Promise<{ title: string; body: string }> {
  const outputs = await outputsOf(tx, run.id);
  const counts = await countsOf(tx, run.id);
  const sections = [
    failed ? `**This run failed.** ${summary}` : summary,
    section(
      "Pages",
      outputs.map((page) => `${wasCreated(page) ? "Created" : "Edited"} ${link(tx, page)}`),
    ),
    section("Comments", run.commentIds.length > 0 ? await answersOf(tx, run.id) : []),
    section("Proposed for review", [
      counted(counts.memories, "memory", "memories"),
      counted(counts.suggestions, "change to the brief", "changes to the brief"),
      counted(counts.actions, "outside action", "outside actions"),
    ]),
    section("Given", [
      run.briefVersion ? `The brief, version ${run.briefVersion}` : "",
      counted(run.memoryIds.length, "memory", "memories"),
      counted(run.commentIds.length, "comment", "comments"),
      counted(counts.pages, "page", "pages"),
    ]),
    `[See this run's changes and receipt](${tx.services.publicUrl}/runs/${run.id})`,
  ];
  const suffix = ` · ${run.startedAt.slice(0, 16).replace("T", " ")} UTC`;
  return {
    title: cutTo(run.label, limits.title, suffix),
    body: `${sections.filter(Boolean).join("\n\n")}\n`,
  };
}

type Counts = Record<"memories" | "suggestions" | "actions" | "pages", number>;

async function countsOf(tx: Tx, runId: string): Promise<Counts> {
  const ofRun = sql`where owner_id = ${tx.userId} and run_id = ${runId}`;
  const { rows } = await sql<Counts>`select
    count_proposed_memories(${runId}) as memories,
    (select count(*) from suggestions ${ofRun}) as suggestions,
    (select count(*) from outbound_requests ${ofRun}) as actions,
    (select count(*) from run_pages ${ofRun}) as pages`.execute(tx.db);
  return rows[0] as Counts;
}

const outcomeWords = { done: "Done", declined: "Declined", unanswered: "Not answered" };

async function answersOf(tx: Tx, runId: string): Promise<string[]> {
  const answers = await tx.db
    .selectFrom("comments")
    .innerJoin("documents", "documents.id", "comments.documentId")
    .select(["documents.id", "documents.title", "comments.outcome", "comments.reply"])
    .where("comments.ownerId", "=", tx.userId)
    .where("comments.handledByRunId", "=", runId)
    .orderBy("comments.id")
    .execute();
  return answers.map(({ outcome, reply, ...page }) => {
    const letters = [...(reply ?? "").trim()];
    const gist = letters.slice(0, LONGEST_REPLY).join("") + (letters.length > LONGEST_REPLY ? "…" : "");
    return `${outcomeWords[outcome ?? "unanswered"]} on ${link(tx, page)}${gist && `: ${literal(gist)}`}`;
  });
}

function section(heading: string, lines: readonly string[]): string {
  const items = lines.filter(Boolean);
  const rest = items.length > MOST_LISTED ? [`and ${items.length - MOST_LISTED} more`] : [];
  const list = [...items.slice(0, MOST_LISTED), ...rest].map((item) => `- ${item}`).join("\n");
  return list && `## ${heading}\n\n${list}`;
}

function counted(count: number, one: string, many: string): string {
  return count === 0 ? "" : `${count} ${count === 1 ? one : many}`;
}

/** By address, because a wikilink cannot tell two pages of one title apart. */
function link(tx: Tx, { id, title }: { id: string; title: string }): string {
  return `[${literal(title)}](${documentUrl(tx, id)})`;
}

function literal(text: string): string {
  return text.replace(/\s+/g, " ").replace(/[\\`*_[\]<>&~]/g, "\\$&");
}
