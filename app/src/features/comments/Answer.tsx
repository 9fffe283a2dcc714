import type { Comment } from "@wiki/contract/comments";
import { getRun } from "@wiki/contract/runs";
import { type ReactNode, useState } from "react";
import { useRead } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Text } from "../../ui/Text.tsx";
import { flushLeft, radius, space, useColors } from "../../ui/theme.ts";
import { useGo } from "../frame/screens.ts";
import { Change } from "../history/Change.tsx";
import { RunByline } from "../runs/RunByline.tsx";

/** What a run said, and what it really changed. */
export function Answer({
  comment: { documentId, handledByRunId: runId, outcome, reply, change },
}: {
  comment: Comment;
}): ReactNode {
  const go = useGo();
  const colors = useColors();
  const run = useRead(getRun, { id: runId ?? "" }, { enabled: runId !== null }).data;
  const [showsChange, setShowsChange] = useState(false);
  const verdict =
    outcome === "declined"
      ? "Declined"
      : outcome === "unanswered"
        ? "The run did not answer this"
        : change
          ? "Done"
          : "Done, with no change to this page";
  return (
    <Stack
      gap="xs"
      style={{
        backgroundColor: colors.aiTint,
        borderRadius: radius,
        paddingHorizontal: space.m,
        paddingVertical: space.s,
      }}
    >
      <RunByline runId={runId} label={run?.label} at={run?.endedAt ?? undefined} />
      <Text variant="label">{verdict}</Text>
      {reply ? <Text selectable>{reply}</Text> : null}
      {run?.taskId && run.connectionId === run.taskId && !run.usage && (
        <Button kind="quiet" label="Set up a model" onPress={() => go.navigate("Model")} style={flushLeft} />
      )}
      {change && (
        <Button
          kind="quiet"
          label={showsChange ? "Hide the change" : "Show the change"}
          onPress={() => setShowsChange(!showsChange)}
          style={flushLeft}
        />
      )}
      {change && showsChange && <Change documentId={documentId} {...change} />}
    </Stack>
  );
}
