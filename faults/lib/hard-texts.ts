import { limits } from "@wiki/contract/limits";

/** `unit` over and over, as near to `bytes` as fits. */
export const filled = (unit, bytes = limits.bodyBytes - 200) => unit.repeat(bytes / Buffer.byteLength(unit));

const numbered = (line, bytes = limits.bodyBytes - 200) => {
  let text = "";
  for (let count = 0; text.length + line(count).length < bytes; count++) text += line(count);
  return text;
};

/** Pages of the largest size, in the shapes that make parsers and patterns go quadratic or recurse. */
export const markdown = {
  "open brackets": () => filled("["),
  "open wikilinks": () => filled("[[a"),
  "distinct wikilinks": () => numbered((count) => `[[${count.toString(36)}]]`),
  "open links": () => filled("[a]("),
  "open images": () => filled("![["),
  "nested links": () => `${filled("[", 250_000)}a${filled("](a.md)", 250_000)}`,
  "link definitions": () => numbered((count) => `[${count}]: ${count}.md\n`),
  "nested quotes": () => filled("> "),
  "nested lists": () => numbered((count) => `${" ".repeat(2 * count)}- a\n`),
  "lists on one line": () => filled("- "),
  "list items": () => filled("- a\n"),
  "linked list items": () => filled("- [[a]]\n"),
  "file names in list items": () => filled("- .md\n"),
  "lists within each item": () => filled(`${"- ".repeat(16)}a\n`),
  "one-letter lines": () => filled("a\n"),
  "open link definitions": () => filled("[a\n"),
  "open link titles": () => filled('[a]: b "\n'),
  "unmatched emphasis": () => filled("*a _b "),
  "brackets in a heading": () => `# ${filled("![[")}`,
  "emphasis in a heading": () => `# ${filled("*a **b ")}`,
  "rising backticks": () => numbered((count) => `${"`".repeat(count + 1)}a`),
  fences: () => filled("```\n"),
  headings: () => filled("# a\n"),
  "formatted headings": () => filled("# *a*\n"),
  "long headings of brackets": () => filled(`# ${filled("![", 4000)}\n`),
  "a full table": () => `|a|a\n|-|-\n${filled("|a|a\n", 500_000)}`,
  "a sparse table": () => `${filled("|a", 40_000)}\n${filled("|-", 40_000)}\n${filled("|\n", 400_000)}`,
  "open tags": () => filled("<a "),
  "open comments": () => filled("<!--"),
  entities: () => filled("&#"),
  addresses: () => filled("a@a."),
  "web addresses": () => filled("www.a.de http://a.de "),
  spaces: () => `a${filled(" ")}b`,
  "blank lines": () => `a${filled("\n")}b`,
  "one word": () => filled("y"),
  "distinct words": () => numbered((count) => `${count.toString(36)}q `),
  "combining marks": () => `a${filled("\u0301\u0316")}`,
  "combining marks in a heading": () => `## 語${filled("\u0301\u0316")}`,
  "text with no spaces": () => filled("語言"),
};

const MAIL_BYTES = 1_000_000;
const mail = (headers, body) => `From: a@localhost\r\nSubject: Hard\r\n${headers}\r\n\r\n${body}`;
const html = (body) => mail("Content-Type: text/html", body);
const multipart = (boundary) => `Content-Type: multipart/mixed; boundary=${boundary}`;

/** Raw messages just under the size above which only headers are read, and one far over it. */
export const mails = {
  "nested parts": () =>
    mail(
      multipart("b0"),
      numbered((at) => `--b${at}\r\n${multipart(`b${at + 1}`)}\r\n\r\n`, MAIL_BYTES),
    ),
  "empty parts": () => mail(multipart("b"), filled("--b\r\n\r\n\r\n", MAIL_BYTES)),
  "nested messages": () => filled("Content-Type: message/rfc822\r\n\r\n", MAIL_BYTES),
  headers: () => mail(`${filled("X: a\r\n", MAIL_BYTES)}X: a`, "Hello"),
  "encoded words": () => mail(`Subject: ${filled("=?utf-8?q?a?= ", MAIL_BYTES)}`, "Hello"),
  "open encoded words": () => `Subject: ${filled("=?a?q?", MAIL_BYTES)}\r\n\r\nHello`,
  "nested address groups": () => mail(`To: ${filled("a:", MAIL_BYTES)}`, "Hello"),
  recipients: () => mail(`To: ${filled("a@localhost,", MAIL_BYTES)}`, "Hello"),
  "soft line breaks": () => mail("Content-Transfer-Encoding: quoted-printable", filled("=\r\n", MAIL_BYTES)),
  "blank lines": () => mail("X: a", `a${filled("\n", MAIL_BYTES)}b`),
  spaces: () => mail("X: a", `a${filled(" ", MAIL_BYTES)}b`),
  "quote marks": () => mail("X: a", filled("> ", MAIL_BYTES)),
  "forward separators": () =>
    mail("X: a", filled("---------- Forwarded message ---------\nFrom: <", MAIL_BYTES)),
  "nested elements": () => html(filled("<div>", MAIL_BYTES)),
  "nested quotations": () => html(`${filled("<blockquote>", 2000)}${filled("a<br>", MAIL_BYTES)}`),
  "lines in nested quotations": () =>
    html(`${filled("<blockquote><ul><li>", 1200)}<pre>${filled("a\n", 150_000)}`),
  "nested lists": () => html(filled("<ol><li>a", MAIL_BYTES)),
  "stray closing tags": () => html(filled("<b>", MAIL_BYTES / 2) + filled("</i>", MAIL_BYTES / 2)),
  "table cells": () => html(`<table><tr>${filled("<td>a", MAIL_BYTES)}`),
  "30 MB": () => mail("X: a", filled("a\r\n", 30 * MAIL_BYTES)),
};
