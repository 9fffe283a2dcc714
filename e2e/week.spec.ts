import { connectAgent, httpClient } from "../testing/clients.ts";
import { unzip, zipOf } from "../testing/zips.ts";
import { expect, PHONE, signInOn, test } from "./fixtures.ts";

const VAULT = {
  "Garden/Beds.md": "Four raised beds.\n\nTomatoes go south.\n\nSee [[Seeds]].\n",
  "Garden/Seeds.md": "- Beans\n- Kale\n",
  ".obsidian/app.json": "{}",
};
const PHONE_TABS = { Inbox: "Tasks", Instructions: "Your AI", Memory: "Your AI", Connections: "Your AI" };

/** What a person does on one device, by the names on its screen. */
function using(page) {
  const find = (role, name) =>
    page.getByRole(role, { name, exact: typeof name === "string" }).filter({ visible: true });
  const isPhone = page.viewportSize().width < 800;
  const device = {
    page,
    find,
    press: (name, role = "button") => find(role, name).first().click(),
    type: (name, text) => find("textbox", name).fill(text),
    sees: (text) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible(),
    async open(place) {
      const menu = page.getByRole("navigation", { name: "Main" });
      // A page hides the phone's tabs.
      if (isPhone && /\/documents\//.test(page.url())) await page.goto("/");
      if (isPhone && place === "Account") {
        await device.press("Account, sharing and help");
        return page.getByRole("dialog").getByText(place).click();
      }
      const tab = isPhone && PHONE_TABS[place];
      await menu.getByText(tab || place, { exact: true }).click();
      if (tab) await device.press(new RegExp(`^${place}`), "tab");
    },
    async comment(text) {
      if (isPhone) await device.press(/^Comments/);
      await device.type("New comment", text);
      await device.press("Comment");
      await expect(page.getByRole("article").filter({ hasText: text })).toBeVisible();
    },
  };
  return device;
}

test("a week in the workspace, at a desk and on a phone", async ({ page, server, owner, browser }) => {
  test.slow();
  const onAPhone = async (email) => {
    const theirs = await (await browser.newContext(PHONE)).newPage();
    await signInOn(theirs, server, email);
    return using(theirs);
  };
  const desk = using(page);
  const phone = await onAPhone(owner.email);
  const stored = async (id) => (await owner.get(`/api/documents/${id}`)).body;

  await test.step("import a vault", async () => {
    await desk.press(/^Import notes/);
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), desk.press("Choose files")]);
    const buffer = Buffer.from(await zipOf(VAULT));
    await chooser.setFiles({ name: "vault.zip", mimeType: "application/zip", buffer });
    await desk.sees("2 pages imported.");
    await desk.press("Open the wiki");
    await desk.sees("Garden");
  });

  const [claude, cursor] = await test.step("connect two agents", async () => {
    const connect = async (label, generation) => {
      await desk.press("New token");
      await desk.type("Label", label);
      await desk.press("Make token");
      const agent = await connectAgent(server, await page.getByTestId("Token").textContent(), generation);
      await desk.sees(`${label} is connected`);
      await desk.press("Done");
      return agent;
    };
    await desk.open("Dashboard");
    await desk.press(/^Connect your first agent/);
    return [await connect("Claude", "2026"), await connect("Cursor", "2025")];
  });

  await test.step("write a brief, and get a first page", async () => {
    await phone.sees("Claude is connected");
    await phone.press(/^Write your brief/);
    await phone.press("Add a rule");
    await phone.type("Rule 1", "Use metric units");
    await phone.press("Save");
    await phone.sees("Version 1");
    await phone.open("Dashboard");
    await phone.sees("Say this to your agent");

    const { run_id, brief } = await claude.call("start_run");
    expect(brief).toContain("Use metric units");
    await claude.call("create_document", { title: "How I can help", text: "I can plan your sowing." });
    await claude.call("finish_run", { run_id, summary: "Listed ways to help." });
    await phone.press(/^Read its first page/);
    await phone.sees("I can plan your sowing.");
    await phone.press("Back");
    await phone.sees("Waiting for you");
    await expect(phone.find("heading", "Get started")).toBeHidden();
  });

  const report = await test.step("schedule a weekly report", async () => {
    await phone.open("Tasks");
    await phone.press("Schedule a task");
    await phone.type("Title", "Weekly report");
    await phone.type("Prompt", "What needs doing in the garden?");
    await phone.press(/^Folder:/);
    await phone.press("Garden", "radio");
    await phone.press("Weekly", "radio");
    await phone.press("Fri", "radio");
    await phone.page.getByLabel("Time", { exact: true }).fill("16:00");
    await phone.press(/^Time zone:/);
    await phone.type("Find a time zone", "portugal");
    await phone.press(/^Lisbon/);
    await phone.press("A connected agent", "radio");
    await phone.press("Create task");
    await phone.sees("Fridays at 16:00");
    await phone.press("Run now");
    await phone.sees("To have it done, say this to your agent");

    const { waiting_tasks, run_id: glance } = await claude.call("start_run");
    await claude.call("finish_run", { run_id: glance, summary: "One task waits." });
    const { run_id } = await claude.call("start_run", { task_id: waiting_tasks[0].id });
    const { id } = await claude.call("create_document", { title: "This week", text: "Sow kale." });
    await claude.call("propose_memory", { text: "There are four beds.", kind: "fact" });
    await claude.call("finish_run", { run_id, summary: "Kale is due." });
    await phone.sees("Kale is due.");
    return id;
  });

  await test.step("comment on it, and the other agent acts", async () => {
    await phone.open("Dashboard");
    await phone.press(/^Pending memories/);
    await phone.press("Keep");
    await phone.sees("Memory kept");
    await phone.open("Dashboard");
    await phone.press(/^This week/);
    await phone.comment("How deep?");
    await phone.sees("“Weekly report” picks this up");

    const { run_id, comments, memories } = await cursor.call("start_run");
    expect(memories).toMatchObject([{ text: "There are four beds." }]);
    await cursor.call("edit_document", { id: report, find: "kale.", replace: "kale 1 cm deep." });
    const answers = [{ comment_id: comments[0].id, outcome: "done", reply: "Added the depth." }];
    await cursor.call("finish_run", { run_id, summary: "Added the depth.", answers });
    await phone.sees("Added the depth.");
  });

  await test.step("forward a newsletter", async () => {
    await phone.open("Inbox");
    const to = await phone.page.getByTestId("Your private forwarding address").textContent();
    const mail = { to, from: owner.email, subject: "Fwd: Frost on Sunday", text: "Cover your seedlings." };
    await httpClient(server, "webhook").post("/api/inbound-email", mail);
    await phone.press(/^Frost on Sunday/);
    await phone.sees("Cover your seedlings.");
    await phone.press("Read the result");
    await phone.sees(/^Research: Frost on Sunday/);
  });

  await test.step("share a page and get a comment", async () => {
    const email = `${crypto.randomUUID()}@example.com`;
    await desk.open("Wiki");
    await desk.press("Recent", "tab");
    await desk.press(/^This week/);
    await desk.press("Share");
    await desk.type("E-mail address", email);
    await desk.press("Can comment", "radio");
    await desk.find("textbox", "E-mail address").press("Enter");
    await expect(desk.find("button", `Revoke ${email}`)).toBeVisible();
    await desk.press("Close");

    const friend = await onAPhone(email);
    await friend.sees("Newly shared with you");
    await friend.press(/^This week/);
    await friend.comment("Net it against pigeons");
    await friend.page.context().close();
    await desk.sees("Net it against pigeons");
  });

  const { id: beds } = (await claude.call("search", { query: "raised beds" })).results[0];
  await test.step("edit offline while an agent edits the same page", async () => {
    await phone.open("Wiki");
    await phone.press(/^Garden/);
    await phone.press(/^Beds/);
    await phone.press("Edit");
    await phone.find("textbox", "Body").press("Control+End");
    await phone.page.context().setOffline(true);
    await phone.page.keyboard.type("Water at dusk.");
    await phone.sees("Offline – will retry");

    const { run_id } = await cursor.call("start_run");
    await cursor.call("edit_document", { id: beds, find: "Four raised", replace: "Nine raised" });
    const payload = { to: "seeds@example.com", subject: "Kale seeds", text: "Two packets, please." };
    await cursor.call("request_action", { action: "email.send", payload });
    await cursor.call("finish_run", { run_id, summary: "Recounted the beds." });
    await phone.page.context().setOffline(false);
    await expect(phone.find("group", "Theirs")).toContainText("AI · Cursor");
    await phone.press("Merge");
    await expect.poll(() => stored(beds)).toMatch(/^Nine raised.*Water at dusk\.$/s);
  });

  await test.step("approve a mail", async () => {
    await phone.open("Dashboard");
    await phone.press(/^Approvals/);
    await phone.sees("Two packets, please.");
    expect(await server.lastMailTo("seeds@example.com")).toBeUndefined();
    await phone.press(/^Approve/);
    await expect.poll(() => server.lastMailTo("seeds@example.com")).toMatchObject({ subject: "Kale seeds" });
  });

  await test.step("undo a run", async () => {
    await desk.open("Dashboard");
    await desk.press(/Recounted the beds/);
    await desk.press("Undo run");
    await desk.sees("Will be left alone");
    await desk.sees("seeds@example.com · Kale seeds");
    await desk.press("Undo this run");
    await desk.sees(/^Undone$/);
    await expect.poll(() => stored(beds)).toBe(`${VAULT["Garden/Beds.md"]}Water at dusk.`);
  });

  await test.step("export", async () => {
    await desk.open("Account");
    const [download] = await Promise.all([page.waitForEvent("download"), desk.press(/^Export/)]);
    expect(await unzip(Buffer.concat(await (await download.createReadStream()).toArray()))).toMatchObject({
      "Garden/Beds.md": await stored(beds),
      "Garden/This week.md": "Sow kale 1 cm deep.",
    });
  });
  await phone.page.context().close();
});
