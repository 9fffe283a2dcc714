import { type MailContent, mailLimits } from "@wiki/contract/inbox";
import { KB } from "@wiki/contract/limits";
import type ForwardParser from "email-forward-parser";

/** A mail as any source delivers it. */
export interface Message {
  from: string;
  subject: string;
  text?: string;
  html?: string;
  messageId?: string;
  attachments?: MailContent["attachments"];
  /** Its bytes, attachments included. */
  size: number;
}

export interface ReadableMail extends MailContent {
  from: string;
  subject: string;
}

const LONGEST_HEADER = 1000;
// A forward's separator comes early, and the parser's patterns are slow on long text and long gaps.
const SEARCHED_FOR_FORWARD = 8 * KB;
const LONG_GAP = /\s{40,}/g;
/** Far more than real mail has. The parser waits a turn for each. */
const MOST_LINES = 50_000;

export async function parseMime(raw: Uint8Array): Promise<Message> {
  const { default: PostalMime } = await import("postal-mime");
  // Oversized mail is only listed, so its headers are enough.
  const read = raw.length > mailLimits.bytes ? raw.subarray(0, mailLimits.headerBytes) : raw;
  const tooManyLines = Buffer.from(read).toString("latin1").split("\n", MOST_LINES).length === MOST_LINES;
  const mail = tooManyLines
    ? null
    : await PostalMime.parse(read, { attachmentEncoding: "arraybuffer" }).catch(() => null);
  // What is past the parser's limits is still shown, as it came.
  if (!mail) return { from: "", subject: "", text: Buffer.from(read).toString(), size: raw.length };
  const { name = "", address = "" } = mail.from ?? {};
  return {
    from: name && address ? `${name} <${address}>` : name || address,
    subject: mail.subject ?? "",
    text: mail.text,
    html: mail.html,
    messageId: mail.messageId,
    attachments: mail.attachments.map(({ filename, mimeType, content }) => ({
      name: filename || mimeType,
      size: Buffer.byteLength(content),
    })),
    size: raw.length,
  };
}

export async function makeReadable(message: Message): Promise<ReadableMail> {
  const { default: Parser } = await import("email-forward-parser");
  const parser = new Parser();
  const whole = message.size > mailLimits.bytes ? "" : clean(await textOf(message)).trim();
  const subject = headerLine(message.subject);
  const above = parser.read(whole.slice(0, SEARCHED_FOR_FORWARD).replace(LONG_GAP, "\n\n")).message ?? "";
  const note = startOf(whole, above);
  return {
    from: headerLine(message.from),
    subject: withoutForwardMarks(parser, subject),
    note,
    text: whole.slice(note.length).trimStart(),
    attachments: (message.attachments ?? []).map(({ name, size }) => ({
      name: headerLine(name).replaceAll("\uFFFD", "_"),
      size,
    })),
  };
}

/** A mail that was passed on twice has two of them. */
function withoutForwardMarks(parser: ForwardParser, subject: string): string {
  const rest = parser.read("", subject).email.subject ?? subject;
  return rest.length < subject.length ? withoutForwardMarks(parser, rest) : rest;
}

/** The start of `text` that reads as `words`. The parser respaces what it returns; the mail stays whole. */
function startOf(text: string, words: string): string {
  const wanted = words.replace(/\s/g, "");
  let end = 0;
  for (let seen = 0; seen < wanted.length && end < text.length; end++)
    if (/\S/.test(text.charAt(end))) seen += 1;
  return text.slice(0, end).replace(/\s/g, "") === wanted ? text.slice(0, end) : "";
}

async function textOf({ text, html }: Message): Promise<string> {
  if (text?.trim() || !html) return text ?? "";
  return (await import("./html-text.ts")).textOfHtml(html);
}

function headerLine(value: string): string {
  return clean(value.slice(0, LONGEST_HEADER)).replace(/\s+/g, " ").trim();
}

function clean(text: string): string {
  return text.toWellFormed().replaceAll("\0", "").replace(/\r\n?/g, "\n");
}
