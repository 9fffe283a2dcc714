import { getRun, listRuns } from "@wiki/contract/runs";
import type { Feature } from "../../core/feature.ts";
import { operation } from "../../core/operation.ts";
import { newestFirst } from "../../core/paging.ts";
import { deleteOperation } from "./delete.ts";
import { readRun, selectRuns } from "./read.ts";
import { receiptOperation } from "./receipt.ts";
import { runTools } from "./tools.ts";
import { undoOperations } from "./undo.ts";

export const runs: Feature = {
  operations: [
    ...runTools,
    ...undoOperations,
    receiptOperation,
    deleteOperation,
    operation(getRun, "owner", (tx, { id }) => readRun(tx, id)),
    operation(listRuns, "owner", (tx, { cursor, taskId, connectionId, status }) => {
      let query = selectRuns(tx);
      if (taskId) query = query.where("taskId", "=", taskId);
      if (connectionId) query = query.where("connectionId", "=", connectionId);
      if (status) query = query.where("status", "=", status);
      return newestFirst(query, "runs.startedAt", cursor);
    }),
  ],
};
