import { expect, onTestFinished, test } from "vitest";
import { addTask } from "../../../../testing/tasks.ts";
import { newWorkspace, testWorkspace } from "../../../../testing/workspace.ts";
import { DAY } from "../../core/clock.ts";

const first = testWorkspace();

test("two servers on one database run each due task exactly once", async () => {
  const second = await newWorkspace().start(first.env);
  onTestFinished(() => second.stop());
  const ada = await first.signIn();
  const schedule = { type: "once", at: new Date(Date.now() + DAY).toISOString() };
  for (let count = 0; count < 6; count += 1) await addTask(ada, { title: `Task ${count}`, schedule });

  for (const server of [first, second]) server.advanceClock(2 * DAY);
  await Promise.all([first, second, first, second].map((server) => server.runChore("scan-tasks")));

  await expect
    .poll(() => first.sql("select status from runs"), { timeout: 40_000 })
    .toEqual(Array(6).fill({ status: "succeeded" }));
  expect(await first.sql("select from documents where kind = 'page'")).toHaveLength(6);
});
