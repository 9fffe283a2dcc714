import { AppError } from "../../core/errors.ts";
import { findSection } from "./sections.ts";

const MOST_LINES_NAMED = 10;

/** Adds text on a line of its own. */
export function appendText(body: string, addition: string): string {
  const joint = body === "" || body.endsWith("\n") || /^\r?\n/.test(addition) ? "" : "\n";
  return body + withLineEndsOf(body, joint + addition);
}

/** Adds text after a section's last line, before the blank lines that part it from the next. */
export async function appendToSection(body: string, section: string, addition: string): Promise<string> {
  const { end, textEnd } = await findSection(body, section);
  if (end === body.length) return appendText(body, addition);
  const joint = /^\r?\n/.test(addition) ? "\n\n" : "\n";
  const added = joint + withoutEndBreaks(addition.replace(/^\r?\n/, ""));
  return body.slice(0, textEnd) + withLineEndsOf(body, added) + restAfter(body, textEnd, end);
}

/** With both `find` and `section`, the text is looked for in that section alone. */
export async function editedText(
  body: string,
  { find, section }: { find?: string; section?: string },
  replacement: string,
): Promise<string> {
  const place = section ? await findSection(body, section) : undefined;
  if (find !== undefined) return replaceOnce(body, find, replacement, place);
  if (!place) throw new AppError("invalid", "Give either `find` or `section`, to say what to replace.");

  const heading = withoutEndBreaks(body.slice(place.start, place.headingEnd));
  const given = withLineEndsOf(body, withoutEndBreaks(replacement).replace(/^[\r\n]+/, ""));
  // A section is fetched with its heading, so it often comes back with it.
  const repeatsHeading = given.startsWith(heading) && /^(\r?\n|$)/.test(given.slice(heading.length));
  const gap = /^[ \t]*\r?\n/.test(body.slice(place.headingEnd)) ? "\n\n" : "\n";
  const text = repeatsHeading ? given : heading + (given && withLineEndsOf(body, gap) + given);
  return body.slice(0, place.start) + text + restAfter(body, place.textEnd, place.end);
}

/** What follows a section's text. A blank line keeps new text from swallowing the next heading. */
function restAfter(body: string, textEnd: number, end: number): string {
  const touchesNext = end < body.length && body.slice(textEnd, end).split("\n").length < 3;
  return (touchesNext ? withLineEndsOf(body, "\n") : "") + body.slice(textEnd);
}

function withoutEndBreaks(text: string): string {
  let end = text.length;
  while (text[end - 1] === "\n" || text[end - 1] === "\r") end -= 1;
  return text.slice(0, end);
}

export function replaceOnce(
  body: string,
  find: string,
  replacement: string,
  { start, end } = { start: 0, end: body.length },
): string {
  const wanted = body.includes(find) ? find : withLineEndsOf(body, find);
  const places: number[] = [];
  for (
    let at = body.indexOf(wanted, start);
    at !== -1 && at + wanted.length <= end && places.length < MOST_LINES_NAMED;
    at = body.indexOf(wanted, at + 1)
  ) {
    places.push(at);
  }
  const [at] = places;
  if (at === undefined) {
    throw new AppError(
      "invalid",
      "That text was not found, so nothing changed. Fetch the page and copy the text exactly.",
    );
  }
  if (places.length > 1) {
    const lines = places.map((place) => body.slice(0, place).split("\n").length).join(", ");
    throw new AppError(
      "invalid",
      `That text occurs more than once (lines ${lines}), so nothing changed. Include more of the text around it.`,
    );
  }
  return body.slice(0, at) + withLineEndsOf(body, replacement) + body.slice(at + wanted.length);
}

function withLineEndsOf(body: string, text: string): string {
  const lineEnd = /\r?\n/.exec(body)?.[0];
  return lineEnd ? text.replace(/\r?\n/g, lineEnd) : text;
}
