import { comparable } from "@wiki/contract/fields";
import filenamify from "filenamify";

// File systems allow 255 bytes, and a character takes up to four.
const LONGEST = 60;

/** Hands out paths that are valid and distinct on Windows and macOS, which ignore case and composition. */
export class FileNames {
  readonly #nextNumber = new Map<string, number>();

  claim(folder: string, name: string, extension = ""): string {
    const fitting = Buffer.byteLength(name) > 4 * LONGEST ? [...name].slice(0, LONGEST).join("") : name;
    const valid =
      filenamify(fitting, { replacement: "-", maxLength: 4 * LONGEST }).replace(/^\.+|[. ]+$/g, "") ||
      "Untitled";
    const stem = folder ? `${folder}/${valid}` : valid;
    const key = comparable(stem + extension);
    let path = stem + extension;
    let number = this.#nextNumber.get(key) ?? 2;
    while (this.#nextNumber.has(comparable(path))) path = `${stem} (${number++})${extension}`;
    this.#nextNumber.set(comparable(path), 2).set(key, number);
    return path;
  }
}
