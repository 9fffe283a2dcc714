import { once } from "node:events";
import { request } from "node:http";
import { createServer } from "node:net";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from "vitest";
import { WebSocket } from "ws";
import { startCaddy } from "../../testing/caddy.ts";
import { connectAgent, httpClient, signIn } from "../../testing/clients.ts";
import { runCommand } from "../../testing/command.ts";
import { oauthClient } from "../../testing/oauth.ts";
import { freePort } from "../../testing/postgres.ts";
import { startProcess } from "../../testing/process.ts";
import { emptyStorage } from "../../testing/workspace.ts";

const mails = [];
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ["STARTTLS"],
  disableReverseLookup: true,
  async onData(stream, { envelope }, done) {
    const { text } = await PostalMime.parse(Buffer.concat(await stream.toArray()));
    mails.push({ to: envelope.rcptTo[0].address, text });
    done();
  },
});
const site = {
  url: "",
  async lastMailTo(email) {
    const link = () => mails.findLast(({ to, text }) => to === email && text.includes("#token="));
    return vi.waitUntil(link, 20_000);
  },
};
let env;
let server;
let caddy;
let owner;

beforeAll(async () => {
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  const [port, upstream] = [await freePort(), await freePort()];
  site.url = `https://localhost:${port}`;
  env = {
    ...(await emptyStorage()),
    PORT: String(upstream),
    PUBLIC_URL: site.url,
    TRUSTED_PROXIES: "loopback",
    RATE_LIMITS: "on",
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: "wiki@example.com",
  };
  [server, caddy] = await Promise.all([startProcess(env), startCaddy(port, upstream)]);
  await vi.waitFor(() => httpClient(site).get("/api/health"), 20_000);
  await runCommand(env, "invite", " Ada@Example.com");
  owner = await signIn(site, "ada@example.com");
}, 300_000);

afterAll(async () => {
  await Promise.all([server?.stop(), caddy?.stop()]);
  smtp.close();
});

test("sign-up is closed to all but the invited", async () => {
  expect(mails[0]).toMatchObject({ to: owner.email, text: expect.stringContaining(`${site.url}/sign-in`) });
  await httpClient(site).post("/api/auth/link", { email: "stranger@example.com" });
  await httpClient(site).post("/api/auth/link", { email: owner.email });
  await expect.poll(() => mails.length).toBe(3);
  expect(mails.map(({ to }) => to)).not.toContain("stranger@example.com");
});

test("behind Caddy, an assistant connects by OAuth and its write reaches a socket", async () => {
  const challenge = (await fetch(`${site.url}/mcp`, { method: "POST" })).headers.get("www-authenticate");
  const metadata = await (await fetch(/resource_metadata="([^"]+)"/.exec(challenge)[1])).json();
  expect(metadata).toMatchObject({ resource: `${site.url}/mcp`, authorization_servers: [site.url] });
  const { access_token } = await (await oauthClient(site)).connect(owner);

  const socket = new WebSocket(`${site.url.replace("https", "wss")}/api/live`);
  const messages = [];
  socket.on("message", (data) => messages.push(JSON.parse(String(data))));
  await once(socket, "open");
  socket.send(JSON.stringify({ accessToken: owner.token }));
  await once(socket, "message");
  for (const generation of ["2025", "2026"]) {
    const agent = await connectAgent(site, access_token, generation);
    const { id, url } = await agent.call("create_document", {
      title: `Secret plan ${generation}`,
      text: "Hello",
    });
    expect(url).toBe(`${site.url}/documents/${id}`);
    await expect.poll(() => messages).toContainEqual({ type: "hint", topic: "documents", id });
  }
  socket.close();
  for (const secret of [access_token, owner.token, owner.email, env.MASTER_KEY, "Secret plan", "#token="])
    expect(server.output).not.toContain(secret);
});

test("every answer has the secure headers, and the refresh cookie stays on HTTPS", async () => {
  for (const path of ["/", "/api/health", "/api/me", "/mcp", "/.well-known/oauth-authorization-server"]) {
    expect(Object.fromEntries((await fetch(site.url + path)).headers), path).toMatchObject({
      "strict-transport-security": "max-age=31536000",
      "x-content-type-options": "nosniff",
      "referrer-policy": "no-referrer",
    });
  }
  const body = JSON.stringify({ refreshToken: owner.refreshToken });
  const { headers } = await fetch(`${site.url}/api/auth/refresh`, {
    method: "POST",
    headers: { origin: site.url },
    body,
  });
  expect(headers.get("set-cookie")).toMatch(/HttpOnly; Secure; SameSite=Strict/);
});

test("a restart finishes the save under way, and Caddy holds the next one", async () => {
  const id = await owner.writePage("Long");
  const slow = request(`http://127.0.0.1:${env.PORT}/api/documents/${id}/save`, {
    method: "POST",
    headers: { authorization: `Bearer ${owner.token}`, expect: "100-continue" },
  });
  slow.flushHeaders();
  await once(slow, "continue");
  const stopped = server.stop();
  await expect.poll(() => server.output).toContain('"event":"stopping"');
  slow.end(JSON.stringify({ version: 1, body: "Finished" }));
  expect((await once(slow, "response"))[0].resume().statusCode).toBe(200);
  await stopped;

  const held = owner.get(`/api/documents/${id}`);
  server = await startProcess(env);
  expect((await held).body).toBe("Finished");
});

test("a made-up forwarded address does not get a caller past Caddy's", async () => {
  const statuses = [];
  for (let count = 0; count < 31; count++) {
    const headers = { "x-forwarded-for": `203.0.113.${count}` };
    const body = JSON.stringify({ email: `${count}@example.com` });
    statuses.push((await fetch(`${site.url}/api/auth/link`, { method: "POST", headers, body })).status);
  }
  expect([statuses[0], statuses.at(-1)]).toEqual([200, 429]);
});

test("a request that Caddy cannot deliver is logged without what it asked", async () => {
  await server.stop();
  const broken = createServer((socket) => socket.once("data", () => socket.end("not HTTP\r\n\r\n")));
  await once(broken.listen(env.PORT, "127.0.0.1"), "listening");
  onTestFinished(() => void broken.close());
  expect((await fetch(`${site.url}/api/search?q=diagnosis`, { method: "POST" })).status).toBe(502);
  await expect.poll(caddy.log).toContain('"status":502');
  expect(caddy.log()).not.toMatch(/diagnosis|remote_ip/);
});
