import { readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { connectAgent } from "../../../../testing/clients.ts";
import { hasOutsideData, outsideData } from "../../../../testing/outside-data.ts";
import { testWorkspace } from "../../../../testing/workspace.ts";
import { transfer, zipOf } from "../../../../testing/zips.ts";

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
  expect((await ada.get("/api/search?query=narwhal")).items[0].snippet).toMatch(
    /^….*The narwhal surfaced\.$/,
  );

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
