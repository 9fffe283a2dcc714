import { getHealth, getServerInfo } from "@wiki/contract/server";
import type { Feature } from "../../core/feature.ts";
import { stagedOperation } from "../../core/operation.ts";
import { VERSION } from "../../core/version.ts";

export const server: Feature = {
  operations: [
    stagedOperation(getHealth, "anyone", async ({ services }) => {
      await services.database.engine.pool.query("select 1");
      return { ok: true as const };
    }),
    stagedOperation(getServerInfo, "anyone", async ({ services }) => ({
      version: VERSION,
      publicUrl: services.publicUrl,
      hostedIn: services.settings.hostedIn ?? null,
      mail: services.settings.smtp ? ("smtp" as const) : ("mailbox" as const),
    })),
  ],
};
