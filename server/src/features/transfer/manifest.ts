import { AuthorKind } from "@wiki/contract/author";
import { DocumentKind, Title } from "@wiki/contract/documents";
import { Id, name, Timestamp, Version } from "@wiki/contract/fields";
import { FolderName } from "@wiki/contract/folders";
import { limits } from "@wiki/contract/limits";
import * as z from "zod";

/** Obsidian ignores folders whose name begins with a dot. */
export const RECORDS = ".workspace-wiki";
export const MANIFEST = `${RECORDS}/manifest.json`;

export const Time = Timestamp.transform((time) => new Date(time).toISOString()).refine(
  (time) => /^(19|2\d)\d\d-/.test(time),
  "This date is out of range.",
);
/** Leaves room for the versions to come. */
export const Ordinal = Version.max(1_000_000_000);
export const Reference = Id.nullable().default(null);

/** What file names cannot say: true titles and folder names, and which files belong to which page. */
export const Manifest = z.object({
  format: z.literal(1, "This export is from a newer release. Upgrade the server first."),
  folders: z.array(z.object({ id: Id, names: z.array(FolderName).min(1).max(limits.folderDepth) })),
  pages: z.array(
    z.object({
      id: Id,
      path: z.string(),
      title: Title,
      folderId: Id.nullable(),
      kind: DocumentKind,
      authorKind: AuthorKind,
      createdAt: Time,
      updatedAt: Time,
      deletedAt: Time.nullable(),
      // Exports of 0.1.0 lack these four.
      createdByConnectionId: Reference,
      version: Ordinal.optional(),
      seenVersion: Ordinal.optional(),
      /** Of the file as exported. History leads back from that text alone. */
      sha256: z.string().optional(),
      files: z.array(z.object({ path: z.string(), name: name(210) })),
    }),
  ),
});
export type Manifest = z.infer<typeof Manifest>;
