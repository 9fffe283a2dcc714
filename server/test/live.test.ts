import { expect, test } from "vitest";
import { openSocket } from "../../testing/socket.ts";
import { testWorkspace } from "../../testing/workspace.ts";

const workspace = testWorkspace();

const listen = (accessToken) => openSocket(workspace, accessToken);

test("folder, page and comment changes reach their owner's sockets and nobody else's", async () => {
  const [owner, other] = [await workspace.signIn(), await workspace.signIn()];
  const [own, others] = [await listen(owner.token), await listen(other.token)];
  await owner.post("/api/folders", { name: "Q3" });
  const id = await owner.writePage("Plan");
  await owner.post(`/api/documents/${id}/comments`, { body: "Add sources" });
  await expect.poll(() => own.messages).toContainEqual({ type: "hint", topic: "comments", id });
  expect(own.messages).toContainEqual({ type: "hint", topic: "documents", id });
  expect(own.messages.map(({ topic }) => topic)).toContain("folders");
  const later = await other.writePage("Mine");
  await expect.poll(() => others.messages.map((message) => message.id)).toContain(later);
  expect(others.messages.map((message) => message.id)).not.toContain(id);
});

test("a wrong token is refused, and signing out closes the socket", async () => {
  expect(await (await listen("wrong")).closed).toBe(4401);
  const owner = await workspace.signIn();
  const { closed } = await listen(owner.token);
  await owner.post("/api/auth/sign-out", { refreshToken: owner.refreshToken });
  expect(await closed).toBe(4401);
});
