import { expect, test } from "vitest";
import { fillWorkspace } from "../../../../testing/full-workspace.ts";
import { testWorkspace } from "../../../../testing/workspace.ts";

const workspace = testWorkspace();

test("a revoked device is signed out at once", async () => {
  const laptop = await workspace.signIn();
  const phone = await workspace.signIn(laptop.email);
  const other = (await laptop.get("/api/me/devices")).items.find((device) => !device.isThisOne);
  await laptop.delete(`/api/me/devices/${other.id}`);
  expect((await phone.request("GET", "/api/me")).status).toBe(401);
  await expect(phone.refresh()).rejects.toThrow("session_ended");
});

test("deleting the account leaves no trace in any table, the job queue's included", async () => {
  const { owner, agent } = await fillWorkspace(workspace, "SomebodyLeaving");
  await owner.post("/api/inbox/sample");
  const friend = await workspace.signIn();
  const theirs = await friend.writePage("Theirs");
  await friend.post(`/api/documents/${theirs}/shares`, { email: owner.email, role: "comment" });
  await owner.post(`/api/documents/${theirs}/comments`, { body: "Left behind" });
  await owner.post("/api/auth/link", { email: owner.email });
  const [{ email_hash }] = await workspace.sql("select email_hash from users where id = $1", [owner.id]);
  // Every sealed value begins with its owner's id, in hex.
  const marks = [owner.id, owner.id.replaceAll("-", ""), email_hash].join("|");
  const traces = async () => {
    const tables = await workspace.sql(
      "select oid::regclass::text as name from pg_class where relkind = 'r' and relnamespace::regnamespace::text in ('public', 'pgboss')",
    );
    const names = [];
    for (const { name } of tables) {
      if ((await workspace.sql(`select from ${name} t where t::text ~ $1`, [marks])).length > 0)
        names.push(name);
    }
    return names;
  };
  expect(await traces()).toEqual(expect.arrayContaining(["documents", expect.stringMatching(/^pgboss/)]));
  expect((await owner.request("DELETE", "/api/me", { confirm: "delete" })).status).toBe(400);

  await owner.delete("/api/me", { confirm: "DELETE" });
  expect(await traces()).toEqual([]);
  expect((await owner.request("GET", "/api/me")).status).toBe(401);
  await expect(agent.call("list_documents")).rejects.toThrow();
});
