import type { ErrorCode } from "@wiki/contract/errors";
import pg from "pg";
import type { output, ZodError, ZodType } from "zod";
import { UnknownUserError } from "../storage/database.ts";
import { NO_ROOM } from "../storage/engine.ts";

/** The one error that callers see. Its message says what happened and what to do next. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly details: Record<string, unknown> | undefined;

  constructor(code: ErrorCode, message: string, details?: Record<string, unknown>) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

/** A record that the actor may not see is reported exactly like one that does not exist. */
export function found<Row>(row: Row | null | undefined, noun: string, hint = ""): Row {
  if (row === undefined || row === null) throw notFound(noun, hint);
  return row;
}

export function notFound(noun: string, hint = ""): AppError {
  return new AppError("not_found", `That ${noun} was not found. ${hint}`.trim());
}

export function parseInput<Schema extends ZodType>(schema: Schema, input: unknown): output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  throw invalidInput(parsed.error);
}

export function invalidInput({ issues }: ZodError): AppError {
  const tooLarge = issues.find((issue) => issue.code === "custom" && issue.params?.code === "too_large");
  if (tooLarge) return new AppError("too_large", tooLarge.message);
  const problems = issues
    .slice(0, 5)
    .map(({ path, message }) => [path.join("."), message].filter(Boolean).join(": "));
  return new AppError("invalid", problems.join(" "));
}

const DISK_FULL = /^(53100|ENOSPC|EDQUOT|EFBIG)$/;
/** Lost or refused connections, a database that is out of something or stopping, a standby, a deadlock. */
const PASSING_STATES = /^(08|53|57|25006|25P03|40)/;
const NETWORK_FAILURES = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)/;
/** pg gives these no code. */
const DRIVER_FAILURES = /^Connection terminated|is not queryable$|^timeout (exceeded|expired)/;

/** Turns whatever was thrown into what the caller may be told. */
export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (error instanceof UnknownUserError)
    return new AppError("unauthenticated", "This account no longer exists.");
  const { code = "", message = "" } = Object(error);
  const fromPostgres = error instanceof pg.DatabaseError;
  if (DISK_FULL.test(code) || (fromPostgres && NO_ROOM.test(message))) {
    return new AppError(
      "storage_full",
      "The server's disk is full, so nothing was saved. Tell its operator.",
    );
  }
  if ((fromPostgres ? PASSING_STATES : NETWORK_FAILURES).test(code) || DRIVER_FAILURES.test(message)) {
    return new AppError("unavailable", "The database cannot be reached. Try again in a moment.");
  }
  return new AppError("internal", "Something went wrong on the server. Try again.");
}
