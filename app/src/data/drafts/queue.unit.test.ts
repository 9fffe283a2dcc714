import * as fc from "fast-check";
import { expect, test } from "vitest";
import { createDriver } from "./driver.ts";
import { newestOf, statusOf } from "./entry.ts";
import { step } from "./step.ts";
import { startWriting } from "./writing.ts";

const first = { title: "Plan", body: "Start", folderId: null, version: 1 };
const settle = () => new Promise((resolve) => setImmediate(resolve));

/** The real editor state, driver and queue, with a server that checks versions and remembers saves. */
function world(seen) {
  const answers = new Map();
  const w = {
    page: first,
    fetched: first,
    entry: undefined,
    now: 0,
    requests: [],
    writing: undefined,
    driver: undefined,
  };
  let ids = 0;
  const serve = ({ saveId, version, title, body, folderId }) => {
    if (answers.has(saveId)) seen.repeats += 1;
    else if (body.includes("!")) throw { code: "too_large" };
    else if (version !== w.page.version) throw { code: "conflict", details: { current: w.page } };
    else {
      w.page = { title, body, folderId, version: version + 1 };
      answers.set(saveId, { version: version + 1 });
    }
    return answers.get(saveId);
  };
  const restart = () => {
    w.requests = [];
    w.driver = createDriver({
      entries: () => (w.entry ? [w.entry] : []),
      update: async (_, change) => {
        w.entry = structuredClone(change(w.entry));
      },
      send: (_, attempt) => new Promise((resolve, reject) => w.requests.push({ attempt, resolve, reject })),
      tell: () => expect.unreachable(),
      now: () => w.now,
      newId: () => String(ids++),
    });
    w.writing = startWriting({
      dispatch: (event) => w.driver.dispatch("page", event),
      newest: () => newestOf(w.entry, w.fetched),
      sendAt: () => w.now + 2000,
    });
  };
  const network = (arrives, answered) => {
    const request = w.requests.shift();
    if (!request) return;
    const reply = Promise.try(() => arrives && serve(request.attempt));
    if (answered) reply.then(request.resolve, request.reject);
    else void reply.catch(() => undefined).then(() => request.reject({ code: "offline" }));
  };
  restart();
  return Object.assign(w, { restart, network });
}

test("the last text ends saved, in conflict or refused, and Saved is always true", async () => {
  const seen = { repeats: 0, Saved: 0, Conflict: 0, "Too large": 0 };
  const moves = [
    "type",
    "type",
    "wait",
    "wait",
    "deliver",
    "deliver",
    "lose request",
    "lose reply",
    "captive page",
    "restart",
    "refetch",
    "rival",
  ];
  const story = fc.array(fc.constantFrom(...moves), { minLength: 15, maxLength: 60 });
  await fc.assert(
    fc.asyncProperty(story, fc.boolean(), fc.nat(150), async (played, lone, oversizeAt) => {
      const w = world(seen);
      const shown = () => w.writing.state.getState().content.body;
      let typed = "Start";
      for (const [index, move] of [
        ...played,
        ...Array(4).fill(["wait", "deliver", "deliver"]).flat(),
      ].entries()) {
        if (move === "type") {
          typed = `${shown()} ${index}${index > oversizeAt ? "!" : ""}`;
          w.writing.edit({ body: typed });
          await w.writing.flush();
        }
        if (move === "wait") {
          w.now += 60_000;
          // Two at once is what two tabs without a lock do.
          if (w.requests.length < 2) void w.driver.sendDue();
        }
        if (move === "deliver") w.network(true, true);
        if (move === "lose reply") w.network(true, false);
        if (move === "lose request" || move === "captive page") w.network(false, false);
        if (move === "restart") w.restart();
        if (move === "refetch" || (move === "restart" && !w.entry)) w.fetched = w.page;
        if (move === "rival" && !lone)
          w.page = { ...w.page, body: `${w.page.body} rival`, version: w.page.version + 1 };
        await settle();
        w.writing.follow();
        const status = statusOf(w.entry, true);
        if (status === "Saved")
          expect(w.page.body.startsWith(shown()) && w.page.body.startsWith(typed)).toBe(true);
        else expect(w.entry.draft.body).toBe(typed);
        if (lone) expect(status).not.toBe("Conflict");
      }
      const end = statusOf(w.entry, true);
      expect(["Saved", "Conflict", "Too large"]).toContain(end);
      seen[end] += 1;
    }),
    { seed: 3, numRuns: 500 },
  );
  for (const [what, count] of Object.entries(seen)) expect(count, what).toBeGreaterThan(10);
});

test("retries wait 2 to 60 seconds and resend the same attempt", () => {
  const from = { base: first, content: first };
  let { entry } = step(undefined, {
    type: "edited",
    id: "page",
    now: 0,
    from,
    content: { ...first, body: "New" },
    sendAt: 0,
  });
  const waits = [];
  for (let now = 0; waits.length < 7; now = entry.retry.at) {
    const sent = step(entry, { type: "due", id: "page", now, saveId: `save at ${now}` });
    expect(sent.effect.attempt.saveId).toBe("save at 0");
    ({ entry } = step(sent.entry, {
      type: "answered",
      id: "page",
      now,
      saveId: "save at 0",
      answer: { kind: "unanswered" },
    }));
    waits.push((entry.retry.at - now) / 1000);
  }
  expect(waits).toEqual([2, 4, 8, 16, 32, 60, 60]);
});
