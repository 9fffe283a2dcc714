import { createHmac } from "node:crypto";
import { MB } from "@wiki/contract/limits";
import type { Context, Hono } from "hono";
import { auth as basicCredentials } from "hono/utils/basic-auth";
import * as z from "zod";
import { HOUR } from "../../core/clock.ts";
import { AppError, parseInput } from "../../core/errors.ts";
import { sameSecret } from "../../core/ids.ts";
import type { Services } from "../../core/services.ts";
import { type Message, parseMime } from "../../features/inbox/message.ts";
import { oncePerToken } from "../../features/inbox/privileged.ts";
import { receiveMail } from "../../features/inbox/receive.ts";
import { readBytes, readJson } from "./body.ts";

// Above the largest mail that providers pass on, so that it can be listed as rejected.
const LARGEST_DELIVERY = 64 * MB;
// Mailgun retries for eight hours.
const SIGNATURE_LIFETIME = 12 * HOUR;

const field = z
  .string()
  .nullish()
  .transform((value) => value ?? "");
const Plain = z.object({
  to: z.string(),
  from: field,
  subject: field,
  text: field,
  html: field,
  messageId: field,
});
const Postmark = z.object({
  OriginalRecipient: z.string(),
  FromFull: z.object({ Name: field, Email: field }),
  Subject: field,
  TextBody: field,
  HtmlBody: field,
  MessageID: field,
  Attachments: z.array(z.object({ Name: field, ContentLength: z.int32().min(0) })).default([]),
});

/** Thin adapters that each find an envelope recipient and a message. */
export function mountInboundMail(app: Hono, services: Services): void {
  app.post("/api/inbound-email", async (c) => {
    requireSecret(c, services);
    if (c.req.header("content-type")?.toLowerCase().startsWith("message/rfc822")) {
      const to = c.req.query("to");
      if (!to) throw new AppError("invalid", "Give the envelope recipient as ?to=.");
      await receiveMail(services, to, await parseMime(await readBytes(c, LARGEST_DELIVERY)));
    } else {
      const { to, ...message } = parseInput(Plain, await readJson(c, LARGEST_DELIVERY));
      await receiveMail(services, to, withSize(message));
    }
    return c.json({});
  });

  app.post("/api/inbound-email/postmark", async (c) => {
    requireSecret(c, services);
    const mail = parseInput(Postmark, await readJson(c, LARGEST_DELIVERY));
    const { Name, Email } = mail.FromFull;
    const message = withSize({
      from: Name ? `${Name} <${Email}>` : Email,
      subject: mail.Subject,
      text: mail.TextBody,
      html: mail.HtmlBody,
      messageId: mail.MessageID,
      attachments: mail.Attachments.map((file) => ({ name: file.Name, size: file.ContentLength })),
    });
    await receiveMail(services, mail.OriginalRecipient, message);
    return c.json({});
  });

  app.post("/api/inbound-email/mailgun/mime", async (c) => {
    const key = services.settings.mailgunSigningKey;
    if (!key) throw new AppError("forbidden", "Set MAILGUN_SIGNING_KEY to accept mail from Mailgun.");
    const form = await readForm(c);
    const [timestamp = "", token = "", signature = "", recipient = ""] = [
      "timestamp",
      "token",
      "signature",
      "recipient",
    ].map((name) => String(form.get(name)));
    const signed = sameSecret(
      signature,
      createHmac("sha256", key)
        .update(timestamp + token)
        .digest("hex"),
    );
    const recent = Math.abs(Date.parse(services.clock.now()) - Number(timestamp) * 1000) < SIGNATURE_LIFETIME;
    if (!signed || !recent) throw new AppError("unauthenticated", "Mailgun's signature is wrong or too old.");
    const raw = await new Blob([form.get("body-mime") ?? ""]).bytes();
    const fresh = await oncePerToken(services, token, async () =>
      receiveMail(services, recipient, await parseMime(raw)),
    );
    // 406 tells Mailgun not to try again.
    return fresh
      ? c.json({})
      : c.json({ error: { code: "conflict", message: "This token was already used." } }, 406);
  });
}

function requireSecret(c: Context, { inboundSecret }: Services): void {
  const given =
    basicCredentials(c.req.raw)?.password ?? c.req.header("authorization")?.replace(/^Bearer +/i, "");
  if (sameSecret(given ?? "", inboundSecret)) return;
  c.header("WWW-Authenticate", 'Basic realm="inbound mail"');
  throw new AppError("unauthenticated", "Send INBOUND_SECRET as a bearer token or a basic-auth password.");
}

async function readForm(c: Context): Promise<FormData> {
  const body = new Uint8Array(await readBytes(c, LARGEST_DELIVERY));
  return new Response(body, { headers: { "content-type": c.req.header("content-type") ?? "" } })
    .formData()
    .catch(() => {
      throw new AppError("invalid", "The request body is not a form.");
    });
}

function withSize(message: Omit<Message, "size">): Message {
  const { text = "", html = "", attachments = [] } = message;
  const size = attachments.reduce((sum, file) => sum + file.size, Buffer.byteLength(text + html));
  return { ...message, size: Math.min(size, LARGEST_DELIVERY) };
}
