import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Client, StreamableHTTPClientTransport } from "@modelcontextprotocol/client";
import { Client as OldClient } from "@modelcontextprotocol/sdk/client/index.js";
import { StreamableHTTPClientTransport as OldTransport } from "@modelcontextprotocol/sdk/client/streamableHttp.js";
import { connectAgent } from "../testing/clients.ts";
import { httpsSite } from "../testing/https-site.ts";
import { oauthClient } from "../testing/oauth.ts";
import { startProcess } from "../testing/process.ts";
import { test as base, expect } from "./fixtures.ts";

const METADATA = {
  client_name: "Desk Assistant",
  redirect_uris: ["http://127.0.0.1/callback"],
  token_endpoint_auth_method: "none",
};

/** `assistant` is the client's side: its metadata document, and a page to return to. */
const test = base.extend({
  assistant: [
    async ({ browserName: _ }, use) => {
      const site = await httpsSite(({ url }, response) =>
        response.end(JSON.stringify({ ...METADATA, client_id: `https://${site.host}${url}` })),
      );
      const home = createServer((_request, response) =>
        response.writeHead(200, { "content-type": "text/html" }).end("Back"),
      );
      await once(home.listen(0, "127.0.0.1"), "listening");
      await use({ site, callback: `http://127.0.0.1:${home.address().port}/callback` });
      site.stop();
      home.close().closeAllConnections();
    },
    { scope: "worker" },
  ],
  server: [
    async ({ assistant: { site } }, use) => {
      const folder = mkdtempSync(join(tmpdir(), "wiki-e2e-"));
      const server = await startProcess({
        DATA_DIR: join(folder, "data"),
        OAUTH_PRIVATE_CLIENT_HOSTS: site.host,
        NODE_EXTRA_CA_CERTS: site.certificateFile,
      });
      await use(server);
      await server.stop("SIGKILL");
      rmSync(folder, { recursive: true, force: true });
    },
    { scope: "worker", timeout: 120_000 },
  ],
});
test.describe.configure({ mode: "default" });

function providerFor(page, redirectUrl, clientMetadataUrl) {
  const saved = {};
  const provider = {
    redirectUrl,
    clientMetadataUrl,
    clientMetadata: METADATA,
    redirectToAuthorization: (url) => page.goto(url.href),
  };
  for (const name of ["clientInformation", "tokens", "codeVerifier", "discoveryState"]) {
    provider[name] = () => saved[name];
    provider[`save${name[0].toUpperCase()}${name.slice(1)}`] = (value) =>
      void Object.assign(saved, { [name]: value });
  }
  return provider;
}

const info = { name: "tests", version: "1" };
const generations = {
  old: { client: () => new OldClient(info), Transport: OldTransport, answer: (query) => query.get("code") },
  new: {
    client: () => new Client(info, { versionNegotiation: { mode: { pin: "2026-07-28" } } }),
    Transport: StreamableHTTPClientTransport,
    answer: (query) => query,
  },
};

for (const [generation, { client, Transport, answer }] of Object.entries(generations)) {
  for (const registration of ["dynamic registration", "a metadata document"]) {
    test(`the ${generation} official client connects through sign-in and consent, by ${registration}`, async ({
      page,
      server,
      assistant,
    }) => {
      const owner = await server.signIn();
      const work = await owner.post("/api/folders", { name: "Work" });
      await owner.writePage("Plan", "", work.id);
      await owner.writePage("Diary");
      const documentUrl =
        registration === "a metadata document" ? `https://${assistant.site.host}/client.json` : undefined;
      const authProvider = providerFor(page, assistant.callback, documentUrl);
      const transport = () => new Transport(new URL("/mcp", server.url), { authProvider });
      const first = transport();
      await expect(client().connect(first)).rejects.toThrow();

      await page.getByLabel("E-mail address").fill(owner.email);
      await page.getByRole("button", { name: "E-mail me a link" }).click();
      await page.getByLabel("Eight-digit code").waitFor();
      await page.goto("about:blank");
      await page.goto(/http\S+/.exec((await server.lastMailTo(owner.email)).text)[0]);
      await page.getByRole("button", { name: "Continue" }).click();

      await expect(page.getByRole("heading", { name: "Connect Desk Assistant?" })).toBeVisible();
      await expect(page.getByText(assistant.callback)).toBeVisible();
      await expect(
        page.getByText(documentUrl ? `published by ${assistant.site.host}` : "nobody has checked"),
      ).toBeVisible();
      await page.getByRole("radio", { name: "Chosen folders" }).click();
      await page.getByRole("checkbox", { name: "Work" }).click();
      await page.getByRole("button", { name: "Allow" }).click();
      await page.waitForURL(`${assistant.callback}?*`);
      await first.finishAuth(answer(new URL(page.url()).searchParams));

      const agent = client();
      await agent.connect(transport());
      const { structuredContent } = await agent.callTool({ name: "list_documents", arguments: {} });
      await agent.close();
      expect(structuredContent.documents.map(({ title }) => title)).toEqual(["Plan"]);
    });
  }
}

test("the consent screen cannot be framed, and Deny tells the client", async ({
  page,
  server,
  assistant,
  owner,
}) => {
  const client = await oauthClient(server, { redirect_uris: [assistant.callback] });
  await page.goto(client.authorizationUrl());
  const consentUrl = page.url();
  await page.goto(assistant.callback);
  const refusal = page.waitForEvent("requestfailed", (request) => request.url() === consentUrl);
  await page.setContent(`<iframe src="${consentUrl}"></iframe>`);
  expect((await refusal).failure().errorText).toBe("net::ERR_BLOCKED_BY_RESPONSE");

  await page.goto(client.authorizationUrl());
  await page.getByRole("button", { name: "Deny" }).click();
  await page.waitForURL(/error=access_denied/);
  expect((await owner.get("/api/connections")).items).toEqual([]);
});

test("set-up warns of localhost, and shows the agent's first call live", async ({ page, server, owner }) => {
  await page.goto("/connections");
  await page.getByRole("button", { name: "Connect ChatGPT" }).click();
  await expect(page.getByText(`it cannot reach ${server.url}`)).toBeVisible();
  await page.getByRole("button", { name: "Done" }).click();

  await page.getByRole("button", { name: "Connect Codex" }).click();
  await expect(page.getByTestId("Command")).toHaveText(
    `codex mcp add workspace-wiki --url ${server.url}/mcp`,
  );
  const { access_token } = await (await oauthClient(server)).connect(owner, {}, { label: "Codex" });
  await expect(page.getByText("Waiting for it to connect")).toBeVisible();
  await connectAgent(server, access_token);
  await expect(page.getByText("Codex is connected")).toBeVisible();
});

test("acceptance check 12: a revoked token's next call gets 401", async ({ page, server, owner: _ }) => {
  await page.goto("/connections");
  await page.getByRole("button", { name: "New token" }).click();
  await page.getByLabel("Label").fill("Script");
  await page.getByRole("button", { name: "Make token" }).click();
  const headers = { authorization: `Bearer ${await page.getByTestId("Token").textContent()}` };
  const data = { jsonrpc: "2.0", id: 1, method: "ping" };
  const status = async () => (await page.request.post(`${server.url}/mcp`, { headers, data })).status();
  expect(await status()).toBe(200);
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("button", { name: "Revoke Script" }).click();
  await page.getByRole("button", { name: "Revoke", exact: true }).click();
  await expect(page.getByText("Which assistant do you use?")).toBeVisible();
  expect(await status()).toBe(401);
});
