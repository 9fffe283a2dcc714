import { type Mailer, NotSentError } from "./mailer.ts";

const TIMEOUT_MS = 20_000;

export async function smtpMailer({ url, from }: { url: string; from: string }): Promise<Mailer> {
  const { createTransport } = await import("nodemailer");
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      await transport
        .sendMail({ from, to: { name: "", address: to }, subject, text })
        .catch((error: SmtpFailure) => {
          throw asNotSent(error) ?? error;
        });
    },
  };
}

interface SmtpFailure extends Error {
  code?: string;
  syscall?: string;
  response?: string;
  responseCode?: number;
}

const BEFORE_THE_MESSAGE = new Set(["EDNS", "ETLS", "EAUTH", "ENOAUTH", "EENVELOPE"]);
const NEVER_GREETED = /^(Connection timeout|Greeting never received)/;

/** A connection that broke or fell silent later on may have delivered the message first. */
function asNotSent({
  code = "",
  syscall,
  message,
  response,
  responseCode = 0,
}: SmtpFailure): NotSentError | undefined {
  if (responseCode >= 400) return new NotSentError(`The mail server refused it: ${response}`);
  if (BEFORE_THE_MESSAGE.has(code) || syscall === "connect" || NEVER_GREETED.test(message)) {
    return new NotSentError("The mail server could not be reached, or did not accept the connection.");
  }
  return undefined;
}
