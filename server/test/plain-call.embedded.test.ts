import { expect, test } from "vitest";
import { testWorkspace } from "../../testing/workspace.ts";

const workspace = testWorkspace();
const META = "io.modelcontextprotocol/";

test("a tool call gets the SDK's answer, whichever of its parts is present, missing or wrong", async () => {
  const owner = await workspace.signIn();
  const { token } = await owner.connectAgent();
  const page = await owner.writePage("Plan", "Text");
  const post = async (headers, message) => {
    const given = Object.entries(headers).filter(([, value]) => value);
    const response = await fetch(`${workspace.url}/mcp`, {
      method: "POST",
      headers: [["authorization", `Bearer ${token}`], ["content-type", "application/json"], ...given],
      body: JSON.stringify(message),
    });
    const { result, error } = await response.json();
    return { status: response.status, result, code: error?.code };
  };
  const stateless = { [`${META}protocolVersion`]: "2026-07-28", [`${META}clientCapabilities`]: {} };
  const metas = [
    undefined,
    { progressToken: 1 },
    stateless,
    { ...stateless, [`${META}clientCapabilities`]: undefined },
    { [`${META}clientCapabilities`]: {} },
  ];
  const statuses = new Set();
  for (const version of [undefined, "2025-06-18", "2026-07-28", "1999-01-01"])
    for (const _meta of metas)
      for (const name of [undefined, "fetch", "search"])
        for (const id of [page, "wrong"]) {
          const headers = {
            "mcp-protocol-version": version,
            "mcp-name": name,
            "mcp-method": name && "tools/call",
          };
          const message = (params) => ({
            jsonrpc: "2.0",
            id: 1,
            method: "tools/call",
            params: { name: "fetch", arguments: { id }, _meta, ...params },
          });
          const answer = await post(headers, message());
          // The SDK ignores an unknown parameter, and nothing else answers a call that has one.
          expect(answer, JSON.stringify([headers, _meta])).toEqual(
            await post(headers, message({ unknown: 1 })),
          );
          statuses.add(answer.status);
        }
  expect(statuses).toEqual(new Set([200, 400]));
});
