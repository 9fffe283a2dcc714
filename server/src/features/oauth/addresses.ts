import { isLoopback } from "@wiki/contract/connections";
import { OAuthError } from "./errors.ts";

/** Schemes that a browser runs or opens by itself instead of handing them to an app. */
const BROWSER_SCHEMES =
  /^(javascript|vbscript|data|blob|file|filesystem|about|view-source|intent|ftp|wss?):$/;

/** HTTPS, plain HTTP on this device, or an app's own scheme such as `cursor://`. */
export function isSafeRedirect(uri: string): boolean {
  const url = URL.parse(uri);
  if (!url || /[#\s\p{Cc}]/u.test(uri) || url.username || url.password) return false;
  return url.protocol === "http:" ? isLoopback(url.hostname) : !BROWSER_SCHEMES.test(url.protocol);
}

/** Redirects match exactly, except that a program on this device listens on whichever port is free. */
export function isRegistered(uri: string, registered: readonly string[]): boolean {
  return isSafeRedirect(uri) && registered.map(withoutLoopbackPort).includes(withoutLoopbackPort(uri));
}

function withoutLoopbackPort(uri: string): string {
  const url = new URL(uri);
  if (url.protocol !== "http:") return uri;
  url.port = "";
  return url.href;
}

export function leadsToDevice(redirectUri: string): boolean {
  const { protocol, hostname } = new URL(redirectUri);
  return protocol !== "https:" || isLoopback(hostname);
}

/** A server on this device is the same one under each of the device's names. */
export function isOwnOrigin(publicUrl: string, url: URL): boolean {
  const own = new URL(publicUrl);
  if (isLoopback(url.hostname) && isLoopback(own.hostname)) own.hostname = url.hostname;
  return url.origin === own.origin;
}

/** There is one audience, so a request that names none gets it. */
export function requireOwnResource(publicUrl: string, resource: string | undefined): void {
  if (resource === undefined) return;
  const url = URL.parse(resource);
  if (url && isOwnOrigin(publicUrl, url) && /^\/(mcp\/?)?$/.test(url.pathname) && !url.hash) return;
  throw new OAuthError(
    "invalid_target",
    `This server issues tokens only for ${publicUrl}/mcp. Connect to that URL.`,
  );
}

/** The redirect that carries the server's answer to the client. */
export function answerUrl(
  issuer: string,
  { redirectUri, state }: { redirectUri: string; state: string | undefined },
  answer: Record<string, string>,
): string {
  const url = new URL(redirectUri);
  for (const [name, value] of Object.entries({ ...answer, state, iss: issuer }))
    if (value !== undefined) url.searchParams.set(name, value);
  return url.href;
}
