import * as z from "zod";
import { Nothing, text } from "./fields.ts";
import { MB } from "./limits.ts";
import { Bytes, FileReply, route } from "./route.ts";

export const importLimits = {
  uploadBytes: 256 * MB,
  unpackedBytes: 1024 * MB,
  files: 100_000,
  ratio: 200,
} as const;

/** The name of a file that becomes a page. */
export const MARKDOWN = /\.(md|markdown)$/i;

export const ImportReport = z.object({
  imported: z.int(),
  skipped: z.array(z.object({ path: z.string(), reason: z.string() })),
});
export type ImportReport = z.infer<typeof ImportReport>;

export const importFile = route({
  method: "POST",
  path: "/api/import",
  summary: "Import a zip, or one Markdown file whose `name` ends in .md.",
  input: z.object({ name: text(1000).default("import.zip"), bytes: Bytes }),
  output: ImportReport,
  upload: { contentType: "application/zip", maxBytes: importLimits.uploadBytes },
});

export const getImportProgress = route({
  method: "GET",
  path: "/api/import/progress",
  summary: "How far this server has come with the owner's import. `total` is 0 when it runs none.",
  input: Nothing,
  output: z.object({ done: z.int(), total: z.int() }),
});

export const exportWorkspace = route({
  method: "GET",
  path: "/api/export",
  summary: "A zip of everything: pages as Markdown in their folders, the rest as JSON.",
  input: Nothing,
  output: FileReply,
});
