import * as fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";
import { httpClient } from "../../../../testing/clients.ts";
import { newWorkspace, testWorkspace } from "../../../../testing/workspace.ts";

const workspace = testWorkspace();

const name = fc.constantFrom("A", "a", "B", "É", "A/B");
const pick = fc.nat(5);
const step = fc.oneof(
  fc.record({ make: name, under: pick }),
  fc.record({ change: pick, name, under: pick }),
  fc.record({ remove: pick, under: pick }),
  // Makes its folders, then fails on the last one and is rolled back.
  fc.record({ failAt: name }),
);

test("the folders that a server remembers are always those in the database", async () => {
  const servers = [workspace];
  if (workspace.env.DATABASE_URL) {
    servers.push(await newWorkspace().start(workspace.env));
    onTestFinished(() => servers[1].stop());
  }
  let changes = 0;
  const property = fc.asyncProperty(
    fc.array(fc.tuple(step, fc.nat(1)), { minLength: 15, maxLength: 25 }),
    async (steps) => {
      const owner = await workspace.signIn();
      const { token } = await owner.post("/api/connections", { label: "Agent" });
      let stored = [];
      for (const [{ make, change, remove, failAt, name, under }, which] of steps) {
        const server = servers[which % servers.length];
        const { request, get } = httpClient(server, owner.token);
        const idOf = (place) => stored[place]?.id ?? null;
        const { status } = await (failAt
          ? httpClient(server, token).request("POST", "/api/agent/create_folder", {
              folder: `${failAt}/New/..`,
            })
          : make
            ? request("POST", "/api/folders", { name: make, parentId: idOf(under) })
            : name
              ? request("PATCH", `/api/folders/${idOf(change)}`, { name, parentId: idOf(under) })
              : request("DELETE", `/api/folders/${idOf(remove)}`, { moveTo: idOf(under) }));
        expect([200, 400, 409]).toContain(status);
        if (status === 200) changes += 1;
        stored = await workspace.services.database.privilegedQuery((db) =>
          db
            .selectFrom("folders")
            .select(["id", "name", "parentId"])
            .where("ownerId", "=", owner.id)
            .orderBy("id")
            .execute(),
        );
        expect((await get("/api/folders")).items.sort((a, b) => a.id.localeCompare(b.id))).toMatchObject(
          stored,
        );
        const { folders } = await httpClient(server, token).post("/api/agent/list_documents");
        expect(folders.map(({ id }) => id).sort()).toEqual(
          stored.filter(({ parentId }) => !parentId).map(({ id }) => id),
        );
      }
    },
  );
  await fc.assert(property, { seed: 9, numRuns: 8 });
  expect(changes).toBeGreaterThan(30);
});
