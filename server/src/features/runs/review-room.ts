import { reviewLimits } from "@wiki/contract/limits";
import { AppError } from "../../core/errors.ts";

/** One connection gets a part of each queue, so a runaway agent leaves room for the others. */
export function requireRoomForReview(
  queue: keyof typeof reviewLimits,
  waiting: { inAll: number; fromConnection: number },
): void {
  const { inAll, fromConnection } = reviewLimits[queue];
  const reached = waiting.fromConnection >= fromConnection ? fromConnection : waiting.inAll >= inAll && inAll;
  if (!reached) return;
  throw new AppError(
    "rate_limited",
    `${reached} ${queue} already wait for the owner. Try this again once they have decided on some.`,
  );
}
