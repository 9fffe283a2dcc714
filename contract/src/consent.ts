import * as z from "zod";
import { ConnectionTerms, Level } from "./connections.ts";
import { ById } from "./fields.ts";
import { route } from "./route.ts";

export const Consent = z.object({
  /** What the client calls itself. Nobody has checked it. */
  clientName: z.string(),
  /** The host that published the client's metadata, if it has any. */
  publisher: z.string().nullable(),
  redirectUri: z.string(),
  redirectsTo: z.enum(["site", "device"]),
  /** The level that the client asked for. The owner decides. */
  level: Level,
});
export type Consent = z.infer<typeof Consent>;

const Decided = z.object({ redirectUrl: z.string() });

export const getConsent = route({
  method: "GET",
  path: "/api/consents/:id",
  summary: "An OAuth client's request to connect, which waits for the owner's answer.",
  input: ById,
  output: Consent,
});

export const allowConsent = route({
  method: "POST",
  path: "/api/consents/:id/allow",
  summary: "Let the client connect. The browser must then go to the URL in the reply.",
  input: ById.extend(ConnectionTerms.shape),
  output: Decided,
});

export const denyConsent = route({
  method: "POST",
  path: "/api/consents/:id/deny",
  summary: "Turn the client away. The browser must then go to the URL in the reply.",
  input: ById,
  output: Decided,
});
