import { FileReply, type Route } from "@wiki/contract/route";
import type { Context, Hono } from "hono";
import * as z from "zod";
import type { Operation } from "../../core/operation.ts";
import { badCursor } from "../../core/paging.ts";
import { perform, refusalOf } from "../../core/perform.ts";
import type { Services } from "../../core/services.ts";
import { inTurn } from "../../core/turns.ts";
import { identify } from "../identify.ts";
import { readBytes, readJson } from "./body.ts";
import { moveRefreshTokenToCookie, refreshTokenFromCookie } from "./refresh-cookie.ts";

/** Gives each operation the route that the contract declares for it. */
export function mountApi(app: Hono, services: Services, operations: readonly Operation[]): void {
  // `/api/documents/trash` must be tried before `/api/documents/:id`.
  const parameterCount = ({ route }: Operation): number => route.path.split(":").length;
  for (const operation of operations.toSorted((a, b) => parameterCount(a) - parameterCount(b))) {
    const { route } = operation;
    app.on(route.method, route.path, async (c) => {
      const call = await identify(services, c);
      // Before reading the body, so that strangers cannot make the server hold an upload.
      const refusal = refusalOf(operation.audience, call.actor);
      if (refusal) throw refusal;
      const { actor } = call;
      const work = async (): Promise<unknown> => perform(operation, call, await readInput(c, route));
      // An upload is held in memory, so one that must wait is not read yet.
      const output = await (route.upload && actor ? inTurn(services, actor, work, "uploads") : work());
      if (route.output === FileReply) return fileResponse(c, output as FileReply);
      return c.json(
        route.refreshToken ? moveRefreshTokenToCookie(c, services, route, output as object) : output,
      );
    });
  }
}

async function readInput(c: Context, route: Route): Promise<object> {
  // A list that comes whole hands out no cursor, and ignoring one would send a script round in circles.
  if (c.req.query("cursor") && route.method === "GET" && !takesCursor(route)) throw badCursor();
  const input = { ...c.req.query(), ...(route.refreshToken && refreshTokenFromCookie(c)) };
  if (route.upload) return { ...input, ...c.req.param(), bytes: await readBytes(c, route.upload.maxBytes) };
  return { ...input, ...(route.method !== "GET" && (await readJson(c))), ...c.req.param() };
}

function takesCursor({ input }: Route): boolean {
  return input instanceof z.ZodObject && "cursor" in input.shape;
}

function fileResponse(c: Context, { fileName, contentType, content }: FileReply): Response {
  const encodedName = encodeURIComponent(fileName).replace(
    /['()*]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16)}`,
  );
  return c.body(content, 200, {
    "Content-Type": contentType,
    "Content-Disposition": `attachment; filename*=UTF-8''${encodedName}`,
    "Content-Security-Policy": "default-src 'none'; sandbox",
  });
}
