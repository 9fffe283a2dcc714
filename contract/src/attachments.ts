import * as z from "zod";
import { ById, Id, listOf, Nothing, name, Timestamp } from "./fields.ts";
import { MB } from "./limits.ts";
import { Bytes, FileReply, route } from "./route.ts";

export const attachmentLimits = { bytes: 10 * MB, perPage: 500 } as const;
export const FILE_TOO_LARGE_MESSAGE = "A file can be at most 10 MB.";
export const TOO_MANY_FILES_MESSAGE = `A page holds at most ${attachmentLimits.perPage} files.`;

const FileName = name(200).refine((value) => !/[/\\]/.test(value), "A file's name has no slash.");
const ByName = ById.extend({ name: FileName });

const IMAGE_TYPES: Record<string, string> = {
  png: "image/png",
  jpg: "image/jpeg",
  jpeg: "image/jpeg",
  gif: "image/gif",
  webp: "image/webp",
  avif: "image/avif",
  bmp: "image/bmp",
  svg: "image/svg+xml",
};

export function imageTypeOf(fileName: string): string | undefined {
  const extension = fileName.slice(fileName.lastIndexOf(".") + 1).toLowerCase();
  return Object.hasOwn(IMAGE_TYPES, extension) ? IMAGE_TYPES[extension] : undefined;
}

/** A page finds its files by the last part of a link's path, however that is escaped. */
export function attachmentNameOf(target: string): string {
  const last =
    target
      .replace(/[?#].*/, "")
      .split("/")
      .at(-1) ?? "";
  try {
    return decodeURIComponent(last);
  } catch {
    return last;
  }
}

/** How a Markdown link spells a name, so that `attachmentNameOf` gives it back. */
export function linkTargetOf(name: string): string {
  return encodeURIComponent(name).replaceAll("(", "%28").replaceAll(")", "%29");
}

/** Whether a link leads out of the wiki: it names a scheme or a host. */
export function isRemote(target: string): boolean {
  return /^([a-z][\w+.-]*:|\/\/)/i.test(target);
}

export const Attachment = z.object({ id: Id, name: z.string(), size: z.int(), createdAt: Timestamp });
export type Attachment = z.infer<typeof Attachment>;

export const listAttachments = route({
  method: "GET",
  path: "/api/documents/:id/attachments",
  summary: "A page's images and files.",
  input: ById,
  output: listOf(Attachment),
  staleOn: ["documents"],
});

export const attachFile = route({
  method: "POST",
  path: "/api/documents/:id/attachments",
  summary: "Attach a file to a page. A name that another file has is given a number.",
  input: ByName.extend({ bytes: Bytes }),
  output: Attachment,
  upload: { contentType: "application/octet-stream", maxBytes: attachmentLimits.bytes },
});

export const getAttachment = route({
  method: "GET",
  path: "/api/documents/:id/attachments/:name",
  summary: "Download a page's file.",
  input: ByName,
  output: FileReply,
});

export const deleteAttachment = route({
  method: "DELETE",
  path: "/api/documents/:id/attachments/:name",
  summary: "Delete a page's file.",
  input: ByName,
  output: Nothing,
});
