import type { Prompt } from "@modelcontextprotocol/server";

/** Ready-made requests, which clients offer as commands. Each ends in writing, so readers get none. */
export const prompts: readonly (Prompt & { text: string })[] = [
  {
    name: "work_on_my_comments",
    title: "Work on my comments",
    description: "Act on the open comments in the wiki, and answer each one.",
    text:
      "Call start_run and follow the brief. For each comment that it returns, fetch the page and do what the " +
      "comment asks. Then call finish_run, answering every comment with done or declined and a short reply.",
  },
  {
    name: "run_my_waiting_tasks",
    title: "Run my waiting tasks",
    description: "Do the scheduled tasks that wait for a connected agent.",
    text:
      "Call start_run, note its waiting_tasks, and call finish_run. Then take the tasks one at a time: call " +
      "start_run with its task_id, follow the brief, do the task, write the result to the wiki and call " +
      "finish_run. If no task waits, tell me so.",
  },
];
