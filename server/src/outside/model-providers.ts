import { cutTo } from "@wiki/contract/fields";
import { type Provider, providers } from "@wiki/contract/models";
import type { LanguageModel, ToolSet } from "ai";

const MOST_WEB_SEARCHES = 8;
const LONGEST_DETAIL = 300;

// The SDK would print its warnings past the log, with whatever an owner typed as the model's name.
Object.assign(globalThis, { AI_SDK_LOG_WARNINGS: false });

export interface ModelAccess {
  chosenBy: "owner" | "operator";
  provider: Provider;
  model: string;
  apiKey: string | undefined;
  /** Always from the operator's settings. */
  baseUrl: string;
}

/** What `generateText` needs to call one provider. */
interface ModelCall {
  model: LanguageModel;
  tools: ToolSet;
  providerOptions?: { openai: { store: boolean } };
}

/** Gives provider objects, because the SDK sends a model named by a string through a third party. */
export async function connectModel(access: ModelAccess, { webSearch = false } = {}): Promise<ModelCall> {
  const options = { apiKey: access.apiKey, baseURL: access.baseUrl };
  switch (access.provider) {
    case "anthropic": {
      const anthropic = (await import("@ai-sdk/anthropic")).createAnthropic(options);
      const search = anthropic.tools.webSearch_20250305({ maxUses: MOST_WEB_SEARCHES });
      return { model: anthropic(access.model), tools: webSearch ? { web_search: search } : {} };
    }
    case "openai": {
      const openai = (await import("@ai-sdk/openai")).createOpenAI(options);
      return {
        model: openai(access.model),
        tools: webSearch ? { web_search: openai.tools.webSearch({}) } : {},
        // OpenAI keeps every response unless it is told not to.
        providerOptions: { openai: { store: false } },
      };
    }
    case "mistral":
      return { model: (await import("@ai-sdk/mistral")).createMistral(options)(access.model), tools: {} };
    case "openai-compatible": {
      const { createOpenAICompatible } = await import("@ai-sdk/openai-compatible");
      return { model: createOpenAICompatible({ ...options, name: "operator" })(access.model), tools: {} };
    }
  }
}

/** Why a call failed, for the owner. A provider's own words are shown only to the holder of the key. */
export async function describeFailure(error: unknown, access: ModelAccess): Promise<string> {
  const { APICallError, RetryError } = await import("ai");
  const cause = RetryError.isInstance(error) ? error.lastError : error;
  const { name } = providers[access.provider];
  if (!APICallError.isInstance(cause)) return `${name} gave an answer that could not be read.`;
  const own = access.chosenBy === "owner";
  const advice = own ? "Check it under Model." : "Tell this server's operator.";
  const status = cause.statusCode;
  if (!status) return `${name} could not be reached. Try again later.`;
  if (status === 401 || status === 403) return `${name} refused the key. ${advice}`;
  if (status === 404) return `${name} does not know the model “${access.model}”. ${advice}`;
  if (status === 429) return `${name} says that the key's rate limit or quota is used up. Try again later.`;
  if (status >= 500) return `${name} is having trouble (status ${status}). Try again later.`;
  if (!own || !access.apiKey) return `${name} did not accept the request (status ${status}). ${advice}`;
  const detail = cutTo(cause.message.replaceAll(access.apiKey, "[key]"), LONGEST_DETAIL);
  return `${name} did not accept the request: ${detail}`;
}
