import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, inject, test } from "vitest";
import { connectAgent, httpClient } from "../../testing/clients.ts";
import { openSocket } from "../../testing/socket.ts";
import { addTask } from "../../testing/tasks.ts";
import { emptyStorage, newWorkspace } from "../../testing/workspace.ts";
import { allowances } from "../src/core/allowance.ts";
import { DAY } from "../src/core/clock.ts";
import { signInLimits } from "../src/features/auth/rate-limits.ts";
import { keptByOwner } from "../src/features/memories/kept.ts";
import { pageIndexes } from "../src/features/search/page-index.ts";

const servers = [newWorkspace(), newWorkspace()];
const [first, second] = servers;
beforeAll(async () => {
  const env = { ...(await emptyStorage()), RATE_LIMITS: "on" };
  await Promise.all(servers.map((server) => server.start(env)));
});
afterAll(() => Promise.all(servers.map((server) => server.stop())));

const at = (server, { token }) => httpClient(server, token);
const titlesFound = async (client, query) =>
  (await client.get(`/api/search?query=${query}`)).items.map(({ title }) => title);

test("two servers start at the same moment on an empty database, with no superuser", async () => {
  expect(await first.sql("select rolsuper from pg_roles where rolname = current_user")).toEqual([
    { rolsuper: false },
  ]);
  for (const server of servers) expect(await server.visitor().get("/api/health")).toEqual({ ok: true });
});

test("a role that may not make tables stops the start with one sentence", async () => {
  const env = { ...first.env, DATABASE_URL: inject("storage").postgresUrl };
  await expect(newWorkspace().start(env)).rejects.toThrow("make it the database's owner");
});

test("a change on either server reaches the sockets and the search of both", async () => {
  const ada = await first.signIn();
  const sockets = await Promise.all(servers.map((server) => openSocket(server, ada.token)));
  const everywhere = (query) => Promise.all(servers.map((server) => titlesFound(at(server, ada), query)));
  expect(await everywhere("heron")).toEqual([[], []]);

  const id = await ada.writePage("Birds", "A heron.");
  for (const socket of sockets) await socket.hinted(id);
  expect(await everywhere("heron")).toEqual([["Birds"], ["Birds"]]);

  await at(second, ada).post(`/api/documents/${id}/save`, { version: 1, body: "A stork." });
  expect([await everywhere("heron"), await everywhere("stork")]).toEqual([
    [[], []],
    [["Birds"], ["Birds"]],
  ]);

  await at(second, ada).post("/api/folders", { name: "Notes" });
  for (const { messages } of sockets)
    await expect.poll(() => messages.map(({ topic }) => topic)).toContain("folders");
  await at(second, ada).delete(`/api/documents/${id}`);
  expect(await everywhere("stork")).toEqual([[], []]);
});

test("a save that is sent to both servers at once is applied once", async () => {
  const ada = await first.signIn();
  const path = `/api/documents/${await ada.writePage("Plan")}/save`;
  const attempt = { version: 1, body: "Once", saveId: randomUUID() };
  const answers = await Promise.all(servers.map((server) => at(server, ada).post(path, attempt)));
  expect(answers).toEqual([{ version: 2 }, { version: 2 }]);
});

test("rate limits count what both servers were asked", async () => {
  const email = `${randomUUID()}@example.com`;
  const { most } = signInLimits.linksForEmail;
  const statuses = [];
  for (let count = 0; count < most + 2; count++)
    statuses.push((await servers[count % 2].visitor().request("POST", "/api/auth/link", { email })).status);
  expect(statuses).toEqual([...Array(most).fill(200), 429, 429]);

  const agent = await (await first.signIn()).connectAgent();
  const append = (server) =>
    at(server, agent).request("POST", "/api/agent/append_to_document", { id: randomUUID(), text: "x" });
  await append(first);
  await first.sql("update rate_counts set count = $1 where key_hash = $2", [
    allowances.agentWrites.most,
    first.services.database.keyring.server.hash(allowances.agentWrites.name, agent.connectionId),
  ]);
  expect((await append(second)).status).toBe(429);
});

test("a token revoked on one server is refused by the other on its very next call", async () => {
  const ada = await first.signIn();
  const { token, connectionId } = await ada.connectAgent();
  const agent = await connectAgent(second, token);
  await agent.call("list_documents");
  await ada.delete(`/api/connections/${connectionId}`);
  expect((await at(second, { token }).request("POST", "/api/agent/list_documents", {})).status).toBe(401);
});

test("a device revoked on one server loses its socket and both tokens on the other", async () => {
  const laptop = await first.signIn();
  const phone = await second.signIn(laptop.email);
  const [kept, revoked] = [await openSocket(second, laptop.token), await openSocket(second, phone.token)];
  const { id } = (await phone.get("/api/me/devices")).items.find(({ isThisOne }) => isThisOne);
  await laptop.delete(`/api/me/devices/${id}`);
  expect((await phone.request("GET", "/api/me")).status).toBe(401);
  await expect(phone.refresh()).rejects.toThrow("session_ended");
  expect(await revoked.closed).toBe(4401);
  await kept.hinted(await laptop.writePage("Still here"));
});

test("an account deleted on one server leaves the memory of both at once", async () => {
  const [ada, other] = [await first.signIn(), await first.signIn()];
  for (const person of [ada, other]) {
    await person.writePage("Secret", "A heron.");
    await person.post("/api/memories", { text: "Likes herons", kind: "fact" });
    const agent = await person.connectAgent();
    for (const server of servers) {
      await titlesFound(at(server, person), "heron");
      await at(server, agent).post("/api/agent/start_run", {});
    }
  }
  const held = ({ id }) =>
    servers.flatMap(({ services }) => [
      pageIndexes(services).of(id).text.size > 0,
      keptByOwner(services).of(id).byId.size > 0,
    ]);
  expect(held(ada)).toEqual([true, true, true, true]);
  const socket = await openSocket(second, ada.token);

  await ada.delete("/api/me", { confirm: "DELETE" });
  expect(await socket.closed).toBe(4401);
  await expect.poll(() => held(ada)).toEqual([false, false, false, false]);
  expect(held(other)).toEqual([true, true, true, true]);
});

test("each due task runs exactly once, though both servers look for it", async () => {
  const ada = await first.signIn();
  const schedule = { type: "once", at: new Date(Date.now() + DAY).toISOString() };
  for (let count = 0; count < 6; count += 1)
    await addTask(at(servers[count % 2], ada), { title: `Task ${count}`, schedule });

  for (const server of servers) server.advanceClock(2 * DAY);
  await Promise.all([...servers, ...servers].map((server) => server.runChore("scan-tasks")));

  await expect
    .poll(() => first.sql("select status from runs where owner_id = $1", [ada.id]), { timeout: 40_000 })
    .toEqual(Array(6).fill({ status: "succeeded" }));
  expect(
    await first.sql("select from documents where owner_id = $1 and kind = 'page'", [ada.id]),
  ).toHaveLength(6);
  expect(
    servers.flatMap(({ logLines }) => logLines.filter((line) => line.includes('"level":"error"'))),
  ).toEqual([]);
});
