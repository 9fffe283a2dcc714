import { deleteMemory, editMemory, type Memory } from "@wiki/contract/memories";
import { type ReactNode, useState } from "react";
import { useOnline } from "../../data/network.ts";
import { useAction } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { PersonByline } from "../../ui/Byline.tsx";
import { Confirm } from "../../ui/Confirm.tsx";
import { Badge, Notice, Problem } from "../../ui/Notice.tsx";
import { ReviewCard } from "../../ui/ReviewCard.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Text } from "../../ui/Text.tsx";
import { RunByline } from "../runs/RunByline.tsx";
import { kindLabels } from "./kinds.ts";

interface MemoryCardProps {
  memory: Memory;
  current: boolean;
  onDecide(verdict: "kept" | "discarded"): void;
  onEdit(): void;
}

export function MemoryCard({ memory, current, onDecide, onEdit }: MemoryCardProps): ReactNode {
  const disabled = !useOnline();
  const { id, state, pinned, similar, sourceRunId, createdAt } = memory;
  const pin = useAction(editMemory);
  const [erasing, setErasing] = useState(false);
  const erase = useAction(deleteMemory, { onSuccess: () => setErasing(false) });
  const kind = state === "pending" ? "outlined" : "quiet";
  const source = (
    <Stack row gap="s">
      <Stack grow>
        {memory.proposed ? (
          <RunByline runId={sourceRunId} label={memory.sourceLabel} at={createdAt} />
        ) : (
          <PersonByline name="You" at={createdAt} />
        )}
      </Stack>
      {pinned && <Badge tint="action" label="Pinned" />}
      <Badge label={kindLabels[memory.kind]} />
    </Stack>
  );
  const actions = (
    <>
      {state !== "kept" && (
        <Button
          kind={state === "pending" ? "filled" : "quiet"}
          label="Keep"
          disabled={disabled}
          onPress={() => onDecide("kept")}
        />
      )}
      {state === "kept" && (
        <Button
          kind="quiet"
          label={pinned ? "Unpin" : "Pin"}
          disabled={disabled}
          onPress={() => pin.mutate({ id, pinned: !pinned })}
        />
      )}
      <Button kind={kind} label="Edit" onPress={onEdit} />
      {state === "discarded" ? (
        <Button
          kind="quiet"
          danger
          label="Delete for good"
          disabled={disabled}
          onPress={() => setErasing(true)}
        />
      ) : (
        <Button kind={kind} label="Discard" disabled={disabled} onPress={() => onDecide("discarded")} />
      )}
    </>
  );
  return (
    <ReviewCard
      source={source}
      actions={actions}
      current={current}
      consequence={state === "pending" ? "If you keep it, every future run will read this." : undefined}
    >
      <Text variant="prose" selectable>
        {memory.text}
      </Text>
      {similar && (
        <Notice text={`${similar.id === memory.replacesId ? "Replaces" : "Similar to"}: ${similar.text}`} />
      )}
      <Problem error={pin.error} />
      {erasing && (
        <Confirm
          title="Delete this memory for good?"
          message="This cannot be undone, and an agent may then propose it again."
          verb="Delete"
          action={erase}
          onConfirm={() => erase.mutate({ id })}
          onClose={() => setErasing(false)}
        />
      )}
    </ReviewCard>
  );
}
