import { expect, onTestFinished, test } from "vitest";
import { calls, testModelServer } from "../../../../testing/model-server.ts";
import { startProcess } from "../../../../testing/process.ts";
import { commentedTask } from "../../../../testing/tasks.ts";
import { testWorkspace } from "../../../../testing/workspace.ts";
import { MINUTE } from "../../core/clock.ts";

const models = testModelServer();
const survivor = testWorkspace();

test("when a server is killed during a run, another fails the run and its comment stays open", async () => {
  const answer = Promise.withResolvers();
  const { model, requests } = models.script([
    calls(["create_document", { title: "Half", text: "" }]),
    () => answer.promise,
  ]);
  const urls = await models.env();
  const operators = {
    MODEL_PROVIDER: "openai-compatible",
    MODEL_NAME: model,
    MODEL_BASE_URL: urls.OPENAI_BASE_URL,
  };
  await survivor.stop();
  const victim = await startProcess({ ...survivor.env, ...urls, ...operators });
  onTestFinished(() => victim.stop("SIGKILL"));
  const ada = await victim.signIn();
  const { task } = await commentedTask(ada, { enabled: false });
  await ada.post(`/api/tasks/${task.id}/run`);
  await expect.poll(() => requests.length, { timeout: 40_000 }).toBe(2);
  await victim.stop("SIGKILL");
  answer.resolve({ content: "Too late." });

  await survivor.start();
  survivor.advanceClock(3 * MINUTE);
  await survivor.runChore("scan-tasks");
  expect(await survivor.sql("select status from runs")).toEqual([{ status: "failed" }]);
  expect(await survivor.sql("select state, held_by_run_id is null as free from comments")).toEqual([
    { state: "open", free: true },
  ]);
  expect(await survivor.sql("select from documents where kind = 'page'")).toHaveLength(1);
});
