import { getRun } from "@wiki/contract/runs";
import { found } from "../../core/errors.ts";
import type { Feature } from "../../core/feature.ts";
import { operation } from "../../core/operation.ts";
import { runTools } from "./tools.ts";

export const runs: Feature = {
  operations: [
    ...runTools,
    operation(getRun, "owner", async (tx, { id }) => {
      const run = await tx.db
        .selectFrom("runs")
        .select([
          "id",
          "taskId",
          "connectionId",
          "label",
          "status",
          "startedAt",
          "endedAt",
          "logDocumentId",
          "summary",
          "error",
        ])
        .where("ownerId", "=", tx.userId)
        .where("id", "=", id)
        .executeTakeFirst();
      return found(run, "run");
    }),
  ],
};
