import type { ComponentProps, ReactNode } from "react";
import { AiByline } from "../../ui/Byline.tsx";
import { useGo } from "../frame/screens.ts";

/** An AI byline that leads to its run, unless that was deleted. */
export function RunByline({
  runId,
  ...byline
}: { runId: string | null } & Omit<ComponentProps<typeof AiByline>, "onPress">): ReactNode {
  const go = useGo();
  return <AiByline {...byline} onPress={runId ? () => go.navigate("Run", { id: runId }) : undefined} />;
}
