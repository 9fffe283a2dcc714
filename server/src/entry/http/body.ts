import type { IncomingMessage } from "node:http";
import { KB, limits, MB } from "@wiki/contract/limits";
import type { Context } from "hono";
import { AppError } from "../../core/errors.ts";

const utf8 = new TextDecoder("utf-8", { fatal: true });

/** Reads from Node's own stream, which is several times cheaper than building a web stream. */
export async function readBytes(c: Context, maxBytes: number): Promise<Buffer> {
  const tooLarge = (): AppError =>
    new AppError(
      "too_large",
      `This request is larger than the limit of ${maxBytes < MB ? `${maxBytes / KB} KB` : `${maxBytes / MB} MB`}.`,
    );
  if (Number(c.req.header("content-length")) > maxBytes) throw tooLarge();
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of (c.env.incoming as IncomingMessage).iterator({ destroyOnReturn: false })) {
    size += chunk.length;
    if (size > maxBytes) throw tooLarge();
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** An empty body reads as an empty object. */
export async function readJson(c: Context, maxBytes: number = limits.requestBytes): Promise<object> {
  const bytes = await readBytes(c, maxBytes);
  const value = bytes.length === 0 ? {} : parse(bytes);
  if (typeof value === "object" && value !== null) return value;
  throw new AppError("invalid", "The request body must be a JSON object.");
}

function parse(bytes: Buffer): unknown {
  try {
    return JSON.parse(utf8.decode(bytes));
  } catch {
    throw new AppError("invalid", "The request body is not valid JSON in UTF-8.");
  }
}
