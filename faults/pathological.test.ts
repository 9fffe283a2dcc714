import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { expect, test } from "vitest";
import { zipOf } from "../testing/zips.ts";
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
const MOST_MS = 1000;

const some = (count, inputs) =>
  sized(Object.fromEntries(shuffled(Object.entries(inputs)).slice(0, count)), inputs);
const pages = some(3, markdown);
const pageOf = (text) => `# Top\n\n[[Link]]\n\n${text}`;

function* importZip(server, { token }, bytes) {
  yield ["import", () => send(server, token, "POST", "/api/import", bytes)];
}

/** Each kind's inputs, the ordinary one that loads its libraries, and the calls that read one. */
const kinds = {
  Markdown: {
    inputs: pages,
    ordinary: () => "Some [[text]].",
    *calls(server, { token, agentToken }, text) {
      const id = randomUUID();
      const body = pageOf(text);
      const api = (method, path, input?) => () => send(server, token, method, `/api${path}`, input);
      const tool = (name, input) => () => callTool(server, agentToken, name, input);
      yield ["save", api("POST", `/documents/${id}/save`, { version: 0, title: id, body })];
      yield ["fetch a section", tool("fetch", { id, section: "Top" })];
      yield ["append to a section", tool("append_to_document", { id, section: "Top", text: "[[More]]" })];
      yield ["search", tool("search", { query: "top link a" })];
      yield ["comment", api("POST", `/documents/${id}/comments`, { body: "Why?", quote: "a a b" })];
      yield ["rewrite", tool("update_document", { id, version: 2, text: `[[A]] ${text}[[B]]` })];
      yield ["import", api("POST", `/import?name=${randomUUID()}.md`, body)];
    },
  },
  mail: {
    inputs: some(8, mails),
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
    calls: importZip,
  },
  // An import may be of any length, so this one has a second for each page.
  "pages in one zip": {
    inputs: {
      "every page": () =>
        zipOf(
          Object.fromEntries(Object.entries(pages).map(([name, make]) => [`${name}.md`, pageOf(make())])),
          { level: 0 },
        ),
    },
    ordinary: () => zipOf({ "a.md": "a" }),
    calls: importZip,
    mostMs: Object.keys(pages).length * MOST_MS,
  },
};

/** A call's outcome and time, less the time that the server waited for a core that other programs held. */
async function timed(server, call) {
  const queuedBefore = server.queuedMs();
  const { outcome, ms } = await call();
  return { outcome, ms: Math.round(ms - (server.queuedMs() - queuedBefore)) };
}

/** Has another person read over and over until `work` ends, and gives their longest wait. */
async function longestWaitDuring(work, server, { token }) {
  let longest = 0;
  while (await Promise.race([work.then(() => false), sleep(10, true)])) {
    const { outcome, ms } = await timed(server, () => send(server, token, "GET", "/api/folders"));
    expect(outcome, server.process.output.slice(-2000)).toBe("ok");
    longest = Math.max(longest, ms);
  }
  return longest;
}

test.each(sized(["postgres"], ENGINES))(
  "pathological Markdown, mail and zips are handled or refused on %s",
  async (engine) => {
    const { env } = await newStorage(engine);
    const NODE_OPTIONS = `--max-old-space-size=${HEAP_CAP_MB}`;
    const server = await newServer({ ...env, INBOUND_SECRET, NODE_OPTIONS }).start();
    const bystander = await server.signIn();

    async function read({ calls }, input, name) {
      const account = await newAccount(server);
      const { forwardAddress } = await account.get("/api/me");
      await bystander.refresh();
      const results = [];
      for (const [step, call] of calls(server, { ...account, forwardAddress }, input)) {
        const work = timed(server, call);
        const othersWaitedMs = await longestWaitDuring(work, server, bystander);
        const { outcome, ms } = await work;
        expect(ANSWERS, `${name}, ${step}\n${server.process.output.slice(-2000)}`).toContain(outcome);
        results.push({ call: `${name}, ${step}`, outcome, ms, othersWaitedMs });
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
        othersWaitedMs: Math.max(...results.map(({ othersWaitedMs }) => othersWaitedMs)),
        peakMemoryMb: server.memory("VmHWM"),
      });
      expect(handled).toBeGreaterThan(0);
      const isSlow = ({ ms, othersWaitedMs }) => ms > (kind.mostMs ?? MOST_MS) || othersWaitedMs > MOST_MS;
      if (FULL) expect.soft(results.filter(isSlow)).toEqual([]);
    }
    expect(server.memory("VmHWM")).toBeLessThan(MEMORY_CAP_MB[engine]);
    expect(server.loggedErrors()).toEqual([]);
  },
);
