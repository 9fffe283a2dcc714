import { screenPaths } from "../app/src/features/frame/paths.ts";
import { askConsent, overfill } from "../testing/overfull-workspace.ts";
import { auditor } from "./audit.ts";
import { expect, PHONE, pinchOut, test } from "./fixtures.ts";

/** The buttons that lead to each screen's main sheets. */
const sheets = {
  Wiki: [["Search"], ["New folder"], [/^Options for/], [/^Options for/, "Move"]],
  Document: [["More"], ["More", "Share"], ["More", "Outline"], ["More", "Images and files"]],
  Memory: [["Add a memory"]],
  Connections: [["New token"], [/^Connect Claude/]],
  Run: [["Undo run"]],
  Inbox: [["Replace"], [/tariff/]],
  Account: [[/^Set a password/], [/^Sign in a phone/], [/^Import/], [/^Notifications/], [/^Delete account/]],
};
const phoneSheets = { Dashboard: [["Account, sharing and help"]], Document: [[/^Comments/]] };

// The mailbox opens only with the key from the log, so it is visited signed out.
// Signed in, Sign in stays on screen only for a link.
const screens = Object.entries({ ...screenPaths, SignIn: "sign-in#token=unused" }).filter(
  ([name]) => name !== "Mailbox",
);

/** Fills the workspace, and returns each screen's name and path. One with an id in its URL needs a line here. */
async function overfullScreens(server, owner) {
  const { page, connection, task, run } = await overfill(server, owner);
  const ids = {
    Document: page,
    Editor: page,
    History: page,
    Connection: connection,
    Task: task,
    Run: run,
    Consent: await askConsent(server),
  };
  return screens.map(([name, pattern]) => {
    expect(pattern.includes(":") && !ids[name], `${name} needs an id`).toBe(false);
    return [name, pattern.replace(":id", ids[name])];
  });
}

async function checkScreen(page, audit, name, path, ways = []) {
  await audit.visit(`/${path}`);
  await audit.check(name);
  await checkSheets(page, audit, name, ways);
  // A tab that is named after a screen leads to that screen, which has its own turn.
  for (const label of await page.getByRole("tab", { selected: false }).allTextContents()) {
    const tab = page.getByRole("tab", { name: label, exact: true });
    if (label in screenPaths || !(await tab.isVisible())) continue;
    await tab.click();
    await audit.check(`${name}, ${label}`);
  }
}

async function checkSheets(page, audit, name, ways) {
  for (const buttons of ways) {
    let within = page.getByRole("main");
    for (const button of buttons) {
      await within.getByRole("button", { name: button, exact: true }).first().click();
      within = page.getByRole("dialog");
    }
    await within.waitFor();
    await audit.check(`${name}, ${buttons.join(", ")}`);
    await page.keyboard.press("Escape");
    await expect(within).toHaveCount(0);
  }
}

test.describe("with two fingers", () => {
  test.use(PHONE);

  test("every screen zooms", async ({ page, server, owner }) => {
    const browser = await page.context().newCDPSession(page);
    // A page and nothing around it zooms, as acceptance check 11 shows.
    for (const [name, path] of await overfullScreens(server, owner)) {
      if (name === "Document") continue;
      await page.goto(`/${path}`);
      await page.getByRole("main").waitFor();
      await browser.send("Emulation.resetPageScaleFactor");
      expect(await page.evaluate(() => visualViewport.scale), name).toBe(1);
      await pinchOut(browser);
      await expect.poll(() => page.evaluate(() => visualViewport.scale), name).toBeGreaterThan(2);
    }
  });
});

for (const [device, options] of Object.entries({ "a phone": PHONE, "a desktop": {} })) {
  test.describe(`on ${device}`, () => {
    test.use({ ...options, serviceWorkers: "block" });

    test("every screen and sheet holds an overfull workspace, and text at 200%", async ({
      page,
      server,
      owner,
    }) => {
      test.slow();
      const audit = await auditor(page, server);
      const paths = await overfullScreens(server, owner);
      await page.reload();
      for (const [name, path] of paths) {
        const ways = [...(sheets[name] ?? []), ...((options.isMobile && phoneSheets[name]) || [])];
        await checkScreen(page, audit, `full ${name}`, path, ways);
      }

      const browser = await page.context().newCDPSession(page);
      await browser.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
      await page.goto("/tasks");
      await expect(page.getByRole("link", { name: "Wiki", exact: true }).getByText("Wiki")).not.toHaveCSS(
        "font-size",
        /^1[35]px$/,
      );
      for (const [name, path] of paths) {
        await audit.visit(`/${path}`);
        await audit.checkLayout(`200% text ${name}`);
      }
      expect(audit.findings).toEqual([]);
    });

    test("every screen holds an empty workspace", async ({ page, server, owner: _ }) => {
      test.slow();
      const audit = await auditor(page, server);
      await page.reload();
      for (const [name, path] of [
        ...screens.filter(([, pattern]) => !pattern.includes(":")),
        ["Task", "tasks/new"],
        ["Editor", `documents/${crypto.randomUUID()}/edit?isNew=true`],
      ])
        await checkScreen(page, audit, `empty ${name}`, path);
      expect(audit.findings).toEqual([]);
    });

    test("the way in holds, signed out", async ({ page, server }) => {
      const audit = await auditor(page, server);
      await page.goto("/");
      await audit.check("signed out SignIn");
      await server.signIn();
      await page.goto(`/${/mailbox#key=\S+/.exec(server.output)[0]}`);
      await audit.check("signed out Mailbox");
      expect(audit.findings).toEqual([]);
    });
  });
}
