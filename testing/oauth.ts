import { hash, randomBytes } from "node:crypto";

export const CALLBACK = "https://assistant.example/callback";

export async function register(server, metadata = {}) {
  const response = await fetch(`${server.url}/oauth/register`, {
    method: "POST",
    body: JSON.stringify({ client_name: "Assistant", redirect_uris: [CALLBACK], ...metadata }),
  });
  return { status: response.status, ...(await response.json()) };
}

const formOf = (fields) =>
  new URLSearchParams(Object.entries(fields).filter(([, value]) => value !== undefined));

/** Answers as the consent screen does, and returns where the browser would go. */
export async function allow(owner, authorizationUrl, terms = {}) {
  const response = await fetch(authorizationUrl, { redirect: "manual" });
  const id = response.headers.get("location")?.split("/consent/")[1];
  if (!id) throw new Error(`No consent was asked for: ${await response.text()}`);
  return new URL(
    (await owner.post(`/api/consents/${id}/allow`, { label: "Assistant", ...terms })).redirectUrl,
  );
}

/** A registered OAuth client whose every parameter can be changed, or left out as `undefined`. */
export async function oauthClient(server, metadata = {}) {
  const { client_id, client_secret, redirect_uris } = await register(server, metadata);
  const code_verifier = randomBytes(32).toString("base64url");
  const shared = { client_id, redirect_uri: redirect_uris[0], resource: `${server.url}/mcp` };
  const client = {
    id: client_id,
    secret: client_secret,
    authorizationUrl: (changes = {}) =>
      `${server.url}/oauth/authorize?${formOf({
        ...shared,
        response_type: "code",
        state: "a b&c",
        code_challenge: hash("sha256", code_verifier, "base64url"),
        code_challenge_method: "S256",
        ...changes,
      })}`,
    async post(endpoint, fields, headers?) {
      const body = formOf({ ...shared, client_secret, ...fields });
      const response = await fetch(`${server.url}/oauth/${endpoint}`, { method: "POST", body, headers });
      return { status: response.status, ...(await response.json()) };
    },
    code: async (owner, changes = {}, terms = {}) =>
      (await allow(owner, client.authorizationUrl(changes), terms)).searchParams.get("code"),
    exchange: (code, changes = {}) =>
      client.post("token", { grant_type: "authorization_code", code, code_verifier, ...changes }),
    refresh: (refresh_token, changes = {}) =>
      client.post("token", {
        grant_type: "refresh_token",
        refresh_token,
        redirect_uri: undefined,
        ...changes,
      }),
    connect: async (owner, changes = {}, terms = {}) =>
      client.exchange(await client.code(owner, changes, terms), changes),
  };
  return client;
}
