import { hash, randomBytes, timingSafeEqual } from "node:crypto";
import { v7 } from "uuid";

/** Ids rise with time, which orders records made within the same millisecond. */
export function newId(): string {
  return v7();
}

export function newToken(prefix: string): string {
  return `${prefix}_${randomBytes(32).toString("base64url")}`;
}

export function hashToken(token: string): string {
  return hash("sha256", token);
}

export function sameSecret(given: string, expected: string): boolean {
  return timingSafeEqual(hash("sha256", given, "buffer"), hash("sha256", expected, "buffer"));
}
