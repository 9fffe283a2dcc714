/** Fields hold ids, codes and numbers, never what a person or an agent wrote. */
export type LogFields = Record<string, string | number | boolean | null | undefined>;

export interface Log {
  /** A plain line for whoever started the server. */
  say(line: string): void;
  event(name: string, fields?: LogFields): void;
  failure(name: string, error: unknown, fields?: LogFields): void;
}

export function createLog(write: (line: string) => void): Log {
  const record = (level: string, event: string, fields?: object): void =>
    write(JSON.stringify({ time: new Date().toISOString(), level, event, ...fields }));
  return {
    say: write,
    event: (name, fields) => record("info", name, fields),
    failure: (name, error, fields) => record("error", name, { ...fields, ...describe(error) }),
  };
}

/** Leaves out the message, because libraries quote the input that they failed on. */
function describe(error: unknown): object {
  if (!(error instanceof Error)) return { error: typeof error };
  const { code, constraint, routine } = error as Error & Record<string, unknown>;
  const frames = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length);
  const stack = frames?.match(/(?<=^ +at ).*/gm)?.slice(0, 8);
  return { error: error.constructor.name, code, constraint, routine, stack };
}
