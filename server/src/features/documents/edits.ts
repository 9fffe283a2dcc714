import { AppError } from "../../core/errors.ts";

const MOST_LINES_NAMED = 10;

/** Adds text on a line of its own. */
export function appendText(body: string, addition: string): string {
  const joint = body === "" || body.endsWith("\n") || /^\r?\n/.test(addition) ? "" : "\n";
  return body + withLineEndsOf(body, joint + addition);
}

export function replaceOnce(body: string, find: string, replacement: string): string {
  const wanted = body.includes(find) ? find : withLineEndsOf(body, find);
  const places: number[] = [];
  for (
    let at = body.indexOf(wanted);
    at !== -1 && places.length < MOST_LINES_NAMED;
    at = body.indexOf(wanted, at + 1)
  ) {
    places.push(at);
  }
  const [at] = places;
  if (at === undefined) {
    throw new AppError(
      "invalid",
      "That text is not on the page, so nothing changed. Fetch the page and copy the text exactly.",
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
