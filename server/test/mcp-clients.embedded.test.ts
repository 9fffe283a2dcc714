import { spawn } from "node:child_process";
import { once } from "node:events";
import { globSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { createServer, request } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createMCPClient } from "@ai-sdk/mcp";
import { Client } from "@modelcontextprotocol/sdk/client/index.js";
import { StdioClientTransport } from "@modelcontextprotocol/sdk/client/stdio.js";
import { MCPServerStreamableHttp } from "@openai/agents-core";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { allow, register } from "../../testing/oauth.ts";
import { testWorkspace } from "../../testing/workspace.ts";

const BIN = join(import.meta.dirname, "../../node_modules/.bin");
const workspace = testWorkspace();
const scratch = mkdtempSync(join(tmpdir(), "wiki-clients-"));
let owner;
let url;
let authorization;
// The conformance suite cannot send a token, so this adds one.
const proxy = createServer((incoming, outgoing) => {
  const onward = request(url, { method: incoming.method, headers: { ...incoming.headers, authorization } });
  incoming
    .pipe(onward)
    .on("response", (reply) => reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers)));
});

beforeAll(async () => {
  owner = await workspace.signIn();
  await owner.writePage("Harbour plan");
  const connection = await owner.post("/api/connections", { label: "Clients" });
  url = connection.url;
  authorization = `Bearer ${connection.token}`;
  await once(proxy.listen(0, "127.0.0.1"), "listening");
});
afterAll(() => {
  proxy.close().closeAllConnections();
  rmSync(scratch, { recursive: true });
});

describe("third-party clients list and call the tools", () => {
  test("the AI SDK", async () => {
    const client = await createMCPClient({ transport: { type: "http", url, headers: { authorization } } });
    const result = await (await client.tools()).list_documents.execute({}, { toolCallId: "1", messages: [] });
    await client.close();
    expect(JSON.stringify(result)).toContain("Harbour plan");
  });

  test("OpenAI's Agents SDK", async () => {
    const server = new MCPServerStreamableHttp({ url, requestInit: { headers: { authorization } } });
    await server.connect();
    const [tools, result] = [await server.listTools(), await server.callTool("list_documents", {})];
    await server.close();
    expect(tools[0].name).toBe("start_run");
    expect(JSON.stringify(result)).toContain("Harbour plan");
  });

  test("mcp-remote", async () => {
    const client = new Client({ name: "tests", version: "1" });
    const args = [join(BIN, "mcp-remote"), url, "--header", `Authorization:${authorization}`];
    const env = { MCP_REMOTE_CONFIG_DIR: scratch };
    await client.connect(
      new StdioClientTransport({ command: process.execPath, args, env, stderr: "ignore" }),
    );
    const [{ tools }, result] = [await client.listTools(), await client.callTool({ name: "list_documents" })];
    await client.close();
    expect(tools[0].name).toBe("start_run");
    expect(JSON.stringify(result)).toContain("Harbour plan");
  });
});

/** Returns the checks that the suite made. `onOutput` gets all that it has printed so far. */
async function conformance(args, onOutput?) {
  const results = mkdtempSync(join(scratch, "results-"));
  const child = spawn(process.execPath, [join(BIN, "conformance"), ...args, "--output-dir", results]);
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.on("data", (text) => {
      output += text;
      onOutput?.(output);
    });
  }
  await once(child, "close");
  const files = globSync(`${results}/**/checks.json`);
  if (files.length === 0) throw new Error(output);
  return files.flatMap((file) => JSON.parse(readFileSync(file, "utf8")));
}

/** A few checks apply only to a server that has the suite's own diagnostic tools. */
const failures = (checks) =>
  checks
    .filter(({ status }) => status === "FAILURE")
    .map(({ id, errorMessage }) => `${id}: ${errorMessage}`)
    .filter((failure) => !failure.includes("does not list the diagnostic tool"));

describe("MCP conformance", () => {
  test.for([
    "server-initialize",
    "ping",
    "tools-list",
    "resources-list",
    "prompts-list",
    "dns-rebinding-protection",
    "http-header-validation",
    "server-stateless",
    "caching",
  ])("%s", async (scenario) => {
    const checks = await conformance([
      "server",
      "--url",
      `http://localhost:${proxy.address().port}/mcp`,
      "--scenario",
      scenario,
    ]);
    expect(checks.map(({ status }) => status)).toContain("SUCCESS");
    expect(failures(checks)).toEqual([]);
  });

  test("the authorization server's metadata and code grant", async () => {
    const spare = createServer();
    await once(spare.listen(0, "127.0.0.1"), "listening");
    const { port } = spare.address();
    await once(spare.close(), "close");
    const { client_id } = await register(workspace, { redirect_uris: ["http://127.0.0.1/callback"] });
    let answering;
    const checks = await conformance(
      [
        "authorization",
        "--url",
        workspace.url,
        "--client-id",
        client_id,
        "--resource",
        url,
        "--port",
        `${port}`,
      ],
      (output) => {
        const asked = /(http\S+\/oauth\/authorize\?\S+)\s[\s\S]*Callback server started/.exec(output);
        answering ??= asked && allow(owner, asked[1]).then(fetch);
      },
    );
    await answering;
    expect(checks.filter(({ status }) => status === "SUCCESS").map(({ id }) => id)).toContain(
      "authorization-code-grant",
    );
    expect(failures(checks)).toEqual([]);
  });
});
