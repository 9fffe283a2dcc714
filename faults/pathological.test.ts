import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { callTool, newAccount, send } from "./lib/calls.ts";
import { FULL, report, sized } from "./lib/form.ts";
import { shuffled } from "./lib/generate.ts";
import { mails, markdown } from "./lib/hard-texts.ts";
import { zips } from "./lib/hard-zips.ts";
import { ENGINES, newServer, newStorage } from "./lib/servers.ts";

const INBOUND_SECRET = "a-secret-for-the-fault-suite";
const HEAP_CAP_MB = 256;
// Compiling the embedded database's WebAssembly alone takes most of a gigabyte for a moment.
const MEMORY_CAP_MB = { postgres: 768, embedded: 1280 };
const ANSWERS = ["ok", "invalid", "too_large"];

/** Each kind's inputs, the ordinary one that loads its libraries, and the calls that read one. */
const kinds = {
  Markdown: {
    inputs: sized(Object.fromEntries(shuffled(Object.entries(markdown)).slice(0, 3)), markdown),
    ordinary: () => "Some [[text]].",
    *calls(server, { token, agentToken }, text) {
      const id = randomUUID();
      const body = `# Top\n\n[[Link]]\n\n${text}`;
      const api = (method, path, input?) => () => send(server, token, method, `/api${path}`, input);
      const tool = (name, input) => () => callTool(server, agentToken, name, input);
      yield ["save", api("POST", `/documents/${id}/save`, { version: 0, title: id, body })];
      yield ["fetch a section", tool("fetch", { id, section: "Top" })];
      yield ["append to a section", tool("append_to_document", { id, section: "Top", text: "[[More]]" })];
      yield ["search", tool("search", { query: "top link a" })];
      yield ["comment", api("POST", `/documents/${id}/comments`, { body: "Why?", quote: "a a b" })];
      yield ["import", api("POST", `/import?name=${randomUUID()}.md`, body)];
    },
  },
  mail: {
    inputs: mails,
    ordinary: () => "Subject: Fwd: Hello\r\nContent-Type: text/html\r\n\r\n<p>Hello",
    *calls(server, { forwardAddress }, raw) {
      const path = `/api/inbound-email?to=${encodeURIComponent(forwardAddress)}`;
      yield [
        "deliver",
        () => send(server, INBOUND_SECRET, "POST", path, raw, { "content-type": "message/rfc822" }),
      ];
    },
  },
  zips: {
    inputs: zips,
    ordinary: zips["zips within zips"],
    *calls(server, { token }, bytes) {
      yield ["import", () => send(server, token, "POST", "/api/import", bytes)];
    },
  },
};

test.each(sized(["postgres"], ENGINES))(
  "pathological Markdown, mail and zips are handled or refused on %s",
  async (engine) => {
    const { env } = await newStorage(engine);
    const NODE_OPTIONS = `--max-old-space-size=${HEAP_CAP_MB}`;
    const server = await newServer({ ...env, INBOUND_SECRET, NODE_OPTIONS }).start();

    async function read({ calls }, input, name) {
      const account = await newAccount(server);
      const { forwardAddress } = await account.get("/api/me");
      const results = [];
      for (const [step, call] of calls(server, { ...account, forwardAddress }, input)) {
        const queuedBefore = server.queuedMs();
        const { outcome, ms: clockMs } = await call();
        const ms = clockMs - (server.queuedMs() - queuedBefore);
        expect(ANSWERS, `${name}, ${step}\n${server.process.output.slice(-2000)}`).toContain(outcome);
        results.push({ call: `${name}, ${step}`, outcome, ms: Math.round(ms) });
      }
      return results;
    }

    for (const [title, kind] of Object.entries(kinds)) {
      await read(kind, await kind.ordinary(), "ordinary");
      const results = [];
      for (const [name, make] of Object.entries(kind.inputs))
        results.push(...(await read(kind, await make(), name)));
      const handled = results.filter(({ outcome }) => outcome === "ok").length;
      report(`Pathological ${title}, ${engine}`, {
        inputs: Object.keys(kind.inputs).length,
        handled,
        refused: results.length - handled,
        slowest: results.toSorted((a, b) => b.ms - a.ms)[0],
        peakMemoryMb: server.memory("VmHWM"),
      });
      expect(handled).toBeGreaterThan(0);
      if (FULL) expect.soft(results.filter(({ ms }) => ms > 1000)).toEqual([]);
    }
    expect(server.memory("VmHWM")).toBeLessThan(MEMORY_CAP_MB[engine]);
    expect(server.loggedErrors()).toEqual([]);
  },
);
