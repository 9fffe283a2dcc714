import { mailLimits } from "@wiki/contract/inbox";
import { convert, type DomNode, type FormatCallback } from "html-to-text";

const HIDING_STYLES = ["display:none", "display: none", "visibility:hidden", "visibility: hidden"];
/** Each level of quoting or listing rewrites all the lines inside it, so deeper ones are not indented. */
const MOST_INDENTS = 6;
const INDENTING: Record<string, string> = {
  blockquote: "blockquote",
  ol: "orderedList",
  ul: "unorderedList",
};

/** What a reader would see of an HTML mail. */
export function textOfHtml(html: string): string {
  const end = endOfAllowedTags(html);
  const hidden = ["[hidden]", ...HIDING_STYLES.map((style) => `[style*="${style}" i]`), "img"];
  const text = convert(html.slice(0, end), {
    wordwrap: false,
    limits: { maxDepth: 200 },
    formatters: { indented },
    selectors: [
      ...hidden.map((selector) => ({ selector, format: "skip" })),
      ...Object.keys(INDENTING).map((selector) => ({ selector, format: "indented" })),
      ...["h1", "h2", "h3", "h4", "h5", "h6"].map((selector) => ({
        selector,
        options: { uppercase: false },
      })),
      ...["tr", "td", "th"].map((selector) => ({
        selector,
        format: "block",
        options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
      })),
      { selector: "a", options: { hideLinkHrefIfSameAsText: true } },
    ],
  });
  return end < html.length ? `${text}\n\n[The rest of this mail has too much formatting to be read.]` : text;
}

/** The parser's time grows with the square of the number of open tags. */
function endOfAllowedTags(html: string): number {
  return html.matchAll(/</g).drop(mailLimits.htmlTags).next().value?.index ?? html.length;
}

const indented: FormatCallback = (element, walk, builder, options) => {
  let indents = 0;
  for (let above: DomNode | undefined = element; above; above = above.parent) {
    if (Object.hasOwn(INDENTING, above.name ?? "")) indents += 1;
  }
  const format = indents > MOST_INDENTS ? "block" : (INDENTING[element.name ?? ""] ?? "block");
  builder.options.formatters?.[format]?.(element, walk, builder, options);
};
