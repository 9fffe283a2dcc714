import { cutTo } from "@wiki/contract/fields";
import { type ModelSetup, providers, type Usage } from "@wiki/contract/models";
import { SECOND } from "../../core/clock.ts";
import { AppError } from "../../core/errors.ts";
import { connectModel, describeFailure, type ModelAccess } from "../../outside/model-providers.ts";
import { emptyResult, type ModelRunner } from "./model-runner.ts";
import { type Draft, modelTools } from "./model-tools.ts";
import { instructionsFor, promptFor } from "./prompt.ts";

const LONGEST_REPLY_TOKENS = 16_000;
const LONGEST_REASON = 500;

interface LoopOptions {
  access: ModelAccess;
  webSearch: boolean;
  caps: ModelSetup["caps"];
  /** Called after each step, so that a failed run shows its tokens too. */
  noteUsage(usage: Usage): Promise<void>;
}

/** A real model, calling tools until it finishes or meets a cap. */
export function toolLoop({ access, webSearch, caps, noteUsage }: LoopOptions): ModelRunner {
  const { name } = providers[access.provider];
  return {
    async run(input) {
      const { generateText, isStepCount } = await import("ai");
      const call = await connectModel(access, { webSearch });
      const draft: Draft = { result: emptyResult() };
      const usage: Usage = {
        provider: access.provider,
        model: access.model,
        inputTokens: 0,
        outputTokens: 0,
      };
      const spent = (): boolean => usage.inputTokens + usage.outputTokens >= caps.tokens;
      const deadline = AbortSignal.timeout(Math.ceil(caps.seconds * SECOND));

      const { finishReason, text, steps } = await generateText({
        ...call,
        tools: { ...call.tools, ...modelTools(input, draft) },
        instructions: instructionsFor(input),
        prompt: promptFor(input),
        maxOutputTokens: Math.min(LONGEST_REPLY_TOKENS, caps.tokens),
        abortSignal: AbortSignal.any([input.signal, deadline]),
        stopWhen: [isStepCount(caps.steps), spent, () => draft.ending !== undefined],
        onStepEnd: (step) => {
          usage.inputTokens += step.usage.inputTokens ?? 0;
          usage.outputTokens += step.usage.outputTokens ?? 0;
          return noteUsage(usage);
        },
      }).catch(async (error) => {
        const late = `${name} did not finish within the limit of ${caps.seconds} seconds.`;
        throw failure(deadline.aborted ? late : await describeFailure(error, access));
      });

      const { result, ending } = draft;
      if (finishReason === "content-filter") throw failure(`${name} refused this task.`);
      if (ending === "gave up") throw failure(`The model did not do the task: ${quoted(result.summary)}`);
      if (ending === "finished") return result;
      if (finishReason === "length") throw failure("The model's reply was cut off. Ask for less in one run.");
      if (finishReason !== "stop") {
        if (spent())
          throw failure(`The run reached its limit of ${caps.tokens.toLocaleString("en")} tokens.`);
        if (steps.length >= caps.steps) throw failure(`The run reached its limit of ${caps.steps} steps.`);
        throw failure(`${name} stopped before the task was done.`);
      }
      // Some providers refuse in plain words, with nothing to mark the refusal.
      if (result.documents.length + result.edits.length + result.outbound.length === 0) {
        throw failure(`The model did not do the task: ${quoted(text)}`);
      }
      return { ...result, summary: text };
    },
  };
}

function failure(reason: string): AppError {
  return new AppError("unavailable", reason);
}

function quoted(words: string): string {
  return words.trim() ? `“${cutTo(words.trim(), LONGEST_REASON)}”` : "it gave no reason.";
}
