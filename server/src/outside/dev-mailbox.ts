import { randomBytes, randomUUID } from "node:crypto";
import type { Mail, Mailer } from "./mailer.ts";

const MOST_KEPT = 100;

/** The mailer of a server that has no mail server. It keeps the latest mail in memory. */
export class DevMailbox implements Mailer {
  /** Printed at start. Being on localhost is not enough to read other people's sign-in links. */
  readonly key: string = randomBytes(18).toString("base64url");
  newestFirst: (Mail & { id: string; sentAt: string })[] = [];

  async send(mail: Mail): Promise<void> {
    const received = { ...mail, id: randomUUID(), sentAt: new Date().toISOString() };
    this.newestFirst = [received, ...this.newestFirst].slice(0, MOST_KEPT);
  }
}
