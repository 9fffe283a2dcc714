import { randomUUID } from "node:crypto";
import { callTool, send } from "./calls.ts";
import { chance } from "./form.ts";

// Each writer remembers what was acknowledged. `write` makes one call, and `lost` names what is missing.

const LINES_IN_A_PAGE = 4000;

/** Appends over MCP. A line that got no answer may be on the page, but never twice. */
export async function appender(account) {
  const pages = [];
  const newPage = () => pages.push({ id: undefined, acknowledged: [] });
  let count = 0;
  newPage();
  return {
    async write(server) {
      if (pages.at(-1).acknowledged.length === LINES_IN_A_PAGE) newPage();
      const page = pages.at(-1);
      const text = `Line ${++count}: ${chance.words(3)}`;
      const reply = await (page.id
        ? callTool(server, account.agentToken, "append_to_document", { id: page.id, text })
        : callTool(server, account.agentToken, "create_document", { title: randomUUID(), text }));
      if (reply.outcome !== "ok") return reply;
      page.id ??= reply.value.id;
      page.acknowledged.push(text);
      return reply;
    },
    async lost() {
      const problems = [];
      for (const { id, acknowledged } of pages.filter((page) => page.id)) {
        const lines = (await account.get(`/api/documents/${id}`)).body.split("\n");
        const present = new Set(lines);
        if (present.size < lines.length) problems.push(`a line is twice in ${id}`);
        problems.push(...acknowledged.filter((line) => !present.has(line)));
      }
      return problems;
    },
  };
}

/** Creates pages over MCP. Each is read back once after the next fault, and again when `all` are. */
export async function creator(account, mostBytes) {
  const pages = [];
  let checked = 0;
  return {
    async write(server) {
      const text = chance.page(1 + chance.random() * mostBytes);
      const reply = await callTool(server, account.agentToken, "create_document", {
        title: randomUUID(),
        text,
      });
      if (reply.outcome === "ok") pages.push({ id: reply.value.id, text });
      return reply;
    },
    async lost(all) {
      const problems = [];
      for (const { id, text } of pages.slice(all ? 0 : checked)) {
        if ((await account.request("GET", `/api/documents/${id}`)).body.body !== text) problems.push(id);
      }
      checked = pages.length;
      return problems;
    },
  };
}

/** Saves as the app does: an attempt that got no answer is sent again unchanged, with its `saveId`. */
export async function saver(account, mostBytes) {
  const path = `/api/documents/${await account.writePage("Draft", "First")}`;
  const bodies = ["First"];
  const problems = [];
  let attempt;
  let checked = 0;
  return {
    async write(server) {
      attempt ??= {
        saveId: randomUUID(),
        version: bodies.length,
        body: `${bodies.length}\n${chance.page(chance.random() * mostBytes)}`,
      };
      const reply = await send(server, account.token, "POST", `${path}/save`, attempt);
      if (reply.outcome !== "ok") return reply;
      bodies.push(attempt.body);
      if (reply.value.version !== bodies.length) problems.push(`a save made version ${reply.value.version}`);
      attempt = undefined;
      return reply;
    },
    async lost() {
      const { version, body } = await account.get(path);
      if (body !== [...bodies, attempt?.body][version - 1] || version < bodies.length)
        problems.push(`the page is at version ${version} of ${bodies.length}`);
      for (; checked < bodies.length; checked++) {
        const revision = await account.request("GET", `${path}/revisions/${checked + 1}`);
        if (revision.body.body !== bodies[checked]) problems.push(`revision ${checked + 1}`);
      }
      return problems;
    },
  };
}
