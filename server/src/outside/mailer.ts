export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** The mail certainly did not leave. After any other error from `send`, it may have. */
export class NotSentError extends Error {}
