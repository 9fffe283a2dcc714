import { posix } from "node:path";
import { attachmentNameOf, isRemote, linkTargetOf } from "@wiki/contract/attachments";
import { comparable } from "@wiki/contract/fields";
import { FileFinder } from "./file-finder.ts";
import type { PlannedPage, PreparedPage } from "./plan.ts";

type Place = Pick<PlannedPage, "path" | "folder" | "title">;

// The target of a wikilink, of an inline link, of a link definition and of an HTML image.
const TARGET =
  /(?<=\[\[)[^[\]|#\\\n]{1,1000}|(?<=\]\(<)[^<>#\n]{1,2000}|(?<=\]\(|\]: )(?:[^\s()<#]|\([^\s()]{0,200}\)){1,2000}|(?<= src=")[^"<>#\n]{1,2000}/g;

/** On one page. Further links come in as they are written. */
const MOST_MENDED = 20_000;

/** Outline may link to the server that it was exported from, though the zip holds the file. */
const OUTLINE_UPLOAD = /\/uploads\/[0-9a-f-]{36}\/[0-9a-f-]{36}\/[^/]+$/;

/** The comparable names of all the files and pages that a page links to. */
export function linkedNames(text: string): Set<string> {
  return new Set([...text.matchAll(TARGET)].map(([target]) => comparable(attachmentNameOf(target))));
}

/** The relative paths in a page's Markdown links, by the comparable name of the file that each leads to. */
export function linkedPaths(text: string): Map<string, string> {
  const targets = [...text.matchAll(TARGET)]
    .filter(({ 0: target, index }) => text[index - 1] !== "[" && !isRemote(target))
    .map(([target]) => target.split("/").map(attachmentNameOf));
  return new Map(targets.map((parts) => [comparable(parts.at(-1) ?? ""), parts.join("/")]));
}

/** Finds the files that a page refers to, and rewrites only those links that would otherwise break. */
export class LinkMender {
  readonly #pages: Map<string, Place>;
  readonly #pagesBySlug: Map<string, Place>;
  readonly #files: FileFinder;

  constructor(pages: Place[], files: string[]) {
    this.#pages = new Map(pages.map((page) => [comparable(page.path), page]));
    this.#pagesBySlug = new Map(pages.map((page) => [slugOf(page.title), page]));
    this.#files = new FileFinder(files);
  }

  mend(pagePath: string, text: string): PreparedPage {
    const files = new Map<string, string>();
    const taken = new Set<string>();
    let links = 0;
    const body = text.replace(TARGET, (target, at: number) => {
      const remote = isRemote(target);
      const local = remote ? OUTLINE_UPLOAD.exec(target)?.[0] : target;
      if (!local || ++links > MOST_MENDED) return target;
      const spell = text[at - 1] === "[" ? (name: string): string => name : linkTargetOf;
      const written = attachmentNameOf(target);
      const parts = local.split("/").map(attachmentNameOf);
      const path = comparable(posix.join(posix.dirname(pagePath), ...parts));
      const beside = this.#files.at(path);

      // Outline links by `/doc/<slug>-<id>`, and Notion by file names that end in an id.
      // Notion names a view of a database `.csv` in links, and exports it as a page.
      const page =
        this.#pages.get(beside ? path : path.replace(/\.csv$/, ".md")) ??
        (target.startsWith("/doc/")
          ? this.#pagesBySlug.get(slugOf(written.replace(/-\w+$/, "")))
          : undefined);
      if (page) {
        const stillFits = comparable(written) === comparable(`${page.title}.md`);
        return stillFits ? target : `${[...page.folder, page.title].map(spell).join("/")}.md`;
      }

      const file = beside ?? (remote ? undefined : this.#files.endingIn(parts));
      if (!file) return target;
      const name = files.get(file) ?? freeName(posix.basename(file), taken);
      files.set(file, name);
      taken.add(comparable(name));
      return !remote && comparable(name) === comparable(written) ? target : spell(name);
    });
    return { body, files: [...files].map(([path, name]) => ({ path, name })) };
  }
}

function freeName(wanted: string, taken: Set<string>): string {
  const name = [...wanted].slice(-190).join("");
  return taken.has(comparable(name)) ? `${taken.size + 1} ${name}` : name;
}

function slugOf(title: string): string {
  return comparable(title)
    .normalize("NFD")
    .replace(/[^\p{L}\p{N}]/gu, "");
}
