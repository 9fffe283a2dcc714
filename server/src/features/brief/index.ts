import { getBrief, saveBrief } from "@wiki/contract/brief";
import { AppError } from "../../core/errors.ts";
import type { Feature } from "../../core/feature.ts";
import { newId } from "../../core/ids.ts";
import { operation } from "../../core/operation.ts";
import { currentBrief } from "./current.ts";

export const brief: Feature = {
  operations: [
    operation(getBrief, "owner", currentBrief),

    operation(saveBrief, "owner", async (tx, { version, ...content }) => {
      const current = await currentBrief(tx);
      if (current.version !== version) {
        throw new AppError("conflict", "The brief was changed since you opened it.", { current });
      }
      await tx.db
        .insertInto("briefVersions")
        .values({
          ownerId: tx.userId,
          id: newId(),
          version: version + 1,
          snapshot: tx.seal(content),
          source: "user",
          createdAt: tx.now,
        })
        .execute();
      tx.hint("brief");
      return { ...content, version: version + 1 };
    }),
  ],
};
