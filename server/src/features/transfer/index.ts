import { exportWorkspace, getImportProgress, importFile } from "@wiki/contract/transfer";
import { HOUR } from "../../core/clock.ts";
import { AppError } from "../../core/errors.ts";
import type { Feature } from "../../core/feature.ts";
import { stagedOperation } from "../../core/operation.ts";
import { countAgainst } from "../../core/rate-limit/privileged.ts";
import { perServer } from "../../core/services.ts";
import { exportedFiles } from "./export.ts";

const EXPORTS = { name: "exports", most: 30, windowMs: HOUR, of: "exports" };

const importsByOwner = perServer(() => new Map<string, { done: number; total: number }>());

/** The zip library is loaded on first use, which keeps the server's start quick. */
export const transfer: Feature = {
  operations: [
    stagedOperation(exportWorkspace, "owner", async (call) => {
      await countAgainst(call.services, EXPORTS, call.actor.userId);
      return {
        fileName: `workspace-wiki-${call.services.clock.now().slice(0, 10)}.zip`,
        contentType: "application/zip",
        content: (await import("./zip.ts")).zipStream(exportedFiles(call)),
      };
    }),

    stagedOperation(importFile, "owner", async (call, upload) => {
      const imports = importsByOwner(call.services);
      const { userId } = call.actor;
      if (imports.has(userId))
        throw new AppError("conflict", "An import is still running. Wait for it to finish.");
      const progress = { done: 0, total: 0 };
      imports.set(userId, progress);
      try {
        return await (await import("./import.ts")).importUpload(call, upload, progress);
      } finally {
        imports.delete(userId);
      }
    }),

    stagedOperation(
      getImportProgress,
      "owner",
      async ({ services, actor }) => importsByOwner(services).get(actor.userId) ?? { done: 0, total: 0 },
    ),
  ],
};
