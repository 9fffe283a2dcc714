import { Provider } from "@wiki/contract/models";
import * as z from "zod";

const Address = z.url({ protocol: /^https?$/, error: "must be an http or https address", abort: true });
const Count = z.coerce.number("must be a whole number above 0").int().min(1);

export const ModelEnvironment = z
  .object({
    MODEL_PROVIDER: z.enum(Provider.options, `must be one of ${Provider.options.join(", ")}`).optional(),
    MODEL_NAME: z.string().default(""),
    MODEL_API_KEY: z.string().optional(),
    MODEL_BASE_URL: Address.optional(),
    ANTHROPIC_BASE_URL: Address.default("https://api.anthropic.com/v1"),
    OPENAI_BASE_URL: Address.default("https://api.openai.com/v1"),
    MISTRAL_BASE_URL: Address.default("https://api.mistral.ai/v1"),
    MODEL_MAX_STEPS: Count.default(30),
    MODEL_MAX_TOKENS: Count.default(500_000),
    MODEL_RUNS_A_DAY: Count.default(100),
    // pg-boss gives up on a job after 15 minutes.
    MODEL_MAX_SECONDS: z.coerce
      .number("must be a number")
      .positive()
      .max(840, "must be at most 840")
      .default(600),
  })
  .refine((env) => !env.MODEL_PROVIDER || env.MODEL_NAME, {
    path: ["MODEL_NAME"],
    error: "is required with MODEL_PROVIDER",
  })
  .refine((env) => env.MODEL_PROVIDER || !(env.MODEL_NAME || env.MODEL_API_KEY || env.MODEL_BASE_URL), {
    path: ["MODEL_PROVIDER"],
    error: "is required with MODEL_NAME, MODEL_API_KEY or MODEL_BASE_URL",
  })
  .refine((env) => env.MODEL_PROVIDER !== "openai-compatible" || env.MODEL_BASE_URL, {
    path: ["MODEL_BASE_URL"],
    error: "is required for an OpenAI-compatible server",
  })
  .refine((env) => !env.MODEL_PROVIDER || env.MODEL_PROVIDER === "openai-compatible" || env.MODEL_API_KEY, {
    path: ["MODEL_API_KEY"],
    error: "is required with this MODEL_PROVIDER",
  })
  .transform((env) => {
    const baseUrls = {
      anthropic: env.ANTHROPIC_BASE_URL,
      openai: env.OPENAI_BASE_URL,
      mistral: env.MISTRAL_BASE_URL,
      "openai-compatible": "",
    };
    const provider = env.MODEL_PROVIDER;
    return {
      baseUrls,
      operators: provider && {
        provider,
        model: env.MODEL_NAME,
        apiKey: env.MODEL_API_KEY,
        baseUrl: env.MODEL_BASE_URL ?? baseUrls[provider],
      },
      runsADay: env.MODEL_RUNS_A_DAY,
      caps: { steps: env.MODEL_MAX_STEPS, tokens: env.MODEL_MAX_TOKENS, seconds: env.MODEL_MAX_SECONDS },
    };
  });

export type ModelSettings = z.output<typeof ModelEnvironment>;
