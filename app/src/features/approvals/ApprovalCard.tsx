import { type Approval, approveAction } from "@wiki/contract/approvals";
import { getServerInfo } from "@wiki/contract/server";
import { type ReactNode, useEffect, useState } from "react";
import { useOnline } from "../../data/network.ts";
import { useAction, useRead } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { ReviewCard } from "../../ui/ReviewCard.tsx";
import { Text } from "../../ui/Text.tsx";
import { showToast } from "../../ui/Toasts.tsx";
import { RunByline } from "../runs/RunByline.tsx";
import { ActionContent } from "./ActionContent.tsx";
import { DenyForm } from "./DenyForm.tsx";
import { consequenceOf, standingOf, titleOf } from "./wording.ts";

const SETTLE_MS = 500;

export function ApprovalCard({ approval, position }: { approval: Approval; position: number }): ReactNode {
  const { id, runId } = approval;
  const online = useOnline();
  const settled = useSettled(position);
  const usesMailbox = useRead(getServerInfo, {}).data?.mail === "mailbox";
  const [denying, setDenying] = useState(false);
  const approve = useAction(approveAction, { onSuccess: (decided) => showToast(standingOf(decided).text) });
  return (
    <ReviewCard
      source={<RunByline runId={runId} label={approval.label} at={approval.createdAt} />}
      consequence={online ? consequenceOf(approval, usesMailbox) : "You can decide once you are back online."}
      actions={
        denying ? (
          <DenyForm id={id} onCancel={() => setDenying(false)} />
        ) : (
          <>
            <Button
              kind="filled"
              label="Approve"
              disabled={!online || !settled}
              busy={approve.isPending}
              onPress={() => approve.mutate({ id })}
            />
            <Button label="Deny" disabled={!online} onPress={() => setDenying(true)} />
          </>
        )
      }
    >
      <Text variant="strong" heading={2}>
        {titleOf(approval)}
      </Text>
      <ActionContent approval={approval} />
      <Problem error={approve.error} />
    </ReviewCard>
  );
}

/** False just after a card appears or moves, so that a tap meant for another card approves nothing. */
function useSettled(position: number): boolean {
  const [settledAt, setSettledAt] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledAt(position), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [position]);
  return settledAt === position;
}
