import { sized } from "./form.ts";

/** A call that takes longer has hung. */
const PATIENCE_MS = sized(120_000, 30_000);

/** Never throws. `outcome` is "ok", "hang", "no answer", or the error's code. */
export async function send(server, token, method, path, body?, headers = {}) {
  const started = performance.now();
  const raw = body === undefined || typeof body === "string" || body instanceof Uint8Array;
  try {
    const response = await fetch(server.url + path, {
      method,
      headers: {
        "content-type": "application/json",
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: raw ? body : JSON.stringify(body),
      redirect: "manual",
      signal: AbortSignal.timeout(PATIENCE_MS),
    });
    const text = await response.text();
    const isJson = response.headers.get("content-type")?.startsWith("application/json");
    const value = isJson && text && !response.headers.has("content-disposition") ? JSON.parse(text) : {};
    const outcome = response.ok ? "ok" : (value.error?.code ?? `status ${response.status}`);
    return { outcome, status: response.status, text, value, ms: performance.now() - started };
  } catch (error) {
    const outcome = error.name === "TimeoutError" ? "hang" : "no answer";
    return { outcome, text: "", value: {}, ms: performance.now() - started };
  }
}

/** One MCP tool call. It is plain JSON-RPC, so that no client library retries or hides anything. */
export async function callTool(server, token, name, args) {
  const message = { jsonrpc: "2.0", id: 1, method: "tools/call", params: { name, arguments: args } };
  const reply = await send(server, token, "POST", "/mcp", message);
  if (reply.outcome !== "ok") return reply;
  const value = reply.value.result?.structuredContent ?? reply.value;
  return { ...reply, value, outcome: value.error?.code ?? "ok" };
}

/** A new person with a connection that may write. `server.url` is read on each call. */
export async function newAccount(server) {
  const person = await server.signIn();
  const { token } = await person.post("/api/connections", { label: "Writer" });
  return Object.assign(person, { agentToken: token });
}
