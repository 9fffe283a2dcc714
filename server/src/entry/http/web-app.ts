import { join } from "node:path";
import { serveStatic } from "@hono/node-server/serve-static";
import type { Hono } from "hono";

const WEB_BUILD = join(import.meta.dirname, "../../../../app/dist");
const HASHED_FILE = /^\/(_expo|assets)\//;
const NOT_A_SCREEN = /^\/(api|mcp|_expo|assets|\.well-known)(\/|$)/;
// react-native-web writes inline styles, and a remote image loads once it is tapped.
const POLICY =
  "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data: blob: https: http:; " +
  "object-src 'none'; base-uri 'none'; form-action 'self'";

/** Serves the web build. Every screen's URL gets the same page. */
export function mountWebApp(app: Hono): void {
  const files = serveStatic({ root: WEB_BUILD, precompressed: true });
  const page = serveStatic({ root: WEB_BUILD, path: "index.html" });
  app.get(
    "*",
    async (c, next) => {
      await next();
      c.header("Content-Security-Policy", POLICY, { append: true });
      c.header("Referrer-Policy", "no-referrer");
      c.header("X-Content-Type-Options", "nosniff");
      if (c.res.ok)
        c.header("Cache-Control", HASHED_FILE.test(c.req.path) ? "max-age=31536000, immutable" : "no-cache");
    },
    files,
    (c, next) => (NOT_A_SCREEN.test(c.req.path) ? next() : page(c, next)),
  );
}
