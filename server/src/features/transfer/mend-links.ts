import { posix } from "node:path";
import { attachmentNameOf } from "@wiki/contract/attachments";
import { comparable } from "@wiki/contract/fields";
import type { PlannedPage, PreparedPage } from "./plan.ts";

type Place = Pick<PlannedPage, "path" | "folder" | "title">;

// The target of a wikilink, of an inline link and of a link definition.
const TARGET =
  /(?<=\[\[)[^[\]|#\\\n]{1,1000}|(?<=\]\(<)[^<>#\n]{1,2000}|(?<=\]\(|\]: )(?:[^\s()<#]|\([^\s()]{0,200}\)){1,2000}/g;

/** On one page. Further links come in as they are written. */
const MOST_MENDED = 20_000;

const REMOTE = /^[a-z][\w+.-]*:|^\/\//i;

/** The relative paths in a page's Markdown links, by the comparable name of the file that each leads to. */
export function linkedPaths(text: string): Map<string, string> {
  const targets = [...text.matchAll(TARGET)]
    .filter(({ 0: target, index }) => text[index - 1] !== "[" && !REMOTE.test(target))
    .map(([target]) => target.split("/").map(attachmentNameOf));
  return new Map(targets.map((parts) => [comparable(parts.at(-1) ?? ""), parts.join("/")]));
}

/** Finds the files that a page refers to, and rewrites only those links that would otherwise break. */
export class LinkMender {
  readonly #pages: Map<string, Place>;
  readonly #pagesBySlug: Map<string, Place>;
  readonly #files: Map<string, string>;
  readonly #filesByName: Map<string, string>;

  constructor(pages: Place[], files: string[]) {
    this.#pages = new Map(pages.map((page) => [comparable(page.path), page]));
    this.#pagesBySlug = new Map(pages.map((page) => [slugOf(page.title), page]));
    this.#files = new Map(files.map((path) => [comparable(path), path]));
    this.#filesByName = new Map(files.map((path) => [comparable(posix.basename(path)), path]));
  }

  mend(pagePath: string, text: string): PreparedPage {
    const files = new Map<string, string>();
    const taken = new Set<string>();
    let links = 0;
    const body = text.replace(TARGET, (target, at: number) => {
      if (REMOTE.test(target) || ++links > MOST_MENDED) return target;
      const spell = text[at - 1] === "[" ? (name: string): string => name : escapeName;
      const written = attachmentNameOf(target);
      const path = comparable(
        posix.join(posix.dirname(pagePath), ...target.split("/").map(attachmentNameOf)),
      );

      // Outline links by `/doc/<slug>-<id>`, and Notion by file names that end in an id.
      const page =
        this.#pages.get(path) ??
        (target.startsWith("/doc/")
          ? this.#pagesBySlug.get(slugOf(written.replace(/-\w+$/, "")))
          : undefined);
      if (page) {
        const stillFits = comparable(written) === comparable(`${page.title}.md`);
        return stillFits ? target : `${[...page.folder, page.title].map(spell).join("/")}.md`;
      }

      const file = this.#files.get(path) ?? this.#filesByName.get(comparable(written));
      if (!file) return target;
      const name = files.get(file) ?? freeName(posix.basename(file), taken);
      files.set(file, name);
      taken.add(comparable(name));
      return comparable(name) === comparable(written) ? target : spell(name);
    });
    return { body, files: [...files].map(([path, name]) => ({ path, name })) };
  }
}

function freeName(wanted: string, taken: Set<string>): string {
  const name = [...wanted].slice(-190).join("");
  return taken.has(comparable(name)) ? `${taken.size + 1} ${name}` : name;
}

function escapeName(name: string): string {
  return encodeURIComponent(name).replaceAll("(", "%28").replaceAll(")", "%29");
}

function slugOf(title: string): string {
  return comparable(title)
    .normalize("NFD")
    .replace(/[^\p{L}\p{N}]/gu, "");
}
