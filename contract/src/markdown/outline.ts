import { type Blocks, parseBlocks, parseInline, plainText, wikilinkOf } from "./parser.ts";

export interface Heading {
  level: number;
  text: string;
  /** Its first line and the line after its last, counted from 0. */
  lines: [number, number];
}

/** The page's own headings: not those inside quotes, lists or code. */
export function headings(page: string | Blocks): Heading[] {
  const { tokens, env } = typeof page === "string" ? parseBlocks(page) : page;
  return tokens.flatMap(({ type, level, tag, map }, index) =>
    type === "heading_open" && level === 0 && map
      ? [
          {
            level: Number(tag.slice(1)),
            text: plainText(parseInline(tokens[index + 1]?.content ?? "", env)),
            lines: map,
          },
        ]
      : [],
  );
}

/** The distinct titles or paths that the page's wikilinks name. Code holds none. */
export function wikilinkTargets(body: string): string[] {
  if (!body.includes("[[")) return [];
  const { tokens, env, frontMatter } = parseBlocks(body);
  const texts = [
    ...frontMatter,
    ...tokens.filter(({ type }) => type === "inline").map(({ content }) => content),
  ];
  const links = texts
    .filter((text) => text.includes("[["))
    .flatMap((text) => parseInline(text, env).filter(({ type }) => type === "wikilink"));
  return [...new Set(links.map((token) => wikilinkOf(token).target))].filter(Boolean);
}
