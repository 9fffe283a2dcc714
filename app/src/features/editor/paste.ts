import { countBytes } from "@wiki/contract/fields";
import { limits } from "@wiki/contract/limits";

/** Text over the page's limit is let in, unsaved, so that it can be split. Far over it, it is not. */
const MOST_CHARACTERS = 2 * limits.bodyBytes;
const OPENS_WITH_A_TAG = /^\s*<(!doctype|!--|\?xml|[a-z][a-z\d]*[\s/>])/i;
/** Markdown may open with a tag or two. HTML source has them throughout. */
const CHARACTERS_PER_TAG = 200;

/** `html` is the clipboard's HTML form, where the platform tells of one. */
export function isRefusedPaste(text: string, html = ""): boolean {
  if (Math.max(text.length, html.length) > MOST_CHARACTERS) return true;
  if (countBytes(html) > limits.pastedHtmlBytes) return true;
  return countBytes(text) > limits.pastedHtmlBytes && isHtmlSource(text);
}

function isHtmlSource(text: string): boolean {
  if (OPENS_WITH_A_TAG.test(text) && text.trimEnd().endsWith(">")) return true;
  const tags = text.match(/<\/?[a-z][a-z\d]*[\s/>]/gi)?.length ?? 0;
  return /^\s*<(!doctype|html)/i.test(text) || tags * CHARACTERS_PER_TAG > text.length;
}
