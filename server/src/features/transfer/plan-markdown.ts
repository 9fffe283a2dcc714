import { isUtf8 } from "node:buffer";
import { posix } from "node:path";
import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { UNTITLED } from "@wiki/contract/documents";
import { comparable, cutTo } from "@wiki/contract/fields";
import { limits } from "@wiki/contract/limits";
import { MARKDOWN } from "@wiki/contract/transfer";
import { AppError } from "../../core/errors.ts";
import { LinkMender } from "./mend-links.ts";
import { fromOutline } from "./outline-syntax.ts";
import { type Plan, type PlannedPage, Skip } from "./plan.ts";
import type { Archive } from "./zip.ts";

export const HIDDEN = /(^|\/)\.[^/]*\//;
const OBSIDIAN_SETTINGS = /(^|\/)\.obsidian\//;
const NOTION_ID = / [0-9a-f]{32}$/;
const NOTION_WRAPPER = /^Export-[0-9a-f-]{36}$/;

/** An Obsidian vault, a Notion or Outline export, or any other tree of Markdown files. */
export function planMarkdown(archive: Archive): Plan {
  const paths = [...archive.files.keys()].filter((path) => !HIDDEN.test(path)).sort();
  const markdown = paths.filter((path) => MARKDOWN.test(path));
  if (markdown.length === 0) {
    const isHtml = paths.some((path) => /\.html?$/i.test(path));
    throw new AppError(
      "invalid",
      isHtml
        ? 'This is an HTML export. In Notion, export again and choose the format "Markdown & CSV".'
        : "This zip holds no Markdown files.",
    );
  }
  const taken = new Map<string, number>();
  const places = markdown.map((path) => {
    const folder = folderOf(posix.dirname(path));
    const wanted = nameOf(posix.basename(path).replace(MARKDOWN, ""), limits.title - 10);
    // Notion allows one title many times, and a link must be able to tell them apart.
    const key = comparable([...folder, wanted].join("/"));
    const count = (taken.get(key) ?? 0) + 1;
    taken.set(key, count);
    return { path, folder, title: count === 1 ? wanted : `${wanted} (${count})` };
  });
  const links = new LinkMender(
    places,
    paths.filter((path) => !MARKDOWN.test(path)),
  );
  const isVault = [...archive.files.keys()].some((path) => OBSIDIAN_SETTINGS.test(path));
  const textOf = (bytes: Uint8Array): string =>
    isVault ? decodeText(bytes) : fromOutline(decodeText(bytes));
  const pages = places.map(
    (place): PlannedPage => ({ ...place, prepare: (bytes) => links.mend(place.path, textOf(bytes)) }),
  );
  // A folder that holds only attachments has nothing to show.
  const withFiles = new Set<string>();
  for (const path of paths) {
    for (let above = posix.dirname(path); !withFiles.has(above); above = posix.dirname(above))
      withFiles.add(above);
  }
  const empty = archive.folders.filter((path) => !withFiles.has(path) && !HIDDEN.test(`${path}/`));
  return { folders: empty.map(folderOf), pages };
}

function folderOf(path: string): string[] {
  const parts = path.split("/").filter((part) => part !== "." && !NOTION_WRAPPER.test(part));
  return parts.slice(0, limits.folderDepth).map((part) => nameOf(part, limits.folderName));
}

function nameOf(part: string, longest: number): string {
  const name = part.replace(NOTION_ID, "").replace(/[\r\n]+/g, " ");
  return cutTo(name.trim(), longest).trim() || UNTITLED;
}

export function decodeText(bytes: Uint8Array): string {
  const text = legacyHookDecode(bytes, "utf-8");
  if (text.includes("\0") || (text.includes("\uFFFD") && !isUtf8(bytes))) {
    throw new Skip("It is not UTF-8 or UTF-16 text. Save it as UTF-8 and import it again.");
  }
  return text.replace(/\r\n?/g, "\n");
}
