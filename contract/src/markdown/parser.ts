import markdownIt, { type Env, type StateInline, type Token } from "markdown-it";

export interface Wikilink {
  target: string;
  heading: string | undefined;
  label: string;
  embeds: boolean;
}

// `[[1]](https://…)` is a citation: an ordinary link labelled "[1]".
const WIKILINK = /(!?)\[\[([^[\]\n]{1,1000})\]\](?!\(https?:)/y;
/** A quote counts one level and a list two. */
const DEEPEST_LEVEL = 32;
const MOST_UNMARKED_SCANS = 50_000;
const LONGEST_ADDRESS = 2000;
const FRONT_MATTER = /^---[ \t]*\n((?:["']?[\p{L}\p{N}_][^\n]*:|#)[\s\S]*?\n|)(?:---|\.\.\.)[ \t]*(?:\n|$)/u;

// Raw HTML is not parsed, so it stays text. Which links may open is decided when one is pressed.
const parser = markdownIt({ html: false, linkify: true });
parser.validateLink = () => true;
parser.inline.ruler.before("link", "wikilink", wikilink);

// At its own nesting limit markdown-it drops the rest of the page, so deeper blocks become paragraphs first.
const paragraph = parser.block.ruler.getRules("").at(-1);
parser.block.ruler.before(
  "table",
  "too_deep",
  (state, ...lines) => state.level >= DEEPEST_LEVEL && Boolean(paragraph?.(state, ...lines)),
);

// Each level of a quote scans all the lines that continue it without a `>`. Past a budget they end it instead.
const unmarkedScans = new WeakMap<object, number>();
parser.block.ruler.before(
  "table",
  "too_many_unmarked",
  (state, _line, _end, silent) => {
    if (!silent || state.parentType !== "blockquote") return false;
    const scans = (unmarkedScans.get(state) ?? 0) + 1;
    unmarkedScans.set(state, scans);
    return scans > MOST_UNMARKED_SCANS;
  },
  { alt: ["blockquote"] },
);

// GFM links `www.` addresses. Linking every bare domain would catch file names such as README.md.
parser.linkify.add("www.", {
  validate: (text, at, linkify) =>
    Math.max(0, linkify.testSchemaAt(`//${text.slice(at, at + LONGEST_ADDRESS)}`, "http:", 0) - "//".length),
  normalize: (match) => {
    match.url = `http://${match.url}`;
  },
});

export interface Blocks {
  /** The lines between the two `---`. */
  frontMatter: string[];
  /** Block tokens, whose `map` counts the page's lines from 0. Their inline text is not parsed yet. */
  tokens: Token[];
  /** Link definitions, which inline text needs. */
  env: Env;
}

type Wanted = (token: Token, lastKept: Token | undefined) => boolean;

/** A page can make half a million tokens. Holding only the `wanted` ones takes far less time and memory. */
export function parseBlocks(body: string, wanted?: Wanted): Blocks {
  const source = body.replace(/^\uFEFF/, "").replace(/\r\n?/g, "\n");
  const [whole = "", properties = ""] = FRONT_MATTER.exec(source) ?? [];
  const blocks: Blocks = {
    frontMatter: properties.split("\n").slice(0, -1),
    tokens: wanted ? sieve(wanted) : [],
    env: {},
  };
  // Blank lines stand in for the front matter, so that line numbers stay true.
  parser.block.parse(
    whole.replace(/[^\n]/g, "") + source.slice(whole.length),
    parser,
    blocks.env,
    blocks.tokens,
  );
  return blocks;
}

/** A token is filled in after it is pushed, so each is judged when the next arrives. The last always stays. */
function sieve(wanted: Wanted): Token[] {
  const tokens: Token[] = [];
  const push = (token: Token): number => {
    const last = tokens.at(-1);
    tokens[last && !wanted(last, tokens.at(-2)) ? tokens.length - 1 : tokens.length] = token;
    return tokens.length;
  };
  return Object.defineProperty(tokens, "push", { value: push });
}

/** Like `parseInline`, without the slow search for bare addresses. */
export function parseWrittenLinks(text: string, env: Env): Token[] {
  const tokens: Token[] = [];
  parser.inline.parse(text, parser, env, tokens);
  return tokens;
}

export function parseInline(text: string, env: Env): Token[] {
  return parser.parseInline(text, env)[0]?.children ?? [];
}

export function wikilinkOf(token: Token): Wikilink {
  const [address = "", ...label] = token.content.split(/\\?\|/);
  const [target = "", ...heading] = address.split("#");
  return {
    target: target.trim(),
    heading: heading.at(-1),
    label: label.join("|") || address,
    embeds: token.markup === "!",
  };
}

export function plainText(tokens: readonly Token[]): string {
  const textOf = (token: Token): string => {
    if (token.type === "wikilink") return wikilinkOf(token).label;
    return token.type.endsWith("break") ? " " : token.content;
  };
  return tokens.map(textOf).join("");
}

function wikilink(state: StateInline, silent: boolean): boolean {
  WIKILINK.lastIndex = state.pos;
  const match = WIKILINK.exec(state.src);
  if (!match || WIKILINK.lastIndex > state.posMax) return false;
  if (!silent) Object.assign(state.push("wikilink", "", 0), { markup: match[1], content: match[2] });
  state.pos = WIKILINK.lastIndex;
  return true;
}
