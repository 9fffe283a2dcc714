import { comparable } from "@wiki/contract/fields";
import type { Heading } from "@wiki/contract/markdown/outline";
import { AppError } from "../../core/errors.ts";

const MOST_NAMED = 30;
const LONGEST_NAME = 100;

type PlacedHeading = Heading & { line: number; path: string };

/** Offsets into the page. A section runs up to the next heading of its level or higher. */
interface Section {
  start: number;
  headingEnd: number;
  /** The end of its last line that is not blank, before the line break. */
  textEnd: number;
  end: number;
}

/** The one section that `name` means: "Risks", "## Risks" or "Plan > Risks". */
export async function findSection(body: string, name: string): Promise<Section> {
  const outline = await import("@wiki/contract/markdown/outline");
  const headings = withPaths(outline.headings(body));
  const [, hashes, rest = name] = /^\s*(#{1,6})\s+(.*)$/s.exec(name) ?? [];
  // Read as a heading, so that it may be named with its formatting or without.
  const wanted = [rest, outline.headings(`# ${rest}`)[0]?.text ?? rest].map(comparable);
  const onLevel = headings.filter(({ level }) => !hashes || level === hashes.length);
  const named = onLevel.filter(({ text }) => wanted.includes(comparable(text)));
  const byPath = ` > ${comparable(rest)
    .split(">")
    .map((part) => part.trim())
    .join(" > ")}`;
  const matches =
    named.length > 0 ? named : onLevel.filter(({ path }) => ` > ${comparable(path)}`.endsWith(byPath));
  const [heading] = matches;
  if (!heading) {
    const known = headings.length > 0 ? `Its headings are: ${listed(headings)}.` : "It has no headings.";
    throw new AppError("invalid", `The page has no such section, so nothing changed. ${known}`);
  }
  if (matches.length > 1) {
    throw new AppError(
      "invalid",
      `Several sections have that name, so nothing changed: ${listed(matches)}. Name one with the heading above it, as "Plan > Risks", or use find.`,
    );
  }
  const lineStarts = [
    0,
    ...Array.from(body.matchAll(/\r\n?|\n/g), (lineEnd) => lineEnd.index + lineEnd[0].length),
  ];
  const offsetOf = (line: number | undefined): number => lineStarts[line ?? lineStarts.length] ?? body.length;
  const end = offsetOf(
    headings.find(({ line, level }) => line > heading.line && level <= heading.level)?.line,
  );
  let textEnd = body.slice(0, end).trimEnd().length;
  while (textEnd < end && !/[\r\n]/.test(body.charAt(textEnd))) textEnd += 1;
  return { start: offsetOf(heading.line), headingEnd: offsetOf(heading.lines[1]), textEnd, end };
}

function withPaths(headings: readonly Heading[]): PlacedHeading[] {
  let above: Heading[] = [];
  return headings.map((heading) => {
    above = [...above.filter(({ level }) => level < heading.level), heading];
    return {
      ...heading,
      line: heading.lines[0],
      path: above.map(({ text }) => text.slice(0, LONGEST_NAME)).join(" > "),
    };
  });
}

function listed(headings: readonly PlacedHeading[]): string {
  const names = headings.slice(0, MOST_NAMED).map(({ path, line }) => `"${path}" (line ${line + 1})`);
  return names.join(", ") + (headings.length > MOST_NAMED ? ` and ${headings.length - MOST_NAMED} more` : "");
}
