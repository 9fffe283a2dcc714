import { randomUUID } from "node:crypto";
import { globSync, readFileSync, statSync } from "node:fs";
import { sql } from "kysely";
import { beforeAll, expect, inject, test } from "vitest";
import { httpClient } from "../../testing/clients.ts";
import { fillWorkspace } from "../../testing/full-workspace.ts";
import { testWorkspace } from "../../testing/workspace.ts";
import { operations } from "../src/features/index.ts";

const workspace = testWorkspace();
const marker = `Marker${randomUUID().slice(0, 8)}`;
let ada;
beforeAll(async () => {
  ada = await fillWorkspace(workspace, marker);
  const to = (await ada.owner.get("/api/me")).forwardAddress;
  await httpClient(workspace, workspace.services.inboundSecret).post("/api/inbound-email", {
    to,
    from: marker,
    subject: marker,
    text: marker,
  });
  await ada.owner.post(`/api/documents/${ada.ids[1]}/set-aside`, { title: marker, body: `[[${marker}]]` });
  await ada.owner.writePage(`Linking ${marker}`, `[[${marker}]]`);
});

const tables = () =>
  workspace.sql(
    "select relname as name, relrowsecurity as secured from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace",
  );

test("every table has row security", async () => {
  expect((await tables()).filter((table) => !table.secured)).toEqual([]);
});

test("nothing that was written can be found in the data folder or the log", async () => {
  // Commits are in the write-ahead log by now, and Postgres writes it out within a moment.
  const folder = inject("storage").postgresFolder ?? workspace.env.DATA_DIR;
  const onDisk = (text) =>
    globSync(`${folder}/**`).some(
      (path) => statSync(path, { throwIfNoEntry: false })?.isFile() && contains(path, text),
    );
  const sealedNowhere = `Control${randomUUID()}`;
  await workspace.sql("insert into migrations values ($1)", [sealedNowhere]);
  await workspace.sql("delete from migrations where name = $1", [sealedNowhere]);
  await expect.poll(() => onDisk(sealedNowhere)).toBe(true);

  expect([onDisk(marker), onDisk(marker.toLowerCase())]).toEqual([false, false]);
  expect(workspace.logLines.join().toLowerCase()).not.toContain(marker.toLowerCase());
}, 180_000);

function contains(path, text) {
  try {
    return readFileSync(path).includes(text);
  } catch (error) {
    // PostgreSQL removes files while other tests run.
    if (error.code === "ENOENT") return false;
    throw error;
  }
}

test.each(["wiki_person", "wiki_agent"])(
  "with no access check at all, %s reaches no other account's rows",
  async (role) => {
    const stranger = await workspace.signIn();
    const attempt = (userId, statement) =>
      workspace.services.database
        .asUser(
          { userId, role, writes: false },
          async ({ db }) => (await sql.raw(statement).execute(db)).rows,
        )
        .catch((error) => (error.code === "42501" ? [] : Promise.reject(error)));

    expect(await attempt(ada.owner.id, "select id from documents")).not.toEqual([]);
    for (const { name } of await tables()) {
      const adas = `${name}::text like '%${ada.owner.id}%'`;
      expect(await attempt(stranger.id, `select 1 from ${name} where ${adas}`), name).toEqual([]);
      expect(await attempt(stranger.id, `delete from ${name} where ${adas} returning 1`), name).toEqual([]);
    }
  },
);

test("another account's ids are refused on every route that takes one", async () => {
  const stranger = await workspace.signIn();
  const body = { version: 0, body: "text", name: "name" };
  for (const { route } of operations.filter(({ route }) => route.path.includes(":id"))) {
    for (const id of ada.ids) {
      const path = route.path.replace(":id", id).replace(/:\w+/g, "1");
      const reply = await stranger.request(
        route.method,
        path,
        route.method === "GET" ? undefined : { ...body, version: 1 },
      );
      expect([400, 404], `${route.method} ${route.path}`).toContain(reply.status);
      expect(JSON.stringify(reply.body)).not.toContain(marker);
    }
  }
  expect((await stranger.request("POST", `/api/documents/${ada.ids[1]}/save`, body)).status).toBe(404);
});

test("every operation admits exactly the actors that it should", async () => {
  const owner = await workspace.signIn();
  const guest = await workspace.signIn();
  await workspace.sql("update users set guest = true where id = $1", [guest.id]);
  const agent = async (level) =>
    httpClient(workspace, (await owner.post("/api/connections", { label: level, level })).token);
  const actors = {
    visitor: workspace.visitor(),
    guest,
    owner,
    reader: await agent("read"),
    writer: await agent("write"),
  };

  const lines = [];
  for (const { route } of operations) {
    const admitted = [];
    for (const [name, actor] of Object.entries(actors)) {
      // The body is not even an object, so an admitted actor gets as far as a 400 and changes nothing.
      const response = await fetch(workspace.url + route.path.replace(/:\w+/g, "x"), {
        method: route.method,
        headers: actor.token && { authorization: `Bearer ${actor.token}` },
        body: route.method === "GET" ? undefined : "0",
      });
      await response.arrayBuffer();
      if (![401, 403].includes(response.status)) admitted.push(name);
    }
    lines.push({ operation: `${route.method} ${route.path}`, admitted: admitted.join(" ") });
  }
  const expected = (operation) => {
    if (/\/api\/(auth\/|health|server|mailbox)/.test(operation)) return "visitor guest owner reader writer";
    if (/\/agent\/(start_run|finish_run|fetch|search|list_documents)$/.test(operation))
      return "reader writer";
    if (operation.includes("/api/agent/")) return "writer";
    const forRecipients =
      /\/api\/(me\b|shared-with-me)|^GET \/api\/documents\/:id(\/attachments\/:name)?$|:id\/comments$|^DELETE \/api\/comments/;
    return forRecipients.test(operation) ? "guest owner" : "owner";
  };
  expect(lines).toEqual(lines.map(({ operation }) => ({ operation, admitted: expected(operation) })));
});
