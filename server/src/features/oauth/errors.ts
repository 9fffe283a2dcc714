import type * as z from "zod";
import { invalidInput } from "../../core/errors.ts";

type OAuthErrorCode =
  | "invalid_request"
  | "invalid_client"
  | "invalid_grant"
  | "invalid_target"
  | "invalid_redirect_uri"
  | "invalid_client_metadata"
  | "unsupported_grant_type"
  | "unsupported_response_type";

/** OAuth has its own codes and wire format, which clients act on. */
export class OAuthError extends Error {
  readonly code: OAuthErrorCode;

  constructor(code: OAuthErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function parseOr<Shape extends z.ZodType>(
  code: OAuthErrorCode,
  shape: Shape,
  input: unknown,
): z.output<Shape> {
  const parsed = shape.safeParse(input);
  if (parsed.success) return parsed.data;
  throw new OAuthError(code, invalidInput(parsed.error).message);
}
