import { comparable, cutTo } from "@wiki/contract/fields";
import filenamify from "filenamify";

// File systems allow 255 bytes, and a character takes up to four.
const LONGEST = 60;
const DEEPEST = 40;

/** Hands out paths that are valid and distinct on Windows and macOS, which ignore case and composition. */
export class FileNames {
  readonly #nextNumber = new Map<string, number>();
  /** Each folder's spelling, by its comparable path. */
  readonly #folders = new Map<string, string>();

  claimFolder(parent: string, name: string): string {
    const path = this.claim(parent, name);
    this.#folders.set(comparable(path), path);
    return path;
  }

  claim(folder: string, name: string, extension = ""): string {
    const stem = inside(folder, validName(name));
    const key = comparable(stem + extension);
    let path = stem + extension;
    let number = this.#nextNumber.get(key) ?? 2;
    while (this.#nextNumber.has(comparable(path))) path = `${stem} (${number++})${extension}`;
    this.#nextNumber.set(comparable(path), 2).set(key, number);
    return path;
  }

  /** This very path, case aside, or undefined if it is taken or not valid. */
  claimExactly(wanted: string): string | undefined {
    const parts = wanted.split("/");
    if (parts.length > DEEPEST || parts.some((part) => part !== validName(part).trim())) return undefined;
    let path = "";
    for (const [index, part] of parts.entries()) {
      const key = comparable(inside(path, part));
      const isFolder = index < parts.length - 1;
      const existing = isFolder ? this.#folders.get(key) : undefined;
      if (!existing && this.#nextNumber.has(key)) return undefined;
      path = existing ?? (isFolder ? this.claimFolder(path, part) : this.claim(path, part));
    }
    return path;
  }
}

function inside(folder: string, name: string): string {
  return folder ? `${folder}/${name}` : name;
}

function validName(name: string): string {
  const fitting = Buffer.byteLength(name) > 4 * LONGEST ? cutTo(name, LONGEST) : name;
  return (
    filenamify(fitting, { replacement: "-", maxLength: 4 * LONGEST }).replace(/^\.+|[. ]+$/g, "") ||
    "Untitled"
  );
}
