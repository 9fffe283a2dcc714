import { expect, signInOn, test } from "./fixtures.ts";

test.use({ permissions: ["notifications"] });

const unread = async (owner) => (await owner.get("/api/notifications")).items.map(({ title }) => title);

async function finishRun(owner) {
  const agent = await owner.connectAgent();
  const { run_id } = await agent.call("create_document", { title: "Findings", text: "Draft" });
  await agent.call("finish_run", { run_id, summary: "Wrote it up" });
  return run_id;
}

/** A browser's notifications, as its service worker sees them. */
async function trayOf(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const [worker] = page.context().serviceWorkers();
  // A driven browser's tabs never lose the focus, and only a real press may open or raise one.
  await worker.evaluate(() => {
    Object.defineProperty(WindowClient.prototype, "focused", { get: () => !self.isAway });
    WindowClient.prototype.focus = async () => undefined;
    clients.openWindow = async (path) => {
      self.opened = path;
    };
  });
  return {
    leave: () =>
      worker.evaluate(() => {
        self.isAway = true;
      }),
    titles: () =>
      worker.evaluate(async () => (await registration.getNotifications()).map(({ title }) => title)),
    press: () =>
      worker.evaluate(async () => {
        const [notification] = await registration.getNotifications();
        // Only an event of the browser's own can be extended.
        dispatchEvent(
          Object.assign(new NotificationEvent("notificationclick", { notification }), {
            waitUntil: () => undefined,
          }),
        );
      }),
    opened: () => worker.evaluate(() => self.opened),
  };
}

test("a notification shows while the app is not in front, and opens its run in the open tab", async ({
  page,
  owner,
}) => {
  const tray = await trayOf(page);
  await tray.leave();
  const runId = await finishRun(owner);
  await expect.poll(tray.titles).toEqual(["A run finished"]);
  await tray.press();
  await expect(page).toHaveURL(`/runs/${runId}`);
  await expect(page.getByRole("button", { name: "Undo run" })).toBeVisible();
  await expect.poll(() => unread(owner)).toEqual([]);
});

test("with every tab closed, a notification opens a new one on its run", async ({ page, owner }) => {
  const tray = await trayOf(page);
  await tray.leave();
  const runId = await finishRun(owner);
  await expect.poll(tray.titles).toEqual(["A run finished"]);
  await page.goto("about:blank");
  await tray.press();
  await expect.poll(tray.opened).toBe(`/runs/${runId}`);
});

test("an app left in front does not silence another device, and reading there takes the notification back", async ({
  page,
  owner,
  server,
  browser,
}) => {
  const desk = await trayOf(page);
  const other = await browser.newPage({ permissions: ["notifications"] });
  await signInOn(other, server, owner.email);
  const laptop = await trayOf(other);
  await laptop.leave();

  const runId = await finishRun(owner);
  await expect.poll(laptop.titles).toEqual(["A run finished"]);
  await expect(page.getByText("Wrote it up")).toBeVisible();
  expect(await desk.titles()).toEqual([]);
  expect(await unread(owner)).toEqual(["A run finished"]);

  await page.goto(`/runs/${runId}`);
  await expect.poll(laptop.titles).toEqual([]);
  await other.close();
});
