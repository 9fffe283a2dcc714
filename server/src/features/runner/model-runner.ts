import type { InputOf, OutputOf } from "@wiki/contract/route";
import type { ActionRequest } from "@wiki/contract/tools/approvals";
import type { suggestBriefChangeTool } from "@wiki/contract/tools/brief";
import type { fetchTool, listDocumentsTool } from "@wiki/contract/tools/documents";
import type { proposeMemoryTool } from "@wiki/contract/tools/memories";
import type { Answer, ClaimedTask, startRunTool } from "@wiki/contract/tools/runs";
import type { searchTool } from "@wiki/contract/tools/search";

/** Does a task's thinking. It changes nothing itself, and fails by throwing an `AppError`. */
export interface ModelRunner {
  run(input: RunInput): Promise<RunResult>;
}

export type Page = OutputOf<typeof fetchTool>;

export interface RunInput extends Pick<OutputOf<typeof startRunTool>, "brief" | "memories" | "comments"> {
  task: ClaimedTask;
  /** The date and time in the task's zone. */
  localTime: string;
  commentedPages: Page[];
  lastOutput: Page | null;
  /** Null for a mail's run that can search the web, which could carry away what it reads. */
  wiki: ReadOnlyWiki | null;
  signal: AbortSignal;
}

export interface ReadOnlyWiki {
  search(input: InputOf<typeof searchTool>): Promise<OutputOf<typeof searchTool>>;
  fetch(input: InputOf<typeof fetchTool>): Promise<Page>;
  list(input: InputOf<typeof listDocumentsTool>): Promise<OutputOf<typeof listDocumentsTool>>;
  /** A page's whole text, against which an edit is tried before it is accepted. */
  textOf(id: string): Promise<string>;
}

export type Edit = { id: string; find: string; replace: string } | { id: string; text: string };

export interface RunResult {
  summary: string;
  documents: { title: string; text: string }[];
  edits: Edit[];
  answers: Answer[];
  memories: InputOf<typeof proposeMemoryTool>[];
  suggestions: InputOf<typeof suggestBriefChangeTool>[];
  outbound: ActionRequest[];
}

export function emptyResult(): RunResult {
  return { summary: "", documents: [], edits: [], answers: [], memories: [], suggestions: [], outbound: [] };
}
