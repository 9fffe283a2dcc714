import { deleteAccount, getMe, setPassword } from "@wiki/contract/account";
import type { Feature } from "../../core/feature.ts";
import { operation, stagedOperation } from "../../core/operation.ts";
import { transact } from "../../core/transaction.ts";
import { hashPassword } from "../auth/passwords.ts";
import { deviceOperations } from "./devices.ts";
import { eraseAccount } from "./privileged.ts";
import { readUser } from "./user.ts";

export const account: Feature = {
  operations: [
    operation(getMe, "person", readUser),

    ...deviceOperations,

    stagedOperation(deleteAccount, "person", async ({ services, actor }) => {
      await eraseAccount(services, actor.userId);
      return {};
    }),

    stagedOperation(setPassword, "person", async ({ services, actor }, { password }) => {
      const passwordHash = await hashPassword(password);
      await transact(services, actor, "writes", async (tx) => {
        await tx.db.updateTable("users").set({ passwordHash }).where("id", "=", tx.userId).execute();
        tx.hint("account");
      });
      return {};
    }),
  ],
};
