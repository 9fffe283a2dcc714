import { Body, fitsInDocument, Title } from "@wiki/contract/documents";
import { ById } from "@wiki/contract/fields";
import { TOO_LARGE_MESSAGE } from "@wiki/contract/limits";
import type { Route } from "@wiki/contract/route";
import { requestActionTool } from "@wiki/contract/tools/approvals";
import { suggestBriefChangeTool } from "@wiki/contract/tools/brief";
import { fetchTool, listDocumentsTool } from "@wiki/contract/tools/documents";
import { proposeMemoryTool } from "@wiki/contract/tools/memories";
import { finishRunTool } from "@wiki/contract/tools/runs";
import { searchTool } from "@wiki/contract/tools/search";
import type { Tool, ToolSet } from "ai";
import pLimit from "p-limit";
import * as z from "zod";
import { AppError } from "../../core/errors.ts";
import { appendText, replaceOnce } from "../documents/edits.ts";
import type { Edit, ReadOnlyWiki, RunInput, RunResult } from "./model-runner.ts";

const NOTED = "Noted. It is saved when you call finish_run.";

export interface Draft {
  result: RunResult;
  ending?: "finished" | "gave up";
}

/** Reads go to the wiki. Writes only fill the draft, and a mistake goes back to the model at once. */
export function modelTools({ task, comments, wiki }: RunInput, draft: Draft): ToolSet {
  const { result } = draft;
  return {
    ...(wiki && {
      search: fromRoute(searchTool, wiki.search),
      fetch: fromRoute(fetchTool, wiki.fetch),
      list_documents: fromRoute(listDocumentsTool, wiki.list),
    }),
    ...(wiki && !task.quoted_mail && editingTools(wiki, result.edits)),
    create_document: define(
      "Create a Markdown page in the task's folder.",
      z.object({ title: Title, text: Body }),
      addTo(result.documents),
    ),
    propose_memory: fromRoute(proposeMemoryTool, addTo(result.memories)),
    suggest_brief_change: fromRoute(suggestBriefChangeTool, addTo(result.suggestions)),
    request_action: fromRoute(requestActionTool, addTo(result.outbound)),
    finish_run: fromRoute(finishRunTool, ({ summary, failed, answers = [] }) => {
      const stranger = answers.find((answer) => !comments.some(({ id }) => id === answer.comment_id));
      if (stranger) throw new AppError("invalid", `This run did not receive comment ${stranger.comment_id}.`);
      Object.assign(result, { summary, answers });
      draft.ending = failed ? "gave up" : "finished";
      return "Finished.";
    }),
  };
}

function editingTools(wiki: ReadOnlyWiki, edits: Edit[]): ToolSet {
  const texts = new Map<string, string>();
  // A step's calls run side by side, but each edit must see the ones before it.
  const oneAtATime = pLimit(1);
  const tryEdit = (edit: Edit): Promise<string> =>
    oneAtATime(async () => {
      const before = texts.get(edit.id) ?? (await wiki.textOf(edit.id));
      const after =
        "find" in edit ? replaceOnce(before, edit.find, edit.replace) : appendText(before, edit.text);
      if (!fitsInDocument(after)) throw new AppError("too_large", TOO_LARGE_MESSAGE);
      texts.set(edit.id, after);
      return addTo(edits)(edit);
    });

  return {
    edit_document: define(
      "Replace the one place on a page where the exact text `find` occurs.",
      ById.extend({ find: Body.min(1), replace: Body }),
      tryEdit,
    ),
    append_to_document: define("Add text at the end of a page.", ById.extend({ text: Body.min(1) }), tryEdit),
  };
}

function addTo<Item>(items: Item[]): (item: Item) => string {
  return (item) => {
    items.push(item);
    return NOTED;
  };
}

function define<Input extends z.ZodType>(
  description: string,
  inputSchema: Input,
  execute: (input: z.output<Input>) => unknown,
): Tool {
  // Strict mode would make the model fill in every optional argument.
  return { description, inputSchema, strict: false, execute: async (input) => execute(input) };
}

/** An agent tool as connected agents know it, without `run_id`: the model has only the one run. */
function fromRoute<Input extends z.ZodObject>(
  route: Route<Input>,
  execute: (input: z.output<Input>) => unknown,
): Tool {
  const { run_id: _, ...shape } = route.input.shape;
  return define(route.summary, z.object(shape), (input) => execute(input as z.output<Input>));
}
