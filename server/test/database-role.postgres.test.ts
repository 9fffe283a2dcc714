import { randomBytes } from "node:crypto";
import { expect, test } from "vitest";
import { runSql } from "../../testing/postgres.ts";
import { emptyStorage, newWorkspace } from "../../testing/workspace.ts";

test("a role that lacks a right is told which, at start", async () => {
  const env = await emptyStorage();
  const role = `plain_${randomBytes(4).toString("hex")}`;
  const asAdmin = (text) => runSql(env.DATABASE_URL.replace("wiki@", "postgres@"), text);
  const start = () =>
    newWorkspace().start({ ...env, DATABASE_URL: env.DATABASE_URL.replace("wiki@", `${role}@`) });

  await asAdmin(`create role ${role} login; grant create on schema public to ${role}`);
  await expect(start()).rejects.toThrow("make it the database's owner");
  await asAdmin(`alter database ${env.DATABASE_URL.split("/").at(-1)} owner to ${role}`);
  await expect(start()).rejects.toThrow("its role needs CREATEROLE");
});

test("another program's database is refused", async () => {
  const env = await emptyStorage();
  await runSql(env.DATABASE_URL, "create table users (id int)");
  await expect(newWorkspace().start(env)).rejects.toThrow("a database of its own");
});
