import { getDashboard } from "@wiki/contract/dashboard";
import type { ReactNode } from "react";
import { useRead } from "../../data/queries.ts";
import { Badge } from "../../ui/Notice.tsx";
import type { Place } from "../frame/places.ts";
import { queueKeys, queues } from "./queues.ts";

/** How much waits for the owner at a place, if anything. */
export function PendingCount({ place }: { place: Place }): ReactNode {
  const key = queueKeys.find((candidate) => queues[candidate].place === place);
  const { data } = useRead(getDashboard, {}, { enabled: key !== undefined });
  const count = key && data?.[key];
  return count ? <Badge tint="action" label={String(count)} /> : null;
}
