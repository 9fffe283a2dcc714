import { randomUUID } from "node:crypto";
import { LLMock } from "@copilotkit/aimock";
import { afterAll, expect } from "vitest";

/** A local server that speaks all four providers' wire formats. `env` points every provider at it. */
export function testModelServer() {
  const mock = new LLMock({ port: 0, enableMisbehavior: true });
  afterAll(() => mock.stop());
  return {
    async env() {
      const url = `${await mock.start()}/v1`;
      return { ANTHROPIC_BASE_URL: url, OPENAI_BASE_URL: url, MISTRAL_BASE_URL: url };
    },
    /** A model of its own that gives these replies in turn, and then repeats the last. */
    script(replies, options = {}) {
      const model = `scripted-${randomUUID()}`;
      const requests = [];
      mock.on({ model, userMessage: "Reply with OK." }, { content: "OK" });
      const reply = (request) => {
        const next = replies[Math.min(requests.push(request), replies.length) - 1];
        return typeof next === "function" ? next(request) : next;
      };
      mock.addFixture({ match: { model }, response: reply, ...options });
      return { model, requests };
    },
    mock,
  };
}

/** A reply that calls tools, each given as `[name, arguments]`. */
export const calls = (...list) => ({
  toolCalls: list.map(([name, input]) => ({ name, arguments: JSON.stringify(input) })),
  usage: { prompt_tokens: 100, completion_tokens: 10, input_tokens: 100, output_tokens: 10 },
});

export async function endOf(owner, runId) {
  const read = () => owner.get(`/api/runs/${runId}`);
  await expect.poll(async () => (await read()).endedAt, { timeout: 50_000 }).not.toBeNull();
  return read();
}
