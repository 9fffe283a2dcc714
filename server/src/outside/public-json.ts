import { lookup } from "node:dns";
import { once } from "node:events";
import type { IncomingMessage } from "node:http";
import { get } from "node:https";
import { isIP, type LookupFunction } from "node:net";
import ipaddr from "ipaddr.js";

const MAX_BYTES = 16 * 1024;
const NOT_PUBLIC = "its address is not a public one";

/** Its message completes "It could not be read, because …". */
export class FetchRefused extends Error {}

export function isPublicAddress(address: string): boolean {
  const parsed = ipaddr.process(address);
  // Only 2000::/3 is handed out for global use. The rest has forms that embed an IPv4 address.
  return (
    parsed.range() === "unicast" && (parsed.kind() === "ipv4" || parsed.match(ipaddr.parseCIDR("2000::/3")))
  );
}

/** The socket connects to the very addresses that were checked, so DNS cannot change its answer in between. */
const publicLookup: LookupFunction = (hostname, options, done) =>
  lookup(hostname, options, (error, found, family) => {
    if (error) return done(error, found, family);
    const addresses = typeof found === "string" ? [found] : found.map(({ address }) => address);
    done(addresses.every(isPublicAddress) ? null : new FetchRefused(NOT_PUBLIC), found, family);
  });

/** Fetches a small JSON document from a URL that a stranger chose. It follows no redirect. */
export async function fetchPublicJson(
  url: URL,
  { privateHosts, timeoutMs = 5000 }: { privateHosts: readonly string[]; timeoutMs?: number },
): Promise<unknown> {
  if (url.protocol !== "https:") throw new FetchRefused("it is not served over HTTPS");
  const guarded = !privateHosts.includes(url.host);
  // Node looks nothing up for a literal address.
  const literal = url.hostname.replace(/^\[|\]$/g, "");
  if (guarded && isIP(literal) && !isPublicAddress(literal)) throw new FetchRefused(NOT_PUBLIC);

  const signal = AbortSignal.timeout(timeoutMs);
  const request = get(url, {
    agent: false,
    signal,
    lookup: guarded ? publicLookup : undefined,
    headers: { accept: "application/json", "user-agent": "workspace-wiki" },
  });
  try {
    const [response] = await once(request, "response");
    return JSON.parse(await readCapped(response));
  } catch (cause) {
    if (cause instanceof FetchRefused) throw cause;
    if (cause instanceof SyntaxError) throw new FetchRefused("it is not JSON");
    throw new FetchRefused(signal.aborted ? "its host took too long" : "no secure connection could be made", {
      cause,
    });
  } finally {
    request.destroy();
  }
}

async function readCapped(response: IncomingMessage): Promise<string> {
  if (response.statusCode !== 200)
    throw new FetchRefused(`its host answered with status ${response.statusCode}`);
  let body = Buffer.alloc(0);
  for await (const chunk of response) {
    body = Buffer.concat([body, chunk]);
    if (body.length > MAX_BYTES) throw new FetchRefused(`it is larger than ${MAX_BYTES / 1024} KB`);
  }
  return new TextDecoder().decode(body);
}
