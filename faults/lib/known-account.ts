import { randomUUID } from "node:crypto";
import { fillWorkspace } from "../../testing/full-workspace.ts";
import { send } from "./calls.ts";
import { pick, sometimes } from "./generate.ts";

const LISTS_BY_FIELD = {
  folder: "folders",
  parent: "folders",
  moveTo: "folders",
  run: "runs",
  task: "tasks",
  comment: "comments",
  connection: "connections",
  ids: "memories",
  replaces: "memories",
  draft: "set-aside",
};

/** An account with a record of every kind, and `marker` in all of its text. */
export async function knownAccount(server, marker = `Own${randomUUID().slice(0, 8)}`) {
  const { owner, agent, ids } = await fillWorkspace(server, marker);
  const page = ids[1];
  await owner.post("/api/inbox/sample");
  await owner.post(`/api/documents/${page}/set-aside`, { title: marker, body: marker });
  await owner.delete(`/api/documents/${await owner.writePage(`Trashed ${marker}`, marker)}`);
  await agent.call("request_action", { action: marker, payload: {} });
  const { run_id } = await agent.call("start_run");

  const lists = [
    ...[
      "documents",
      "folders",
      "runs",
      "tasks",
      "comments",
      "connections",
      "memories?state=pending",
      "memories?state=kept",
    ],
    ...[
      "suggestions",
      "approvals",
      "inbox",
      "shares",
      "trash",
      "brief/versions",
      "me/devices",
      "notifications",
    ],
    ...["set-aside", "attachments", "comments"].map((part) => `documents/${page}/${part}`),
  ];
  const records = {};
  for (const list of lists) {
    const noun = /([\w-]+)(\?.*)?$/.exec(list)[1];
    records[noun] = [...(records[noun] ?? []), ...(await owner.get(`/api/${list}`)).items];
  }
  records.documents.push(...Array(records.documents.length).fill({ id: page }));
  const all = Object.values(records).flat();

  return {
    owner,
    agent,
    /** An id or text of this account that suits the field, and now and then one that does not. */
    known: (noun) => (field, kind) => {
      if (kind === "text" && field !== "folder")
        return pick(field === "name" ? records.attachments : all)[field] ?? marker;
      if (field === "run_id" && sometimes(0.8)) return run_id;
      const list =
        field === "id"
          ? noun
          : Object.entries(LISTS_BY_FIELD).find(([start]) => field.startsWith(start))?.[1];
      return pick((sometimes(0.9) && records[list]) || all)?.id;
    },
    /** All that its owner can list. */
    snapshot: () =>
      Promise.all(
        [...lists, `documents/${page}`, "brief"].map(
          async (list) => (await send(server, owner.token, "GET", `/api/${list}`)).value,
        ),
      ),
  };
}
