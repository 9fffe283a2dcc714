import { comparable } from "@wiki/contract/fields";

const MOST_PARTS = 8;

/** Finds an archive's file by the end of its path, since a link may start at the vault's top or give only a name. */
export class FileFinder {
  readonly #byPath = new Map<string, string>();
  readonly #byEnding = new Map<string, { path: string; isOnly: boolean }>();

  constructor(paths: string[]) {
    for (const path of paths) {
      this.#byPath.set(comparable(path), path);
      for (const ending of endingsOf(path.split("/"))) {
        const other = this.#byEnding.get(ending)?.path;
        const nearestToTop = other && depthOf(other) <= depthOf(path) ? other : path;
        this.#byEnding.set(ending, { path: nearestToTop, isOnly: !other });
      }
    }
  }

  at(path: string): string | undefined {
    return this.#byPath.get(comparable(path));
  }

  /** Of several files that end so, the one nearest to the top. A link whose folders are wrong must leave no doubt. */
  endingIn(parts: string[]): string | undefined {
    const [whole, ...shorter] = endingsOf(parts.filter((part) => !/^\.{0,2}$/.test(part))).map((ending) =>
      this.#byEnding.get(ending),
    );
    return (whole ?? shorter.find((file) => file?.isOnly))?.path;
  }
}

/** Longest first. */
function endingsOf(parts: string[]): string[] {
  return parts.slice(-MOST_PARTS).map((_, start, last) => comparable(last.slice(start).join("/")));
}

function depthOf(path: string): number {
  return path.split("/").length;
}
