import { deleteApproval, denyAction, listApprovals } from "@wiki/contract/approvals";
import { AppError, found } from "../../core/errors.ts";
import type { Feature } from "../../core/feature.ts";
import { operation } from "../../core/operation.ts";
import { newestFirst } from "../../core/paging.ts";
import { approveOperation } from "./approve.ts";
import { noticeOperations, noticeWorker } from "./notice.ts";
import { awaitsApproval, currentState, readApproval, selectApprovals, toApproval } from "./read.ts";
import { approvalTools } from "./tools.ts";
import { sealNote, updateRequest } from "./write.ts";

export const approvals: Feature = {
  workers: [noticeWorker],
  operations: [
    ...approvalTools,
    ...noticeOperations,
    approveOperation,

    operation(listApprovals, "owner", async (tx, { state, cursor }) => {
      let query = selectApprovals(tx);
      if (state === "pending") query = query.where(awaitsApproval(tx));
      else if (state === "closed") query = query.where((eb) => eb.not(awaitsApproval(tx)));
      else if (state) query = query.where(currentState(tx), "=", state);
      const { items, nextCursor } = await newestFirst(query, "outboundRequests.createdAt", cursor);
      return { items: items.map(toApproval), nextCursor };
    }),

    operation(denyAction, "owner", async (tx, { id, reason }) => {
      const approval = await readApproval(tx, id);
      if (approval.state === "denied") return approval;
      if (approval.outcome) throw new AppError("conflict", "This was already approved and acted on.");
      await updateRequest(tx, id, {
        state: "denied",
        reason: sealNote(tx, reason),
        decidedAt: tx.now,
        told: false,
      });
      return readApproval(tx, id);
    }),

    operation(deleteApproval, "owner", async (tx, { id }) => {
      const query = tx.db
        .deleteFrom("outboundRequests")
        .where("ownerId", "=", tx.userId)
        .where("id", "=", id);
      found(await query.returning("id").executeTakeFirst(), "request");
      tx.hint("approvals", id);
      return {};
    }),
  ],
};
