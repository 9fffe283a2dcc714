import { getCACertificates, setDefaultCACertificates } from "node:tls";
import { afterAll, beforeAll, expect, test } from "vitest";
import { httpsSite } from "../../../../testing/https-site.ts";
import { fetchPublicJson, isPublicAddress } from "../../outside/public-json.ts";
import { describeClient } from "./clients.ts";

test.each([
  ...[
    "0.0.0.0",
    "10.1.2.3",
    "100.64.0.1",
    "127.0.0.1",
    "169.254.1.1",
    "172.16.0.1",
    "192.168.1.1",
    "198.18.0.1",
  ],
  ...["224.0.0.1", "255.255.255.255", "::", "::1", "fc00::1", "fe80::1", "fec0::1", "ff02::1"],
  ...["::ffff:10.0.0.1", "::ffff:7f00:1", "::7f00:1", "64:ff9b::a00:1", "2002:a00:1::", "2001::1"],
])("%s is not public", (address) => expect(isPublicAddress(address)).toBe(false));

test.each(["8.8.8.8", "172.32.0.1", "::ffff:8.8.8.8", "2606:4700::1"])("%s is public", (address) =>
  expect(isPublicAddress(address)).toBe(true),
);

const documents = {
  "/good": {},
  "/marked": {},
  "/either": {
    token_endpoint_auth_method: "private_key_jwt",
    token_endpoint_auth_methods_supported: ["none", "private_key_jwt"],
  },
  "/secret": { token_endpoint_auth_method: "client_secret_basic" },
  "/impostor": { client_id: "https://assistant.example/client.json" },
  "/large": { padding: "x".repeat(20_000) },
};
const trusted = getCACertificates();
let site;
beforeAll(async () => {
  site = await httpsSite(({ url }, response) => {
    if (url === "/moved") return response.writeHead(302, { location: "/good" }).end();
    if (url === "/endless") return response.write("{");
    if (!documents[url]) return response.end("<html>");
    const document = {
      client_id: `https://${site.host}${url}`,
      client_name: "Café",
      redirect_uris: ["http://localhost/", "javascript:1"],
    };
    response.end((url === "/marked" ? "\ufeff" : "") + JSON.stringify({ ...document, ...documents[url] }));
  });
  setDefaultCACertificates([site.certificate]);
});
afterAll(() => {
  setDefaultCACertificates(trusted);
  site.stop();
});

const describe = (url, privateClientHosts = [site.host]) =>
  describeClient({ settings: { privateClientHosts } }, url);

test.each(["/good", "/marked", "/either"])("the document at %s describes its client", async (path) => {
  expect(await describe(`https://${site.host}${path}`)).toEqual({
    name: "Café",
    redirectUris: ["http://localhost/"],
  });
});

test.each([
  ["/moved", "status 302"],
  ["/large", "larger than 16 KB"],
  ["/page", "not JSON"],
  ["/impostor", "not its own URL"],
  ["/secret", "method none"],
  ["/a/../good", "plain path"],
])("the document at %s is refused: %s", (path, reason) =>
  expect(describe(`https://${site.host}${path}`)).rejects.toThrow(reason),
);

test("a host that never finishes is given up on", async () => {
  const fetching = fetchPublicJson(new URL(`https://${site.host}/endless`), {
    privateHosts: [site.host],
    timeoutMs: 100,
  });
  await expect(fetching).rejects.toThrow("too long");
});

test("a private host is never connected to, by name or by number, and neither is plain HTTP", async () => {
  const own = await httpsSite((_, response) => response.end("{}"));
  for (const host of [own.host, `127.0.0.1:${own.port}`, `[::ffff:7f00:1]:${own.port}`])
    await expect(describe(`https://${host}/good`)).rejects.toThrow("not a public one");
  await expect(describe(`http://${own.host}/good`, [own.host])).rejects.toThrow("HTTPS");
  own.stop();
  expect(own.connections).toBe(0);
});
