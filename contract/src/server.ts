import * as z from "zod";
import { Nothing } from "./fields.ts";
import { route } from "./route.ts";

export const getHealth = route({
  method: "GET",
  path: "/api/health",
  summary: "Answers 200 once the server and its database are ready.",
  input: Nothing,
  output: z.object({ ok: z.literal(true) }),
});

export const getServerInfo = route({
  method: "GET",
  path: "/api/server",
  summary: "What anyone may know about this server.",
  input: Nothing,
  output: z.object({
    version: z.string(),
    publicUrl: z.string(),
    hostedIn: z.string().nullable(),
    mail: z.enum(["smtp", "mailbox"]),
  }),
});
