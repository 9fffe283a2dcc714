import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import tls from "node:tls";
import { vi } from "vitest";
import { ensureCaddy } from "../scripts/programs.ts";

/** Runs deploy/Caddyfile on loopback, with a certificate from Caddy's own authority that only this process trusts. */
export async function startCaddy(port, upstreamPort) {
  const folder = mkdtempSync(join(tmpdir(), "wiki-caddy-"));
  const config = join(folder, "Caddyfile");
  writeFileSync(
    config,
    readFileSync(join(import.meta.dirname, "../deploy/Caddyfile"), "utf8").replace(
      "{",
      `{
      admin off
      local_certs
      skip_install_trust
      auto_https disable_redirects
      default_bind 127.0.0.1
      storage file_system ${folder}`,
    ),
  );
  const env = { HOME: folder, DOMAIN: `localhost:${port}`, UPSTREAM: `127.0.0.1:${upstreamPort}` };
  const caddy = spawn(await ensureCaddy(), ["run", "--config", config], { env });
  let log = "";
  caddy.stderr.setEncoding("utf8").on("data", (text) => {
    log += text;
  });
  const closed = once(caddy, "close");
  const trusted = tls.getCACertificates();
  const authority = join(folder, "pki/authorities/local/root.crt");
  await vi.waitUntil(() => existsSync(join(folder, "certificates/local/localhost/localhost.json")), 60_000);
  tls.setDefaultCACertificates([readFileSync(authority, "utf8")]);
  const stop = async () => {
    tls.setDefaultCACertificates(trusted);
    caddy.kill("SIGKILL");
    await closed;
    rmSync(folder, { recursive: true });
  };
  return { stop, log: () => log };
}
