import { cutTo } from "@wiki/contract/fields";
import { emptyResult, type ModelRunner, type RunInput } from "./model-runner.ts";

const MOST_LISTED = 20;
const MOST_RELATED = 5;
const MOST_ANSWERS = 500;
const LONGEST_QUOTE = 20_000;
const RULE = "Name the source of each claim, and link related wiki pages.";
const REPLY =
  "No model was used, so this was not carried out. Reopen it, then ask a connected agent to act on your comments, or set up a model and run the task again.";

/** What runs when no model is set up: a digest of what is there, which says so. It needs no network. */
export function localRunner(publicUrl: string): ModelRunner {
  const setUp = `[Set up a model](${publicUrl}/model)`;
  return {
    async run(input) {
      const { task, brief, comments } = input;
      const note = `> [!note] No model was used\n> This page lists what is in your workspace. Nothing was researched. ${setUp} to have the task carried out.`;
      const subject = task.quoted_mail ? "Research on forwarded mail" : `The task “${task.title}”`;
      const reason =
        "A starter rule from the built-in runner; no model was used. Sources make a result quick to check.";
      return {
        ...emptyResult(),
        summary: "No model was used. Wrote a digest of what is in the workspace.",
        documents: [
          { title: task.title, text: `${[note, ...(await digest(input, publicUrl))].join("\n\n")}\n` },
        ],
        answers: comments
          .slice(0, MOST_ANSWERS)
          .map(({ id }) => ({ comment_id: id, outcome: "declined", reply: REPLY })),
        memories: [
          {
            kind: "fact",
            text: `${subject} keeps its pages ${task.folder ? `in “${task.folder}”` : "at the top of the wiki"}.`,
          },
        ],
        suggestions: brief.includes(RULE) ? [] : [{ reason, add_rule: RULE }],
      };
    },
  };
}

async function digest({ task, comments, wiki }: RunInput, publicUrl: string): Promise<string[]> {
  const link = (id: string, title: string): string => `[${plain(title)}](${publicUrl}/documents/${id})`;
  const mail = task.quoted_mail;
  const listed = ((await wiki?.list({ folder: task.folder }))?.documents ?? []).slice(0, MOST_LISTED);
  const query = cutTo(`${task.title} ${mail ? "" : task.prompt}`, 200);
  const related = ((await wiki?.search({ query }))?.results ?? [])
    .filter(
      ({ id, title }) => !listed.some((page) => page.id === id) && !title.startsWith(`${task.title} · `),
    )
    .slice(0, MOST_RELATED);
  const mailLines = mail && cutTo(`From: ${mail.from}\n\n${mail.text}`, LONGEST_QUOTE).split(/\r\n?|\n/);
  return [
    ...section("The task", [plain(task.prompt)]),
    ...section("The mail", mailLines?.map((line) => `> ${plain(line)}  `) ?? []),
    ...section(
      task.folder ? `Newest in ${plain(task.folder)}` : "Newest pages",
      listed.map(({ id, title }) => `- ${link(id, title)}`),
    ),
    ...section(
      "Related pages",
      related.map(({ id, title, snippet }) => `- ${link(id, title)}: ${plain(snippet)}`),
    ),
    ...section(
      "Your comments",
      comments
        .slice(0, MOST_LISTED)
        .map(
          (comment) => `- On ${link(comment.document_id, comment.document_title)}: ${plain(comment.body)}`,
        ),
    ),
  ];
}

function section(title: string, lines: string[]): string[] {
  return lines.length > 0 ? [`## ${title}`, lines.join("\n")] : [];
}

/** Text on one line, with nothing in it that Markdown would act on. */
function plain(text: string): string {
  return text
    .replace(/\s+/g, " ")
    .trim()
    .replace(/[\\`*_[\]<>#|~&]/g, "\\$&");
}
