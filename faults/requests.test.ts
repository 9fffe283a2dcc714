import { expect, test } from "vitest";
import { testModelServer } from "../testing/model-server.ts";
import { transfer, unzip } from "../testing/zips.ts";
import { entrancesOf } from "./lib/entrances.ts";
import { report, sized } from "./lib/form.ts";
import { mangled, shuffled, sometimes, valid } from "./lib/generate.ts";
import { knownAccount } from "./lib/known-account.ts";
import { ENGINES, newServer, newStorage } from "./lib/servers.ts";

const ROUNDS = sized(1, 8);
const OPERATIONS_AN_ACCOUNT = sized(30, 10);
const SECRET = "Zq7Private";
const holdsSecret = (text) => text.toLowerCase().includes(SECRET.toLowerCase());
const models = testModelServer();
let modelUrls;

test.each(sized(["postgres"], ENGINES))(
  "generated requests give no 500 and no other account's data on %s",
  async (engine) => {
    // Every provider's address is the local stand-in, so a generated key is sent nowhere else.
    modelUrls ??= await models.env();
    models.mock.onMessage("Reply with OK.", { content: "OK" });
    const server = await newServer({ ...(await newStorage(engine)).env, ...modelUrls }).start();
    const other = await knownAccount(server, SECRET);
    const entrances = await entrancesOf(server, other.agent);
    const statuses = {};
    const succeeded = new Set();
    const problems = [];
    let account;

    async function attempt(entrance, input) {
      const { outcome, status, text } = await entrance.call(account, input);
      statuses[outcome] = (statuses[outcome] ?? 0) + 1;
      if (outcome === "ok") succeeded.add(entrance.name);
      // -32603 is JSON-RPC's own internal error.
      if (!(status < 500) || ["internal", "unavailable", -32603].includes(outcome) || holdsSecret(text))
        problems.push(
          `${entrance.name} ${JSON.stringify(input)?.slice(0, 300)}: ${outcome} ${text.slice(0, 200)}`,
        );
      // An earlier request revoked the device or the connection, or deleted the account.
      if (status === 401 && !/\/api\/(auth|mailbox)/.test(entrance.name))
        account = await knownAccount(server);
    }

    // The other account's ids, never its text: the secret cannot come back as an echo.
    const mixed = (noun) => (field, kind) =>
      (kind === "uuid" || field === "folder") && sometimes(0.7)
        ? other.known(noun)(field, "uuid")
        : account.known(noun)(field, kind);

    for (let round = 0; round < ROUNDS; round++) {
      await other.owner.refresh();
      const before = await settledSnapshot(other);
      for (const [index, entrance] of shuffled(entrances).entries()) {
        // Requests use up an account's records, and narrow what its connection may do.
        if (index % OPERATIONS_AN_ACCOUNT === 0) account = await knownAccount(server);
        const own = () => valid(entrance.schema, account.known(entrance.noun));
        const foreign = () => valid(entrance.schema, mixed(entrance.noun));
        const fields = Object.keys(entrance.schema.properties ?? {}).length;
        const makers =
          fields === 0
            ? [own]
            : [foreign, foreign, own, own, ...Array(sized(1, 3) * fields).fill(() => mangled(own()))];
        if (entrance.name === "DELETE /api/me") {
          const exported = await unzip(await (await transfer(server, account.owner, "/api/export")).bytes());
          expect(holdsSecret(JSON.stringify(exported))).toBe(false);
        }
        for (const make of makers) await attempt(entrance, make());
      }
      expect(await other.snapshot()).toEqual(before);
    }

    expect(problems).toEqual([]);
    expect(server.loggedErrors()).toEqual([]);
    expect(holdsSecret(JSON.stringify(await other.snapshot()))).toBe(true);
    // Valid requests must reach the operations, or the scenario would test the parser alone.
    expect(succeeded.size / entrances.length).toBeGreaterThan(sized(0.6, 0.8));
    report(`Generated requests, ${engine}`, {
      operations: entrances.length,
      succeeded: succeeded.size,
      requests: Object.values(statuses).reduce((sum, count) => sum + count),
      ...statuses,
    });
  },
);

/** Waits for the run that the sample mail starts. Only the one that the agent opened stays open. */
async function settledSnapshot(account) {
  const open = async () =>
    (await account.owner.get("/api/runs")).items.filter(({ endedAt }) => !endedAt).length;
  await expect.poll(open).toBeLessThanOrEqual(1);
  return account.snapshot();
}
