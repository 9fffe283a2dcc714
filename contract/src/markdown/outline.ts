import type { Token } from "markdown-it";
import { attachmentNameOf } from "../attachments.ts";
import { type Blocks, parseBlocks, parseInline, parseWrittenLinks, plainText, wikilinkOf } from "./parser.ts";

export interface Heading {
  level: number;
  text: string;
  /** Its first line and the line after its last, counted from 0. */
  lines: [number, number];
}

const NO_MARKUP = /^[\p{L}\p{N} ,'?-]*$/u;
const LONGEST_HEADING = 5000;
/** Past this many characters, a page's further headings are named as they are written. */
const MOST_FORMATTED_HEADING_TEXT = 50_000;
/** Each open bracket is tried as the start of a link, which is most of the time that parsing can take. */
const MOST_BRACKETS = 50_000;

const opensHeading = (token?: Token): boolean => token?.type === "heading_open" && token.level === 0;

/** The page's own headings: not those inside quotes, lists or code. */
export function headings(page: string | Blocks): Heading[] {
  const { tokens, env } =
    typeof page === "string"
      ? parseBlocks(page, (token, lastKept) => opensHeading(token) || opensHeading(lastKept))
      : page;
  let parsed = 0;
  const textOf = (whole: string): string => {
    const source = whole.slice(0, LONGEST_HEADING);
    if (parsed > MOST_FORMATTED_HEADING_TEXT || NO_MARKUP.test(source)) return source;
    parsed += source.length;
    return plainText(parseInline(source, env));
  };
  return tokens.flatMap((token, index) =>
    opensHeading(token) && token.map
      ? [
          {
            level: Number(token.tag.slice(1)),
            text: textOf(tokens[index + 1]?.content ?? ""),
            lines: token.map,
          },
        ]
      : [],
  );
}

const MAY_LINK = /\[\[|\.md/i;
const RELATIVE_PAGE = /^(?![a-z][\w+.-]*:|\/\/)[^#]+\.md(?=#|$)/i;

/** The distinct titles or paths that the page's wikilinks and relative `.md` links name. Code holds none. */
export function linkTargets(body: string): string[] {
  const { tokens, env, frontMatter } = parseBlocks(body.split("[", MOST_BRACKETS).join("["), ({ content }) =>
    content.includes("["),
  );
  const inline = [
    ...frontMatter,
    ...tokens.filter(({ type }) => type === "inline").map(({ content }) => content),
  ]
    .filter((text) => MAY_LINK.test(text))
    .flatMap((text) => parseWrittenLinks(text, env));
  const addresses = [
    ...inline.filter(({ type }) => type === "link_open").map((token) => String(token.attrGet("href"))),
    ...Object.values(env.references ?? {}).map(({ href }) => href),
  ];
  const targets = [
    ...inline.filter(({ type }) => type === "wikilink").map((token) => wikilinkOf(token).target),
    ...addresses.map((address) =>
      (RELATIVE_PAGE.exec(address)?.[0] ?? "").split("/").map(attachmentNameOf).join("/"),
    ),
  ];
  return [...new Set(targets)].filter(Boolean);
}
