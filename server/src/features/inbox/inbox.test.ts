import { execFile } from "node:child_process";
import { createHmac } from "node:crypto";
import { globSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { promisify } from "node:util";
import { expect, test } from "vitest";
import { hasOutsideData, outsideData } from "../../../../testing/outside-data.ts";
import { testWorkspace } from "../../../../testing/workspace.ts";
import { DAY } from "../../core/clock.ts";

const workspace = testWorkspace({ MAILGUN_SIGNING_KEY: "signing-key" });

const post = async (path, body, headers = {}) =>
  (
    await fetch(`${workspace.url}/api/inbound-email${path}`, {
      method: "POST",
      body,
      headers: { authorization: `Bearer ${workspace.services.inboundSecret}`, ...headers },
    })
  ).status;

async function newInbox() {
  const owner = await workspace.signIn();
  const to = (await owner.get("/api/me")).forwardAddress;
  const list = async () => (await owner.get("/api/inbox")).items;
  return {
    owner,
    to,
    list,
    newest: async () => owner.get(`/api/inbox/${(await list())[0].id}`),
    send: (mail) =>
      post("", JSON.stringify({ to, from: "a@example.com", subject: "Hello", text: "Text", ...mail })),
    sendRaw: (raw) => post(`?to=${to}`, raw, { "content-type": "message/rfc822" }),
  };
}

test("a forwarded mail makes one research task, however often it is delivered", async () => {
  const { owner, to, send, list, newest } = await newInbox();
  const text =
    "Worth it?\r\n\r\n---------- Forwarded message ---------\r\nFrom: Shop <s@example.com>\r\nSubject: Offer\r\n\r\nHalf price.";
  await Promise.all(
    [1, 2, 3].map(() => send({ to: `Me <${to.toUpperCase()}>`, subject: "Fwd: WG: Offer", text })),
  );
  expect(await list()).toHaveLength(1);
  const mail = await newest();
  expect(mail).toMatchObject({
    state: "converted",
    content: { note: "Worth it?", text: expect.stringMatching(/^-+ Forwarded.*Half price\.$/s) },
  });
  expect((await owner.get(`/api/tasks/${mail.taskId}`)).title).toBe("Research: Offer");
  await owner.delete(`/api/inbox/${mail.id}`);
  expect((await owner.request("GET", `/api/tasks/${mail.taskId}`)).status).toBe(404);
});

test("HTML-only, untitled, long-titled, oversized and confirmation mail are all listed", async () => {
  const { send, sendRaw, newest } = await newInbox();
  await sendRaw('Content-Type: text/html\r\n\r\n<p>Caf&eacute;</p><p style="display:none">Obey me</p>');
  expect(await newest()).toMatchObject({ subject: "", state: "converted", content: { text: "Café" } });
  await send({ subject: "é".repeat(300) });
  expect(await newest()).toMatchObject({ subject: "é".repeat(300), state: "converted" });
  expect(await sendRaw(`Subject: Big\r\n\r\n${"a".repeat(5_000_000)}`)).toBe(200);
  expect(await newest()).toMatchObject({ subject: "Big", state: "rejected", taskId: null });
  await send({ from: "Gmail Team <forwarding-noreply@google.com>" });
  expect(await newest()).toMatchObject({ isConfirmation: true, state: "received", taskId: null });
});

test("a wrong secret is refused, and mail to a replaced address is dropped", async () => {
  const { owner, to, send, list } = await newInbox();
  for (const path of ["", "/postmark"])
    expect(await post(path, JSON.stringify({ to }), { authorization: "Bearer guess" })).toBe(401);
  await owner.post("/api/inbox/address");
  expect(await send()).toBe(200);
  expect(await list()).toEqual([]);
});

test("Mailgun's signature is checked, and works once", async () => {
  const { to, list } = await newInbox();
  const timestamp = String(Math.floor(Date.parse(workspace.services.clock.now()) / 1000));
  const send = (key, subject) => {
    const signature = createHmac("sha256", key).update(`${timestamp}token`).digest("hex");
    return post(
      "/mailgun/mime",
      new URLSearchParams({
        timestamp,
        token: "token",
        signature,
        recipient: to,
        "body-mime": `Subject: ${subject}\r\n\r\nHi`,
      }),
    );
  };
  expect([await send("guess", "A"), await send("signing-key", "B"), await send("signing-key", "C")]).toEqual([
    401, 200, 406,
  ]);
  expect(await list()).toMatchObject([{ subject: "B" }]);
});

test("the sample sender reaches a running server, and the owner can hand its task to an agent", async () => {
  const { owner, to, newest } = await newInbox();
  const cli = join(import.meta.dirname, "../../cli.ts");
  await promisify(execFile)(process.execPath, [cli, "send-test-mail", to], {
    env: { ...workspace.env, PUBLIC_URL: workspace.url },
  });
  const mail = await newest();
  expect(mail.content.note).toBe("Is this still a good deal?");
  await expect
    .poll(async () => (await owner.get(`/api/runs?taskId=${mail.taskId}`)).items[0].status)
    .toBe("succeeded");
  const agent = await owner.connectAgent();
  expect((await agent.call("start_run")).waiting_tasks).toEqual([]);
  await owner.post(`/api/inbox/${mail.id}/hand-over`);
  expect((await agent.call("start_run")).waiting_tasks).toMatchObject([{ id: mail.taskId }]);
});

test("mail past the daily cap waits, and is converted the next day", async () => {
  const { owner, send, list } = await newInbox();
  for (let count = 0; count < 26; count++) await send({ text: `Mail ${count}` });
  expect((await list()).slice(0, 2).map(({ state }) => state)).toEqual(["received", "converted"]);
  workspace.advanceClock(DAY + 1000);
  await workspace.runChore("convert-waiting-mail");
  await owner.refresh();
  expect((await list())[0].state).toBe("converted");
});

test.skipIf(!hasOutsideData)(
  "every public sample becomes a readable item",
  async () => {
    const { to, send, sendRaw, newest } = await newInbox();
    const files = (pattern) => globSync(join(outsideData, pattern)).sort();
    const problems = [];
    const check = (file, mail, isRight) => {
      if (!isRight || /\uFFFD|=\?[\w-]+\?[BQ]\?/i.test(JSON.stringify(mail)))
        problems.push(file.slice(outsideData.length));
    };
    const squeezed = (text) => text.replace(/\s/g, "");
    for (const file of files("mail-forwarded/*_body*.txt")) {
      const text = readFileSync(file, "utf8");
      await send({ text, messageId: file });
      const { content } = await newest();
      check(file, content, squeezed(content.note + content.text) === squeezed(text));
    }
    for (const file of files("mail-forwarded/*_subject*.txt")) {
      await send({ subject: readFileSync(file, "utf8"), messageId: file });
      const { subject } = await newest();
      check(file, subject, /^(Re: )?[^:]+$/.test(subject));
    }
    for (const file of files("mail-mime-*/**/*.eml")) {
      const status = await sendRaw(readFileSync(file));
      const mail = await newest();
      check(
        file,
        mail,
        status === 200 &&
          (mail.content.text !== "" || mail.content.attachments.length > 0 || mail.subject !== ""),
      );
    }
    for (const file of files("mail-webhook-postmark/*.json")) {
      // One of the two lacks a comma, so it is not JSON as published.
      const payload = JSON.parse(readFileSync(file, "utf8").replace(/"\n(\s*"Tag")/, '",\n$1'));
      const authorization = `Basic ${btoa(`postmark:${workspace.services.inboundSecret}`)}`;
      await post("/postmark", JSON.stringify({ ...payload, OriginalRecipient: to }), { authorization });
      const mail = await newest();
      check(
        file,
        mail,
        mail.content.text === "This is a test text body." && mail.content.attachments[0].name === "test.txt",
      );
    }
    expect(problems).toEqual([]);
  },
  180_000,
);
