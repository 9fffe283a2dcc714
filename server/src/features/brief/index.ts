import {
  deleteBriefVersion,
  getBrief,
  listBriefVersions,
  restoreBriefVersion,
  saveBrief,
} from "@wiki/contract/brief";
import { AppError, found } from "../../core/errors.ts";
import type { Feature } from "../../core/feature.ts";
import { operation } from "../../core/operation.ts";
import { newestFirst } from "../../core/paging.ts";
import { currentBrief } from "./current.ts";
import { suggestionOperations } from "./suggestions.ts";
import { writeBrief } from "./write.ts";

export const brief: Feature = {
  operations: [
    ...suggestionOperations,
    operation(getBrief, "owner", currentBrief),

    operation(saveBrief, "owner", async (tx, { version, ...content }) => {
      const current = await currentBrief(tx);
      if (current.version !== version)
        throw new AppError("conflict", "The brief was changed since you opened it.", { current });
      return writeBrief(tx, current, content, "user");
    }),

    operation(listBriefVersions, "owner", (tx, { cursor }) => {
      const versions = tx.db
        .selectFrom("briefVersions")
        .select(["id", "version", "snapshot", "source", "createdAt"]);
      return newestFirst(versions.where("ownerId", "=", tx.userId), "briefVersions.createdAt", cursor);
    }),

    operation(restoreBriefVersion, "owner", async (tx, { id }) => {
      const query = tx.db
        .selectFrom("briefVersions")
        .select("snapshot")
        .where("ownerId", "=", tx.userId)
        .where("id", "=", id);
      const { snapshot } = found(await query.executeTakeFirst(), "version");
      return writeBrief(tx, await currentBrief(tx), snapshot, "user");
    }),

    operation(deleteBriefVersion, "owner", async (tx, { id }) => {
      const { version } = await currentBrief(tx);
      const earlier = tx.db
        .deleteFrom("briefVersions")
        .where("ownerId", "=", tx.userId)
        .where("version", "<", version);
      found(await earlier.where("id", "=", id).returning("id").executeTakeFirst(), "earlier version");
      tx.hint("brief");
      return {};
    }),
  ],
};
