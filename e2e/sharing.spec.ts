import { once } from "node:events";
import { text as textOf } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { startProcess } from "../testing/process.ts";
import { expect, PHONE, signInOn, test } from "./fixtures.ts";

/** Everything that the app keeps on the device, as text. */
const keptOn = (page) =>
  page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve) => request.addEventListener("success", () => resolve(request.result)));
    const database = await done(indexedDB.open("workspace-wiki"));
    return JSON.stringify(await done(database.transaction("device").objectStore("device").getAll()));
  });

test("acceptance check 10: a hidden share moves to Hidden, and the owner still lists it", async ({
  page,
  owner,
  server,
  browser,
}) => {
  const email = `${crypto.randomUUID()}@example.com`;
  await page.goto(`/documents/${await owner.writePage("Plan", "Shared words")}`);
  await page.getByRole("button", { name: "Share" }).click();
  await page.getByRole("textbox", { name: "E-mail address" }).fill(email);
  await page.keyboard.press("Enter");
  const revoke = page.getByRole("button", { name: `Revoke ${email}` });
  await expect(revoke).toBeVisible();
  await expect(page.getByText("The people you share this page with see your comments too.")).toBeVisible();

  const theirs = await (await browser.newContext()).newPage();
  await signInOn(theirs, server, email);
  await theirs.goto(`${server.url}/wiki?tab=shared`);
  await theirs.getByRole("button", { name: "Hide" }).click();
  await expect(theirs.getByText("Pages that people share with you appear here.")).toBeVisible();
  await theirs.getByRole("tab", { name: "Hidden" }).click();
  await theirs.getByRole("button", { name: /^Plan/ }).click();
  await expect(theirs.getByText("Shared words")).toBeVisible();
  await expect(page.getByText("Can read", { exact: true })).toHaveCount(2);

  await revoke.click();
  await expect(theirs.getByText("This page was deleted, or is not shared with you.")).toBeVisible();
  await expect(theirs.getByText("Shared words")).toBeHidden();
  await expect.poll(() => keptOn(theirs)).not.toMatch(/Shared words|"Plan/);
  await theirs.context().close();
});

test("a revoked page leaves the list and the device, though it is not open", async ({
  page,
  owner,
  server,
}) => {
  const sharer = await server.signIn();
  const shares = [];
  for (const title of ["Seen live", "Missed"]) {
    const id = await sharer.writePage(title, `Secret of ${title}`);
    shares.push(await sharer.post(`/api/documents/${id}/shares`, { email: owner.email, role: "read" }));
    await page.goto(`/documents/${id}`);
    await expect.poll(() => keptOn(page)).toContain(`Secret of ${title}`);
  }
  await page.goto("/wiki?tab=shared");
  await expect(page.getByText("Seen live")).toBeVisible();
  await sharer.delete(`/api/shares/${shares[0].id}`);
  await expect(page.getByText("Seen live")).toBeHidden();
  await expect.poll(() => keptOn(page)).not.toContain("Seen live");
  expect(await keptOn(page)).toContain("Secret of Missed");

  await page.goto("about:blank");
  await sharer.delete(`/api/shares/${shares[1].id}`);
  await page.goto("/help");
  await expect.poll(() => keptOn(page)).not.toContain("Missed");
});

test("the owner sends a recipient's comment to AI, and releases the agent's edit", async ({
  page,
  owner,
  server,
}) => {
  const reader = await server.signIn();
  const id = await owner.writePage("Plan", "Shared words");
  await owner.post(`/api/documents/${id}/shares`, { email: reader.email, role: "comment" });
  await reader.post(`/api/documents/${id}/comments`, { body: "Add sources" });
  await page.goto(`/documents/${id}`);
  await page.getByRole("button", { name: "Send to AI" }).click();
  await expect(page.getByRole("button", { name: "Send to AI" })).toBeHidden();

  const agent = await owner.connectAgent();
  expect(JSON.stringify(await agent.call("start_run"))).toContain("Add sources");
  await agent.call("append_to_document", { id, text: "Sources" });
  const release = page.getByRole("button", { name: "Release", exact: true });
  await release.waitFor();
  const seen = async () => (await reader.get(`/api/documents/${id}`)).body;
  expect(await seen()).toBe("Shared words");
  await release.click();
  await expect.poll(seen).toContain("Sources");
  await agent.client.close();
});

test("an invited guest signs in from the mail, and can only read and comment", async ({ browser }, {
  outputDir,
}) => {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    async onData(stream, { envelope }, done) {
      const text = (await textOf(stream)).replaceAll("=\r\n", "").replaceAll("=3D", "=");
      mails.unshift({ to: envelope.rcptTo[0].address, text });
      done();
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  const server = await startProcess({
    DATA_DIR: `${outputDir}/data`,
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: "wiki@example.com",
    SIGNUP: "ada@example.com",
  });
  server.lastMailTo = async (email) => {
    const place = () => mails.findIndex(({ to }) => to === email);
    await expect.poll(place).not.toBe(-1);
    return mails.splice(place(), 1)[0];
  };
  const page = await browser.newPage(PHONE);
  try {
    const ada = await server.signIn("ada@example.com");
    const id = await ada.writePage("Plan", "Shared words");
    await ada.post(`/api/documents/${id}/shares`, { email: "guest@example.com", role: "comment" });

    await page.goto(/http\S+/.exec((await server.lastMailTo("guest@example.com")).text)[0]);
    await page.getByLabel("E-mail address").fill("guest@example.com");
    await page.keyboard.press("Enter");
    await page.getByLabel("Eight-digit code").waitFor();
    await page.goto(/http\S+/.exec((await server.lastMailTo("guest@example.com")).text)[0]);
    await page.getByRole("button", { name: "Continue" }).click();
    await expect(page.getByText("Shared words")).toBeVisible();
    await expect(page.getByRole("button", { name: /^(Edit|Share)$/ })).toHaveCount(0);
    await page.getByRole("button", { name: /^Comments/ }).click();
    await page.getByRole("textbox").fill("Looks good");
    await page.getByRole("button", { name: "Comment", exact: true }).click();
    await expect
      .poll(async () => (await ada.get(`/api/documents/${id}/comments`)).items)
      .toMatchObject([{ body: "Looks good" }]);

    await page.goto(`${server.url}/tasks`);
    await expect(page.getByRole("heading", { name: "Shared with me" })).toBeVisible();
    await page.goto(`${server.url}/account`);
    await page.getByRole("button", { name: "Delete account" }).click();
    await expect(page.getByText("Your comments are erased at once")).toBeVisible();
    await page.goto(`${server.url}/help`);
    await expect(page.getByRole("tab", { name: "Reference" })).toBeVisible();
    await expect(page.getByRole("tab", { name: "Ideas" })).toHaveCount(0);
  } finally {
    await page.close();
    await server.stop("SIGKILL");
    smtp.close();
  }
});
