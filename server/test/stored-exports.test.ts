import { globSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { beforeAll, expect, test } from "vitest";
import { testWorkspace } from "../../testing/workspace.ts";
import { comparable, transfer, unzip } from "../../testing/zips.ts";
import { DAY } from "../src/core/clock.ts";

// Each is what `liveInWorkspace` left in a release. Never change one.
const folder = join(import.meta.dirname, "stored");
const stored = globSync("*-export.zip", { cwd: folder });

// What today's export holds that a release's did not.
const addedSince = {
  "0.1.0-export.zip": {
    fields: [
      "createdByConnectionId",
      "version",
      "seenVersion",
      "changeNumber",
      "openUntil",
      "authorEmail",
      "proposed",
    ],
    files: ["aliases.json", "run_leftovers.json"],
  },
};

const workspace = testWorkspace();
// A sample must not pass only because it is still young.
beforeAll(() => workspace.advanceClock(400 * DAY));

test.each(stored)(
  "%s opens whole: its history reads, former titles lead on, and its runs undo and repeat",
  async (name) => {
    const zip = readFileSync(join(folder, name));
    const bo = await workspace.signIn();
    expect((await (await transfer(workspace, bo, "/api/import", zip)).json()).skipped).toEqual([]);
    const again = await unzip(await (await transfer(workspace, bo, "/api/export")).bytes());
    const { fields = [], files = [] } = addedSince[name] ?? {};
    for (const file of files) delete again[`.workspace-wiki/${file}`];
    // An import gives a page in the Trash some more days there.
    const ignored = ["deletedAt", ...fields];
    expect(comparable(again, ignored)).toEqual(comparable(await unzip(zip), ignored));

    const page = (await bo.get("/api/links/resolve?target=Old name")).id;
    expect((await bo.get(`/api/documents/${page}/revisions/1`)).body).toBe("First words. ".repeat(40));
    const run = (await bo.get("/api/runs")).items.find(({ summary }) => summary === "Added words");
    expect((await bo.get(`/api/documents/${run.logDocumentId}`)).body).toContain(`/documents/${page})`);
    await bo.post(`/api/runs/${run.id}/undo`);
    expect((await bo.get(`/api/documents/${page}`)).body).toBe("Second words");

    const [{ taskId }] = (await bo.get("/api/inbox")).items;
    await bo.post(`/api/tasks/${taskId}/run`);
    await expect
      .poll(async () => (await bo.get("/api/runs")).items[0].status, { timeout: 20_000 })
      .toBe("succeeded");
  },
);
