import { serveStatic } from "@hono/node-server/serve-static";
import type { Hono } from "hono";

const HASHED_FILE = /^\/(_expo|assets)\//;
const NOT_A_SCREEN = /^\/(api|mcp|_expo|assets|\.well-known)(\/|$)/;
// react-native-web writes inline styles, and a remote image loads once it is tapped.
const POLICY =
  "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data: blob: https: http:; " +
  "object-src 'none'; base-uri 'none'; form-action 'self'";

/** Serves the web build. Every screen's URL gets the same page. */
export function mountWebApp(app: Hono, root: string): void {
  const files = serveStatic({ root, precompressed: true });
  const page = serveStatic({ root, path: "index.html" });
  app.get(
    "*",
    async (c, next) => {
      await next();
      c.header("Content-Security-Policy", POLICY, { append: true });
      if (c.res.ok)
        c.header("Cache-Control", HASHED_FILE.test(c.req.path) ? "max-age=31536000, immutable" : "no-cache");
    },
    files,
    (c, next) => (NOT_A_SCREEN.test(c.req.path) ? next() : page(c, next)),
  );
}
