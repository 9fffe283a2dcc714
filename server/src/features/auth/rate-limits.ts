import { DAY, MINUTE } from "../../core/clock.ts";
import type { RateLimit } from "../../core/rate-limit/privileged.ts";

export const signInLimits = {
  linksForEmail: { name: "links-for-email", most: 5, windowMs: 10 * MINUTE },
  linksFromAddress: { name: "links-from-address", most: 30, windowMs: 10 * MINUTE },
  passwordsForEmail: { name: "passwords-for-email", most: 10, windowMs: 10 * MINUTE },
  // Fresh codes bring fresh tries, so guesses also need a cap of their own.
  codesForEmail: { name: "codes-for-email", most: 50, windowMs: DAY },
  triesFromAddress: { name: "tries-from-address", most: 60, windowMs: 10 * MINUTE },
} satisfies Record<string, RateLimit>;
