import { AuthorKind } from "@wiki/contract/author";
import { DocumentKind, Title } from "@wiki/contract/documents";
import { Id, name, Timestamp } from "@wiki/contract/fields";
import { FolderName } from "@wiki/contract/folders";
import * as z from "zod";

/** Obsidian ignores folders whose name begins with a dot. */
export const RECORDS = ".workspace-wiki";
export const MANIFEST = `${RECORDS}/manifest.json`;

/** What file names cannot say: true titles and folder names, and which files belong to which page. */
export const Manifest = z.object({
  format: z.literal(1, "This export is from a newer release. Upgrade the server first."),
  folders: z.array(z.object({ id: Id, names: z.array(FolderName) })),
  pages: z.array(
    z.object({
      id: Id,
      path: z.string(),
      title: Title,
      folderId: Id.nullable(),
      kind: DocumentKind,
      authorKind: AuthorKind,
      createdAt: Timestamp,
      updatedAt: Timestamp,
      deletedAt: Timestamp.nullable(),
      files: z.array(z.object({ path: z.string(), name: name(210) })),
    }),
  ),
});
export type Manifest = z.infer<typeof Manifest>;
