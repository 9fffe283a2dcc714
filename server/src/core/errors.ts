import type { ErrorCode } from "@wiki/contract/errors";
import pg from "pg";
import type { ZodError } from "zod";
import { UnknownUserError } from "../storage/database.ts";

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

export function invalidInput({ issues }: ZodError): AppError {
  const tooLarge = issues.find((issue) => issue.code === "custom" && issue.params?.code === "too_large");
  if (tooLarge) return new AppError("too_large", tooLarge.message);
  const problems = issues
    .slice(0, 5)
    .map(({ path, message }) => [path.join("."), message].filter(Boolean).join(": "));
  return new AppError("invalid", problems.join(" "));
}

const DISK_FULL = "53100";
const CONNECTION_STATES = /^(08|57P|53300)/;
const CONNECTION_FAILURES =
  /ECONNREFUSED|ECONNRESET|EPIPE|Connection terminated|not queryable|timeout exceeded/;

/** Turns whatever was thrown into what the caller may be told. */
export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (error instanceof UnknownUserError)
    return new AppError("unauthenticated", "This account no longer exists.");
  const state = error instanceof pg.DatabaseError ? (error.code ?? "") : "";
  if (state === DISK_FULL) {
    return new AppError(
      "storage_full",
      "The server's disk is full, so nothing was saved. Tell its operator.",
    );
  }
  if (CONNECTION_STATES.test(state) || CONNECTION_FAILURES.test(String(error))) {
    return new AppError("unavailable", "The database cannot be reached. Try again in a moment.");
  }
  return new AppError("internal", "Something went wrong on the server. Try again.");
}
