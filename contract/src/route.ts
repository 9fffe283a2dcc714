import * as z from "zod";
import type { Topic } from "./live.ts";

/**
 * One operation as both sides see it. Its input is a single object: `:name` parts of the path come
 * from it, and the rest travels as the query (GET, uploads) or as the JSON body.
 */
export interface Route<Input extends z.ZodType = z.ZodType, Output extends z.ZodType = z.ZodType> {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: `/api/${string}`;
  summary: string;
  input: Input;
  output: Output;
  /** The changes that make the app fetch it again. An `id` in the input is of the first topic. */
  staleOn?: readonly Topic[];
  /** The request body is raw bytes, given to the operation as the input's `bytes`. */
  upload?: { contentType: string; maxBytes: number };
  /** How the route treats the refresh token, which browsers hold as a cookie. */
  refreshToken?: "issues" | "uses" | "ends";
  tool?: ToolListing;
}

export interface ToolListing {
  name: string;
  title: string;
  effect: "reads" | "adds" | "changes";
}

export type InputOf<R extends Route> = z.input<R["input"]>;
export type ParsedInputOf<R extends Route> = z.output<R["input"]>;
export type OutputOf<R extends Route> = z.output<R["output"]>;

export function route<Input extends z.ZodType, Output extends z.ZodType>(
  declared: Route<Input, Output>,
): Route<Input, Output> {
  return declared;
}

/** An agent's operation: an MCP tool, and the same call over plain HTTP. */
export function tool<Input extends z.ZodObject, Output extends z.ZodType>({
  description,
  input,
  output,
  ...listing
}: ToolListing & { description: string; input: Input; output: Output }): Route<Input, Output> {
  const path = `/api/agent/${listing.name}` as const;
  // A misspelled argument that was ignored would put a page in the wrong place without a word.
  const strict = input.strict() as unknown as Input;
  return { method: "POST", path, summary: description, input: strict, output, tool: listing };
}

export const Bytes = z.custom<Uint8Array>((value) => value instanceof Uint8Array, "Send a file.");

/** The output of a route that answers with a file instead of JSON. */
export const FileReply = z.object({
  fileName: z.string(),
  contentType: z.string(),
  content: z.custom<Uint8Array<ArrayBuffer> | ReadableStream<Uint8Array>>(),
});
export type FileReply = z.infer<typeof FileReply>;

/** Marks every answer of the API, so that the app can tell it from a captive portal's or a proxy's. */
export const OWN_ANSWER_HEADER = "X-Workspace-Wiki";
