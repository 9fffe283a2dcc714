import { once } from "node:events";
import { decodeJwt } from "jose";
import { SMTPServer } from "smtp-server";
import { afterAll, describe, expect, test } from "vitest";
import { httpClient } from "../../../../testing/clients.ts";
import { testWorkspace } from "../../../../testing/workspace.ts";
import { MINUTE } from "../../core/clock.ts";
import { firstAccountLink } from "./admission.ts";

describe("with the dev mailbox", () => {
  const workspace = testWorkspace({ RATE_LIMITS: "on" });
  const visitor = workspace.visitor();
  const post = async (path, body) => (await visitor.request("POST", `/api/auth/${path}`, body)).status;

  async function mailed(email) {
    await visitor.post("/api/auth/link", { email });
    const { text } = await workspace.lastMailTo(email.trim().toLowerCase());
    return { token: /#token=([\w-]+)/.exec(text)[1], code: /\b\d{8}\b/.exec(text.split("app:")[1])[0] };
  }

  test("a link makes the account, and it and its code work once", async () => {
    const { token, code } = await mailed(" Ada@Example.com ");
    const { accessToken, user } = await visitor.post("/api/auth/link/confirm", { token });
    expect(user.email).toBe("ada@example.com");
    expect(decodeJwt(accessToken).sub).toBe(user.id);
    expect(await post("link/confirm", { token })).toBe(401);
    expect(await post("code", { email: user.email, code })).toBe(401);
    expect((await workspace.signIn("ada@example.com")).id).toBe(user.id);
  });

  test("a link lasts ten minutes", async () => {
    const { token } = await mailed("late@example.com");
    workspace.advanceClock(11 * MINUTE);
    expect(await post("link/confirm", { token })).toBe(401);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])("after %i wrong codes the right one gets %i", async (tries, status) => {
    const email = `code${tries}@example.com`;
    const { code } = await mailed(email);
    for (let i = 0; i < tries; i++)
      await post("code", { email, code: code === "00000000" ? "11111111" : "00000000" });
    expect(await post("code", { email, code: `${code.slice(0, 4)} ${code.slice(4)}` })).toBe(status);
  });

  test("a password signs in, until there are too many tries", async () => {
    const ada = await workspace.signIn();
    const login = { email: ada.email, password: "café au lait" };
    expect(await post("password", login)).toBe(401);
    await ada.put("/api/me/password", login);
    expect(await post("password", { ...login, password: login.password.normalize("NFD") })).toBe(200);
    await Promise.all(Array.from({ length: 8 }, () => post("password", { ...login, password: "wrong" })));
    expect(await post("password", login)).toBe(429);
    workspace.advanceClock(11 * MINUTE);
    expect(await post("password", login)).toBe(200);
  });

  test("an expired access token is renewed, and signing out ends both tokens", async () => {
    const ada = await workspace.signIn();
    workspace.advanceClock(16 * MINUTE);
    expect((await ada.request("GET", "/api/me")).status).toBe(401);
    await ada.refresh();
    expect((await ada.get("/api/me")).id).toBe(ada.id);
    await visitor.post("/api/auth/sign-out", { refreshToken: ada.refreshToken });
    expect((await ada.request("GET", "/api/me")).status).toBe(401);
    await expect(ada.refresh()).rejects.toThrow("session_ended");
  });

  test("a browser gets its refresh token only as an HttpOnly cookie", async () => {
    const response = await fetch(`${workspace.url}/api/auth/link/confirm`, {
      method: "POST",
      headers: { origin: workspace.url },
      body: JSON.stringify(await mailed("browser@example.com")),
    });
    expect(response.headers.get("set-cookie")).toMatch(/^wiki_refresh=wwr_.*HttpOnly; SameSite=Strict/);
    expect(await response.json()).not.toHaveProperty("refreshToken");
  });

  test("a QR code's link signs in one device, and only while it is shown", async () => {
    const ada = await workspace.signIn();
    const show = async () => ({ token: (await ada.post("/api/me/phone-link")).url.split("#token=")[1] });
    const link = await show();
    const tries = await Promise.all(
      [1, 2, 3].map(() => visitor.request("POST", "/api/auth/link/confirm", link)),
    );
    expect(tries.flatMap(({ body }) => body.user?.id ?? [])).toEqual([ada.id]);
    expect((await ada.get("/api/me/devices")).items).toHaveLength(2);

    for (const end of [
      show,
      () => ada.request("DELETE", "/api/me/phone-link"),
      () => workspace.advanceClock(2 * MINUTE),
      () => visitor.post("/api/auth/sign-out", { refreshToken: ada.refreshToken }),
    ]) {
      const shown = await show();
      await end();
      expect(await post("link/confirm", shown)).toBe(401);
    }
  });

  test("the mailbox needs its key", async () => {
    expect((await visitor.request("POST", "/api/mailbox", { key: "guess" })).status).toBe(403);
  });
});

describe("with a mail server", () => {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    onData: (stream, { envelope }, done) =>
      stream.resume().on("end", () => done(void received.push(envelope.rcptTo[0].address))),
  });
  afterAll(() => new Promise((resolve) => smtp.close(resolve)));
  const workspace = testWorkspace(async () => {
    await once(smtp.listen(0, "127.0.0.1"), "listening");
    return {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: "wiki@example.com",
      SIGNUP: "Team.example, bo@example.com",
    };
  });

  test("only admitted addresses get a link, and the reply is the same for all", async () => {
    const firstAccountKey = (await firstAccountLink(workspace.services)).split("=")[1];
    const requests = [
      { email: "stranger@example.com" },
      { email: "guesser@example.com", firstAccountKey: "guess" },
      { email: "first@example.com", firstAccountKey },
      { email: "ada@team.example" },
      { email: "bo@example.com" },
    ];
    for (const request of requests)
      expect(await httpClient(workspace).post("/api/auth/link", request)).toEqual({});
    await expect
      .poll(() => received.toSorted())
      .toEqual(["ada@team.example", "bo@example.com", "first@example.com"]);
    expect(workspace.logLines.join()).not.toContain("token=");
  });
});
