import type { Run } from "@wiki/contract/runs";
import type { ReactNode } from "react";
import { Badge } from "../../ui/Notice.tsx";
import { Row } from "../../ui/Row.tsx";
import { Text } from "../../ui/Text.tsx";
import { formatMoment } from "../../ui/time.ts";
import { useGo } from "../frame/screens.ts";

const badges = {
  queued: { label: "Queued", tint: "neutral" },
  running: { label: "Running", tint: "action" },
  succeeded: { label: "Succeeded", tint: "added" },
  failed: { label: "Failed", tint: "danger" },
} as const;

export function RunBadge({ run }: { run: Run }): ReactNode {
  return run.undoneAt ? <Badge label="Undone" /> : <Badge {...badges[run.status]} />;
}

/** A run in a list. It opens the run. */
export function RunRow({ run }: { run: Run }): ReactNode {
  const go = useGo();
  const gist = (run.error ?? run.summary)?.trim().split("\n", 1)[0];
  return (
    <Row
      title={run.label}
      detail={
        <Text variant="detail" tone="secondary" numberOfLines={2}>
          {[formatMoment(run.startedAt), gist].filter(Boolean).join(" · ")}
        </Text>
      }
      trailing={<RunBadge run={run} />}
      onPress={() => go.navigate("Run", { id: run.id })}
    />
  );
}
