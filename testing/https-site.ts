import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { createServer } from "node:https";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** An HTTPS server on loopback, with a throwaway certificate in `certificateFile`. */
export async function httpsSite(answer) {
  const folder = mkdtempSync(join(tmpdir(), "wiki-https-"));
  const [keyFile, certificateFile] = [join(folder, "key.pem"), join(folder, "certificate.pem")];
  const request = "req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2 -subj /CN=localhost";
  const output = ["-addext", "subjectAltName=DNS:localhost", "-keyout", keyFile, "-out", certificateFile];
  execFileSync("openssl", [...request.split(" "), ...output], { stdio: "pipe" });
  const certificate = readFileSync(certificateFile, "utf8");
  const server = createServer({ key: readFileSync(keyFile), cert: certificate }, answer);
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address();
  const site = {
    port,
    host: `localhost:${port}`,
    certificate,
    certificateFile,
    connections: 0,
    stop() {
      server.close().closeAllConnections();
      rmSync(folder, { recursive: true });
    },
  };
  server.on("connection", () => site.connections++);
  return site;
}
