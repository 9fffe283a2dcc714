import * as z from "zod";
import { Nothing } from "./fields.ts";
import { route } from "./route.ts";

/** An owner chooses among these. Only the operator can name a server, so no user input becomes an address. */
export const OwnProvider = z.enum(["anthropic", "openai", "mistral"]);
export type OwnProvider = z.infer<typeof OwnProvider>;
export const Provider = z.enum([...OwnProvider.options, "openai-compatible"]);
export type Provider = z.infer<typeof Provider>;

export const providers: Record<Provider, { name: string; usualModel: string; searchesWeb: boolean }> = {
  anthropic: { name: "Anthropic", usualModel: "claude-sonnet-5", searchesWeb: true },
  openai: { name: "OpenAI", usualModel: "gpt-5.5", searchesWeb: true },
  mistral: { name: "Mistral", usualModel: "mistral-large-latest", searchesWeb: false },
  "openai-compatible": { name: "The model server", usualModel: "", searchesWeb: false },
};

export const OwnModel = z.object({
  provider: OwnProvider,
  model: z
    .string()
    .trim()
    .regex(/^[\w.:/@-]{1,120}$/, "Enter the model's name as the provider spells it."),
  apiKey: z
    .string()
    .trim()
    .regex(/^[!-~]{8,500}$/, "Paste the whole key, without spaces."),
});
export type OwnModel = z.infer<typeof OwnModel>;

export const Usage = z.object({
  provider: Provider,
  model: z.string(),
  inputTokens: z.int(),
  outputTokens: z.int(),
});
export type Usage = z.infer<typeof Usage>;

export const ModelSetup = z.object({
  /** What the built-in runner calls, and the host that receives a run's content. Null: no model. */
  inUse: z
    .object({
      chosenBy: z.enum(["owner", "operator"]),
      provider: Provider,
      model: z.string(),
      host: z.string(),
    })
    .nullable(),
  webSearch: z.boolean(),
  caps: z.object({ steps: z.int(), tokens: z.int(), seconds: z.number() }),
});
export type ModelSetup = z.infer<typeof ModelSetup>;

export const getModel = route({
  method: "GET",
  path: "/api/model",
  summary: "The model that the built-in runner uses. A key is never returned.",
  input: Nothing,
  output: ModelSetup,
  staleOn: ["account"],
});

export const setOwnModel = route({
  method: "PUT",
  path: "/api/model",
  summary:
    "Test a key with one short request, and save it if it works. Without a key, the saved one is kept.",
  input: OwnModel.partial({ apiKey: true }),
  output: ModelSetup,
});

export const removeOwnModel = route({
  method: "DELETE",
  path: "/api/model",
  summary: "Erase the saved key.",
  input: Nothing,
  output: ModelSetup,
});

export const testModel = route({
  method: "POST",
  path: "/api/model/test",
  summary: "Send the model in use one short request, with nothing from the workspace.",
  input: Nothing,
  output: Nothing,
});

export const setWebSearch = route({
  method: "PUT",
  path: "/api/model/web-search",
  summary: "Let the model use its provider's web search, or stop it.",
  input: z.object({ webSearch: z.boolean() }),
  output: ModelSetup,
});
