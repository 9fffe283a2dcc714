import { describe, expect, onTestFinished, test } from "vitest";
import { connectAgent, httpClient } from "../../../../testing/clients.ts";
import { allow, CALLBACK, oauthClient, register } from "../../../../testing/oauth.ts";
import { testWorkspace } from "../../../../testing/workspace.ts";
import { DAY, HOUR, MINUTE } from "../../core/clock.ts";

const workspace = testWorkspace();

const listTools = (token, { path = "/mcp", accept = "application/json, text/event-stream" } = {}) =>
  fetch(workspace.url + path, {
    method: "POST",
    redirect: "manual",
    headers: {
      "content-type": "application/json",
      accept,
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify({ jsonrpc: "2.0", id: 1, method: "tools/list" }),
  });
const statusWith = async ({ access_token }, options?) => (await listTools(access_token, options)).status;
const visit = (url) => fetch(url, { redirect: "manual" });
const INVALID_GRANT = { status: 400, error: "invalid_grant" };

async function connected(metadata = {}, changes = {}, terms = {}) {
  const owner = await workspace.signIn();
  const client = await oauthClient(workspace, metadata);
  return { owner, client, tokens: await client.connect(owner, changes, terms) };
}

function changeSetting(target, name, value) {
  const before = target[name];
  target[name] = value;
  onTestFinished(() => void Object.assign(target, { [name]: before }));
}

describe("requests that real clients make", () => {
  test.each(["localhost", "127.0.0.1", "[::1]"])(
    "1: a redirect to %s gains a port after registration",
    async (host) => {
      const { tokens } = await connected(
        { redirect_uris: [`http://${host}/callback`] },
        { redirect_uri: `http://${host}:53682/callback` },
      );
      expect(await statusWith(tokens)).toBe(200);
    },
  );

  test.each([undefined, "web"])(
    "2: a cursor:// redirect with application_type %s",
    async (application_type) => {
      const { tokens } = await connected({
        application_type,
        redirect_uris: ["cursor://anysphere.cursor-mcp/oauth/callback"],
      });
      expect(await statusWith(tokens)).toBe(200);
    },
  );

  test("3: one refresh token five times at once, and again minutes later", async () => {
    const { client, tokens } = await connected();
    const replies = await Promise.all([1, 2, 3, 4, 5].map(() => client.refresh(tokens.refresh_token)));
    workspace.advanceClock(10 * MINUTE);
    replies.push(await client.refresh(tokens.refresh_token));
    workspace.advanceClock(DAY);
    for (const reply of replies) {
      expect(reply.refresh_token).not.toBe(tokens.refresh_token);
      expect(await statusWith(await client.refresh(reply.refresh_token))).toBe(200);
    }
  });

  test("4: a refresh without resource", async () => {
    const { client, tokens } = await connected();
    expect(await statusWith(await client.refresh(tokens.refresh_token, { resource: undefined }))).toBe(200);
  });

  test("5: a refresh token comes without offline_access", async () => {
    const { client, tokens } = await connected({}, { scope: "read write" });
    expect((await client.refresh(tokens.refresh_token)).status).toBe(200);
  });

  test("6: a trailing slash on resource", async () => {
    expect(await statusWith((await connected({}, { resource: `${workspace.url}/mcp/` })).tokens)).toBe(200);
  });

  test.each(["", "/mcp"])("7: both discovery documents, followed by '%s'", async (suffix) => {
    const read = (name) => workspace.visitor().get(`/.well-known/oauth-${name}${suffix}`);
    expect(await read("protected-resource")).toMatchObject({
      resource: `${workspace.url}/mcp`,
      authorization_servers: [workspace.url],
    });
    expect(await read("authorization-server")).toMatchObject({
      issuer: workspace.url,
      code_challenge_methods_supported: ["S256"],
    });
  });

  test("8: a POST to /mcp/", async () => {
    expect(await statusWith((await connected()).tokens, { path: "/mcp/" })).toBe(200);
  });

  test.each(["application/json", "*/*"])("9: Accept: %s", async (accept) => {
    const response = await listTools((await connected()).tokens.access_token, { accept });
    expect((await response.json()).result.tools[0].name).toBe("start_run");
  });

  test("10: no draft-07 schema and no union at the top, in under 10,000 bytes", async () => {
    const text = await (await listTools((await connected()).tokens.access_token)).text();
    expect(text).not.toContain("draft-07");
    for (const { inputSchema, title, description, annotations } of JSON.parse(text).result.tools) {
      expect(inputSchema.type).toBe("object");
      expect(["oneOf", "anyOf", "allOf"].filter((keyword) => keyword in inputSchema)).toEqual([]);
      expect([title, description, annotations].every(Boolean)).toBe(true);
    }
    expect(Buffer.byteLength(text)).toBeLessThan(10_000);
  });
});

describe("what is refused", () => {
  test("a reused code, which also ends the connection that it made", async () => {
    const client = await oauthClient(workspace);
    const code = await client.code(await workspace.signIn());
    const tokens = await client.exchange(code);
    expect(await statusWith(tokens)).toBe(200);
    expect(await client.exchange(code)).toMatchObject(INVALID_GRANT);
    expect(await statusWith(tokens)).toBe(401);
  });

  test("a wrong verifier, redirect or client, and a late code", async () => {
    const owner = await workspace.signIn();
    const client = await oauthClient(workspace);
    const code = await client.code(owner);
    const other = await oauthClient(workspace);
    for (const change of [
      { code_verifier: "x".repeat(43) },
      { redirect_uri: `${CALLBACK}2` },
      { client_id: other.id },
    ])
      expect(await client.exchange(code, change)).toMatchObject(INVALID_GRANT);
    workspace.advanceClock(6 * MINUTE);
    expect(await client.exchange(code)).toMatchObject(INVALID_GRANT);
    expect((await owner.get("/api/connections")).items).toEqual([]);
  });

  test.each([
    { redirect_uri: "https://elsewhere.example/callback" },
    { redirect_uri: `${CALLBACK}/more` },
    { redirect_uri: "https://assistant.example:8443/callback" },
    { client_id: "nobody" },
    { code_challenge: undefined },
    { code_challenge_method: "plain" },
    { response_type: "token" },
    { resource: "https://elsewhere.example/mcp" },
  ])("authorizing with %o, which redirects nowhere", async (change) => {
    const response = await visit((await oauthClient(workspace)).authorizationUrl(change));
    expect([response.status, response.headers.get("location")]).toEqual([400, null]);
  });

  test("a bad request from a program on this device, which is told why", async () => {
    const client = await oauthClient(workspace, { redirect_uris: ["http://localhost/callback"] });
    const response = await visit(client.authorizationUrl({ resource: "https://elsewhere.example/mcp" }));
    expect(new URL(response.headers.get("location")).searchParams.get("error")).toBe("invalid_target");
  });

  test.each([
    "javascript:alert(1)",
    " JavaScript:1",
    "data:text/html,x",
    "http://assistant.example/",
    `${CALLBACK}#`,
    "/here",
  ])("registering the redirect %s", async (uri) => {
    expect(await register(workspace, { redirect_uris: [uri] })).toMatchObject({
      status: 400,
      error: "invalid_redirect_uri",
    });
  });

  test("a token for another audience", async () => {
    const { owner, client, tokens } = await connected();
    const resource = "https://elsewhere.example/mcp";
    expect((await client.exchange(await client.code(owner), { resource })).error).toBe("invalid_target");
    expect((await client.refresh(tokens.refresh_token, { resource })).error).toBe("invalid_target");
    expect(await statusWith({ access_token: owner.token })).toBe(401);
    expect(await statusWith({ access_token: tokens.refresh_token })).toBe(401);
    expect(await client.refresh(tokens.access_token)).toMatchObject(INVALID_GRANT);
    changeSetting(workspace.services, "publicUrl", "https://elsewhere.example");
    expect(await statusWith(tokens)).toBe(401);
  });

  test("an agent's token on an owner's route", async () => {
    const agent = httpClient(workspace, (await connected()).tokens.access_token);
    expect((await agent.request("POST", "/api/connections", { label: "More" })).status).toBe(403);
  });

  test.each([
    [
      "the owner",
      async ({ owner }) =>
        owner.delete(`/api/connections/${(await owner.get("/api/connections")).items[0].id}`),
    ],
    ["the client", ({ client, tokens }) => client.post("revoke", { token: tokens.refresh_token })],
  ])("a refresh after revocation by %s", async (_, revoke) => {
    const { owner, client, tokens } = await connected();
    await revoke({ owner, client, tokens });
    expect(await statusWith(tokens)).toBe(401);
    expect(await client.refresh(tokens.refresh_token)).toMatchObject(INVALID_GRANT);
    expect((await owner.get("/api/connections")).items).toEqual([]);
  });

  test("another client's refresh or revocation", async () => {
    const { tokens } = await connected();
    const other = await oauthClient(workspace);
    expect(await other.refresh(tokens.refresh_token)).toMatchObject(INVALID_GRANT);
    await other.post("revoke", { token: tokens.refresh_token });
    expect(await statusWith(tokens)).toBe(200);
  });

  test("a refresh token replayed after its grace, which ends the connection", async () => {
    const { client, tokens } = await connected();
    const next = await client.refresh(tokens.refresh_token);
    workspace.advanceClock(31 * MINUTE);
    expect(await client.refresh(tokens.refresh_token)).toMatchObject(INVALID_GRANT);
    expect(await statusWith(next)).toBe(401);
  });

  test("a confidential client without its secret", async () => {
    const { client, tokens } = await connected({ token_endpoint_auth_method: "client_secret_basic" });
    const fields = {
      grant_type: "refresh_token",
      refresh_token: tokens.refresh_token,
      client_secret: undefined,
    };
    expect(await client.post("token", fields)).toMatchObject({ status: 401, error: "invalid_client" });
    const authorization = `Basic ${btoa(`${client.id}:${client.secret}`)}`;
    expect((await client.post("token", { ...fields, client_id: undefined }, { authorization })).status).toBe(
      200,
    );
  });

  test("a flood of registrations", async () => {
    changeSetting(workspace.services.settings, "rateLimits", true);
    const replies = await Promise.all(Array.from({ length: 31 }, () => register(workspace)));
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
  });
});

test("a 401 leads to the metadata, under the name by which the server was reached", async () => {
  const url = workspace.url.replace("localhost", "127.0.0.1");
  const challenge = (await fetch(`${url}/mcp`, { method: "POST" })).headers.get("www-authenticate");
  const { resource } = await (await fetch(/resource_metadata="(.+?)"/.exec(challenge)[1])).json();
  expect(resource).toBe(`${url}/mcp`);
  expect(await statusWith((await connected({}, { resource })).tokens)).toBe(200);
});

test("the answer carries state and issuer, and a request is answered once", async () => {
  const owner = await workspace.signIn();
  const client = await oauthClient(workspace, { client_name: " Cla\u202eude\n" });
  const allowed = await allow(owner, client.authorizationUrl());
  expect(Object.fromEntries(allowed.searchParams)).toMatchObject({ state: "a b&c", iss: workspace.url });

  const id = (await visit(client.authorizationUrl({ scope: "read" }))).headers
    .get("location")
    .split("/")
    .at(-1);
  expect(await owner.get(`/api/consents/${id}`)).toEqual({
    clientName: "Claude",
    publisher: null,
    redirectUri: CALLBACK,
    redirectsTo: "site",
    level: "read",
  });
  expect((await owner.post(`/api/consents/${id}/deny`)).redirectUrl).toContain("error=access_denied&state=");
  expect((await owner.request("POST", `/api/consents/${id}/allow`, { label: "Late" })).status).toBe(404);
});

test("a grant is an ordinary connection, with the limits that the owner chose", async () => {
  const { owner, tokens } = await connected({}, {}, { label: "ChatGPT", level: "read" });
  const agent = await connectAgent(workspace, tokens.access_token);
  expect((await agent.refused("create_document", { title: "A", text: "" })).code).toBe("forbidden");
  expect(tokens.scope).toBe("read");
  expect((await owner.get("/api/connections")).items).toMatchObject([
    { kind: "oauth", label: "ChatGPT", level: "read", lastUsedAt: expect.any(String) },
  ]);
});

test("what has expired stops working and is pruned, while a grant in use lives on", async () => {
  const { client, tokens } = await connected();
  const unused = await oauthClient(workspace);
  await visit(unused.authorizationUrl());
  workspace.advanceClock(HOUR + MINUTE);
  expect(await statusWith(tokens)).toBe(401);
  workspace.advanceClock(30 * DAY);
  await workspace.runChore("prune-oauth");
  expect((await visit(unused.authorizationUrl())).status).toBe(400);
  const leftovers =
    "select from oauth_requests union all select from oauth_codes union all select from oauth_tokens where kind = 'access'";
  expect(await workspace.sql(leftovers)).toEqual([]);
  expect(await statusWith(await client.refresh(tokens.refresh_token))).toBe(200);
});
