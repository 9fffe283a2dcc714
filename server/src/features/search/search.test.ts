import { readFileSync } from "node:fs";
import { join } from "node:path";
import { emptyTrash } from "@wiki/contract/documents";
import { purgeHistory } from "@wiki/contract/history";
import { expect, inject, onTestFinished, test } from "vitest";
import { connectAgent } from "../../../../testing/clients.ts";
import { hasOutsideData, outsideData } from "../../../../testing/outside-data.ts";
import { newWorkspace, testWorkspace } from "../../../../testing/workspace.ts";
import { transfer, zipOf } from "../../../../testing/zips.ts";
import { onBehalfOf } from "../../core/actor.ts";
import { transact } from "../../core/transaction.ts";
import { readSnapshot } from "./snapshot.ts";

const workspace = testWorkspace();
const titles = async (agent, query, more = {}) =>
  (await agent.call("search", { query, ...more })).results.map(({ title }) => title);

test("words and questions are found in any language, whatever their case, accents or typos", async () => {
  const ada = await workspace.signIn();
  const agent = await ada.connectAgent();
  const pages = {
    de: "Die Größe der Straße in München",
    fr: "L'été à l'hôtel était très réussi",
    zh: "我们明天在北京开会",
    ja: "来週の会議は東京で行います",
    vi: "Tiếng Việt rất đẹp".normalize("NFD"),
    compound: "Die Krankenversicherung zahlt",
    en: "We renewed the insurance policies",
  };
  for (const [title, body] of Object.entries(pages)) await ada.writePage(title, body);
  const queries = {
    "STRASSE munchen": "de",
    "ete hotel": "fr",
    北京: "zh",
    東京の会議: "ja",
    "When did we renew the policy?": "en",
    insurnace: "en",
    viet: "vi",
    Versicherung: "compound",
  };
  for (const [query, title] of Object.entries(queries))
    expect((await titles(agent, query))[0], query).toBe(title);
});

test("search follows each save, shows the passage, and leaves out Trash, run logs and pending memories", async () => {
  const ada = await workspace.signIn();
  const agent = await ada.connectAgent();
  const id = await ada.writePage("Notes", "walrus");
  expect(await titles(agent, "walrus")).toEqual(["Notes"]);
  await ada.post(`/api/documents/${id}/save`, {
    version: 1,
    body: `${"Filler text. ".repeat(500)}The narwhal surfaced.`,
  });
  expect(await titles(agent, "walrus")).toEqual([]);
  const [{ snippet, marks }] = (await ada.get("/api/search?query=Narwhals")).items;
  expect(snippet).toMatch(/^….*The narwhal surfaced\.$/);
  expect(marks.map(([from, to]) => snippet.slice(from, to))).toEqual(["narwhal"]);

  await ada.delete(`/api/documents/${id}`);
  const { id: memory, run_id } = await agent.call("propose_memory", {
    text: "A narwhal is a whale.",
    kind: "fact",
  });
  await agent.call("finish_run", { run_id, summary: "Saw a narwhal." });
  expect(await titles(agent, "narwhal")).toEqual([]);
  expect(await titles(agent, "narwhal", { run_logs: true })).toHaveLength(1);
  await ada.post(`/api/documents/${id}/restore`);
  await ada.post(`/api/memories/${memory}/keep`);
  expect(await titles(agent, "narwhal")).toEqual(["Notes", "Memory"]);
});

test("a limited connection learns nothing of other folders, by a typo or by the order of its hits", async () => {
  const ada = await workspace.signIn();
  const open = await ada.post("/api/folders", { name: "Open" });
  await ada.writePage("A", "apple apple pear", open.id);
  await ada.writePage("B", "apple pear pear", open.id);
  await ada.writePage("C", "mercer", open.id);
  await ada.post("/api/memories", { text: "A merger of apple growers", kind: "fact" });
  const other = await ada.connectAgent();
  await other.call("finish_run", { run_id: (await other.call("start_run")).run_id, summary: "merger" });
  const agent = await ada.connectAgent({ folderIds: [open.id] });
  const answers = () =>
    Promise.all(
      ["apple pear", "merger", "takeovre"].map((query) => titles(agent, query, { run_logs: true })),
    );
  const before = await answers();
  expect(before).toEqual([["B", "A"], ["C"], []]);
  await ada.writePage("Secret", "pear merger takeover");
  expect(await answers()).toEqual(before);
});

