import { type ErrorCode, ErrorReply } from "@wiki/contract/errors";
import { TOO_LARGE_MESSAGE } from "@wiki/contract/limits";
import { FileReply, type InputOf, type OutputOf, OWN_ANSWER_HEADER, type Route } from "@wiki/contract/route";
import { serverUrl } from "./device";
import { useNetwork } from "./network.ts";

const TIMEOUT_MS = 30_000;
const FILE_TIMEOUT_MS = 15 * 60_000;

export class ApiError extends Error {
  /** `offline` is anything but an answer from our own server. */
  readonly code: ErrorCode | "offline";
  readonly details: Record<string, unknown> | undefined;

  constructor(code: ApiError["code"], message: string, details?: Record<string, unknown>) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

/** A route that answers with a file gives its bytes. */
export type ReplyOf<R extends Route> = OutputOf<R> extends FileReply ? ArrayBuffer : OutputOf<R>;

/** One request, with no retry. A captive portal's page, redirect or 401 counts as being offline. */
export async function send<R extends Route>(
  route: R,
  input: InputOf<R>,
  accessToken?: string,
): Promise<ReplyOf<R>> {
  const wantsFile = route.output === FileReply;
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), route.upload || wantsFile ? FILE_TIMEOUT_MS : TIMEOUT_MS);
  const { url, body } = encode(route, input as Record<string, unknown>);
  let response: Response;
  let reply: unknown;
  try {
    response = await fetch(url, {
      method: route.method,
      body,
      redirect: "manual",
      signal: timeout.signal,
      headers: {
        "content-type": route.upload?.contentType ?? "application/json",
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
    });
    if (response.headers.has(OWN_ANSWER_HEADER))
      reply = await (wantsFile && response.ok ? response.arrayBuffer() : response.json());
  } catch {
    throw wentOffline();
  } finally {
    clearTimeout(timer);
  }
  if (reply === undefined)
    throw response.status === 413 ? new ApiError("too_large", TOO_LARGE_MESSAGE) : wentOffline();
  useNetwork.setState({ online: true });
  if (response.ok) return reply as ReplyOf<R>;
  const { code, message, details } = ErrorReply.parse(reply).error;
  throw new ApiError(code, message, details);
}

function wentOffline(): ApiError {
  useNetwork.setState({ online: false });
  return new ApiError("offline", "The server cannot be reached. Check your connection and try again.");
}

function encode(
  { method, path, upload }: Route,
  input: Record<string, unknown>,
): { url: string; body?: BodyInit } {
  const { bytes, ...fields } = input;
  const filled = path.replace(/:(\w+)/g, (_, name: string) => {
    const value = encodeURIComponent(String(fields[name]));
    delete fields[name];
    return value;
  });
  if (method !== "GET" && !upload) return { url: serverUrl() + filled, body: JSON.stringify(fields) };
  const given = Object.entries(fields).flatMap(([name, value]) =>
    value === undefined || value === null ? [] : [[name, String(value)]],
  );
  const query = new URLSearchParams(given).toString();
  return { url: serverUrl() + filled + (query && `?${query}`), body: bytes as BodyInit | undefined };
}
