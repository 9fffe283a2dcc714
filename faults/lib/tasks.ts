import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { expect } from "vitest";
import { calls, endOf } from "../../testing/model-server.ts";
import { addTask } from "../../testing/tasks.ts";
import { chance } from "./form.ts";

/** Has the job queue run a new task, and gives the status that it ended with. */
export async function runOneTask(account) {
  const task = await addTask(account, { enabled: false });
  const run = await account.post(`/api/tasks/${task.id}/run`);
  return (await endOf(account, run.id)).status;
}

/** Tasks for a slow local model. `begun` has a task's mark for each time that the model was asked to do it. */
export async function taskStream(models) {
  const begun = [];
  const { model } = models.script([
    async (request) => {
      const mark = /Mark ([\w-]{36})/.exec(JSON.stringify(request.messages))?.[1];
      if (mark) begun.push(mark);
      await sleep(chance.random() * 800);
      return calls(["finish_run", { summary: "Done." }]);
    },
  ]);
  const urls = await models.env();
  return {
    begun,
    env: {
      ...urls,
      MODEL_PROVIDER: "openai-compatible",
      MODEL_NAME: model,
      MODEL_BASE_URL: urls.OPENAI_BASE_URL,
    },
    /** Returns as one task begins, with more that fall due over the next seconds. */
    async addSome(account) {
      const add = async (fields) => {
        const mark = randomUUID();
        return { mark, ...(await addTask(account, { title: "Errand", prompt: `Mark ${mark}`, ...fields })) };
      };
      for (let count = 0; count < 4; count++) {
        const at = new Date(Date.now() + 2000 + chance.random() * 3000).toISOString();
        // On a slow machine the moment may have passed, and the task is refused.
        await add({ schedule: { type: "once", at } }).catch((error) =>
          expect(error.message).toContain(": 400 "),
        );
      }
      const { id, mark } = await add({ enabled: false });
      await account.post(`/api/tasks/${id}/run`);
      await expect.poll(() => begun, { interval: 10 }).toContain(mark);
    },
  };
}
