import { attachmentNameOf } from "../attachments.ts";
import { type Blocks, parseBlocks, parseInline, plainText, wikilinkOf } from "./parser.ts";

export interface Heading {
  level: number;
  text: string;
  /** Its first line and the line after its last, counted from 0. */
  lines: [number, number];
}

const NO_MARKUP = /^[\p{L}\p{N} ,'?-]*$/u;
const LONGEST_HEADING = 5000;
/** Each open bracket is tried as the start of a link, which is most of the time that parsing can take. */
const MOST_BRACKETS = 50_000;

/** The page's own headings: not those inside quotes, lists or code. */
export function headings(page: string | Blocks): Heading[] {
  const { tokens, env } = typeof page === "string" ? parseBlocks(page) : page;
  return tokens.flatMap(({ type, level, tag, map }, index) =>
    type === "heading_open" && level === 0 && map
      ? [
          {
            level: Number(tag.slice(1)),
            text: headingText(tokens[index + 1]?.content ?? "", env),
            lines: map,
          },
        ]
      : [],
  );
}

function headingText(source: string, env: Blocks["env"]): string {
  const read = source.slice(0, LONGEST_HEADING);
  return NO_MARKUP.test(read) ? read : plainText(parseInline(read, env));
}

const RELATIVE_PAGE = /^(?![a-z][\w+.-]*:|\/\/)[^#]+\.md(?=#|$)/i;

/** The distinct titles or paths that the page's wikilinks and relative `.md` links name. Code holds none. */
export function linkTargets(body: string): string[] {
  const { tokens, env, frontMatter } = parseBlocks(body.split("[", MOST_BRACKETS).join("["));
  const inline = [
    ...frontMatter,
    ...tokens.filter(({ type }) => type === "inline").map(({ content }) => content),
  ]
    .filter((text) => /\[\[|\.md/i.test(text))
    .flatMap((text) => parseInline(text, env));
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
