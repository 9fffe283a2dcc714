import type { Manifest } from "./manifest.ts";

/** A page of an archive, before its text is read. */
export interface PlannedPage {
  path: string;
  title: string;
  /** The names of its folders, from the top down. */
  folder: string[];
  /** Gives the text to store and the archive's files to attach, or throws a `Skip`. */
  prepare(bytes: Uint8Array): { body: string; files: { path: string; name: string }[] };
  /** What our own export knows of it besides. */
  exported?: Manifest["pages"][number];
}

export interface Plan {
  folders: string[][];
  pages: PlannedPage[];
}

/** Leaves one file out, for the reason in its message. */
export class Skip extends Error {}