test("what is erased or purged leaves the index and its stored snapshot", async () => {
  const ada = await workspace.signIn();
  const agent = await ada.connectAgent();
  const fillers = Array.from({ length: 500 }, (_, number) => [
    `Filler ${number}.md`,
    "A walrus, among others",
  ]);
  await transfer(workspace, ada, "/api/import", await zipOf(Object.fromEntries(fillers)));
  const erased = await ada.writePage("Erased", "walrus walrus narwhal");
  const purged = await ada.writePage("Purged", "beluga");
  const stored = async () => {
    const snapshot = await transact(workspace.services, onBehalfOf(ada.id), "reads", readSnapshot);
    return snapshot && ["narwhal", "beluga"].filter((term) => snapshot.index.postings.terms.has(term));
  };
  expect(await titles(agent, "walrus", { limit: 1 })).toEqual(["Erased"]);
  await expect.poll(stored).toEqual(["narwhal", "beluga"]);

  await ada.delete(`/api/documents/${erased}`);
  await ada.request(emptyTrash.method, emptyTrash.path);
  expect(await stored()).toBeUndefined();
  expect(await titles(agent, "walrus", { limit: 1 })).toEqual([expect.stringMatching(/^Filler/)]);
  await expect.poll(stored).toEqual(["beluga"]);

  await ada.post(`/api/documents/${purged}/save`, { version: 1, body: "Redacted" });
  await ada.request(purgeHistory.method, purgeHistory.path.replace(":id", purged));
  expect(await stored()).toBeUndefined();
  expect(await titles(agent, "redacted")).toEqual(["Purged"]);
  await expect.poll(stored).toEqual([]);
});

test.runIf(inject("storage").postgresUrl)("a second server on the database follows the first", async () => {
  const second = await newWorkspace().start(workspace.env);
  onTestFinished(() => second.stop());
  const ada = await workspace.signIn();
  const agent = await connectAgent(second, (await ada.connectAgent()).token);
  expect(await titles(agent, "walrus")).toEqual([]);
  const page = await ada.writePage("Notes", "walrus");
  const memory = await ada.post("/api/memories", { text: "A walrus", kind: "fact" });
  expect(await titles(agent, "walrus")).toEqual(["Notes", "Memory"]);
  await ada.delete(`/api/documents/${page}`);
  await ada.delete(`/api/memories/${memory.id}`);
  expect(await titles(agent, "walrus")).toEqual([]);
});

test.skipIf(!hasOutsideData)(
  "Cranfield's questions score nDCG@10 of 0.39, and the same from a snapshot",
  async () => {
    const { notes, queries } = JSON.parse(
      readFileSync(join(outsideData, "cranfield/cranfield.json"), "utf8"),
    );
    const ada = await workspace.signIn();
    await transfer(
      workspace,
      ada,
      "/api/import",
      await zipOf(
        Object.fromEntries(
          notes.map((note) => [`${note.id} ${note.title.replace(/[/\\]/g, " ")}.md`, note.body]),
        ),
      ),
    );
    const agent = await ada.connectAgent();
    const gain = (hits) => hits.reduce((sum, hit, rank) => sum + Number(hit) / Math.log2(rank + 2), 0);
    let total = 0;
    for (const query of queries) {
      const { relevant } = query;
      total +=
        gain((await titles(agent, query.text)).map((title) => relevant.includes(title.split(" ")[0]))) /
        gain(relevant.slice(0, 10).map(() => true));
    }
    console.log(`nDCG@10: ${(total / queries.length).toFixed(3)}`);
    expect(total / queries.length).toBeGreaterThanOrEqual(0.39);

    const before = await titles(agent, "boundary layer");
    expect(await workspace.sql("select from search_snapshots where owner_id = $1", [ada.id])).toHaveLength(1);
    await workspace.restart();
    expect(await titles(await connectAgent(workspace, agent.token), "boundary layer")).toEqual(before);
  },
  240_000,
);

test("a passage is shown without Markdown's marks", async () => {
  const ada = await workspace.signIn();
  await ada.writePage("Frost", "> [!tip] Cover\n\n---\n\n| Kale | Depth |\n|--|--:|\n| **Red** | 1 \\* 2 |");
  const [{ snippet }] = (await ada.get("/api/search?query=kale")).items;
  expect(snippet).toBe("Cover Kale | Depth | Red | 1 * 2 |");
});
