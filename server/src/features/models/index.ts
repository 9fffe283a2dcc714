import {
  getModel,
  providers,
  removeOwnModel,
  setOwnModel,
  setWebSearch,
  testModel,
} from "@wiki/contract/models";
import type { Person } from "../../core/actor.ts";
import { HOUR, SECOND } from "../../core/clock.ts";
import { AppError } from "../../core/errors.ts";
import type { Feature } from "../../core/feature.ts";
import { type Call, operation, stagedOperation } from "../../core/operation.ts";
import { countAgainst } from "../../core/rate-limit/privileged.ts";
import { transact } from "../../core/transaction.ts";
import { connectModel, describeFailure, type ModelAccess } from "../../outside/model-providers.ts";
import { modelChoice, modelSetup, ownAccess, saveChoice } from "./choice.ts";

const TESTS = { name: "model-tests", most: 30, windowMs: HOUR };
const TEST_TIMEOUT = 12 * SECOND;

export const models: Feature = {
  operations: [
    operation(getModel, "owner", modelSetup),
    operation(removeOwnModel, "owner", (tx) => saveChoice(tx, { own: null })),
    operation(setWebSearch, "owner", saveChoice),

    stagedOperation(setOwnModel, "owner", async (call, { provider, model, apiKey }) => {
      const { services, actor } = call;
      const { access } = await transact(services, actor, "reads", modelChoice);
      // A saved key goes to no other provider, and the operator's is never taken over.
      const key =
        apiKey ?? (access?.chosenBy === "owner" && access.provider === provider ? access.apiKey : undefined);
      if (!key) throw new AppError("invalid", `Paste your ${providers[provider].name} key.`);
      const own = { provider, model, apiKey: key };
      await tryModel(call, ownAccess(services, own));
      return transact(services, actor, "writes", (tx) => saveChoice(tx, { own }));
    }),

    stagedOperation(testModel, "owner", async (call) => {
      const { access } = await transact(call.services, call.actor, "reads", modelChoice);
      if (!access) throw new AppError("invalid", "No model is set up. Enter a key first.");
      await tryModel(call, access);
      return {};
    }),
  ],
};

async function tryModel({ services, actor }: Call<Person>, access: ModelAccess): Promise<void> {
  await countAgainst(services, TESTS, actor.userId);
  const { generateText } = await import("ai");
  const model = await connectModel(access);
  const abortSignal = AbortSignal.timeout(TEST_TIMEOUT);
  try {
    await generateText({
      ...model,
      prompt: "Reply with OK.",
      maxOutputTokens: 16,
      maxRetries: 0,
      abortSignal,
    });
  } catch (error) {
    const slow = `${providers[access.provider].name} did not answer in time. Try again.`;
    throw new AppError("invalid", abortSignal.aborted ? slow : await describeFailure(error, access));
  }
}
