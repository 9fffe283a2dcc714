import { randomBytes } from "node:crypto";
import type { Services } from "../../core/services.ts";

/** The unguessable part before the @. Lower case, because mail servers may fold it. */
export function newForwardName(services: Services): { name: string; hash: string } {
  const name = `in-${randomBytes(12).toString("hex")}`;
  return { name, hash: hashForwardName(services, name) };
}

export function hashForwardName({ database }: Services, name: string): string {
  return database.keyring.server.hash("forward", name);
}

/** Finds the name in an envelope recipient, whatever display name, case or +tag surrounds it. */
export function forwardNameIn(recipient: string): string | undefined {
  return /in-[0-9a-f]{24}(?=[+@])/.exec(recipient.toLowerCase())?.[0];
}
