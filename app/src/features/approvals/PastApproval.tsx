import { type Approval, deleteApproval, denyAction } from "@wiki/contract/approvals";
import { type ReactNode, useState } from "react";
import { useOnline } from "../../data/network.ts";
import { useAction } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Card } from "../../ui/Card.tsx";
import { Confirm } from "../../ui/Confirm.tsx";
import { Badge, Notice, Problem } from "../../ui/Notice.tsx";
import { Row } from "../../ui/Row.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Text } from "../../ui/Text.tsx";
import { space } from "../../ui/theme.ts";
import { formatMoment } from "../../ui/time.ts";
import { RunByline } from "../runs/RunByline.tsx";
import { ActionContent } from "./ActionContent.tsx";
import { fieldsOf, revealAsText } from "./reveal.ts";
import { standingOf, titleOf } from "./wording.ts";

const GIST_LENGTH = 200;

/** A row of the history, which opens in place. */
export function PastApproval({ approval }: { approval: Approval }): ReactNode {
  const [open, setOpen] = useState(false);
  const { label, tint } = standingOf(approval);
  const gist = fieldsOf(approval.payload)
    .slice(0, 2)
    .map(({ value }) => revealAsText(value.slice(0, GIST_LENGTH)));
  return (
    <Stack>
      <Row
        title={titleOf(approval)}
        detail={
          <Text variant="detail" tone="secondary" numberOfLines={1}>
            {[formatMoment(approval.decidedAt ?? approval.createdAt), ...gist].join(" · ")}
          </Text>
        }
        trailing={<Badge label={label} tint={tint} />}
        onPress={() => setOpen(!open)}
      />
      {open && <Details approval={approval} />}
    </Stack>
  );
}

function Details({ approval }: { approval: Approval }): ReactNode {
  const { id, runId, state, outcome, reason, detail } = approval;
  const online = useOnline();
  const [deleting, setDeleting] = useState(false);
  const takeBack = useAction(denyAction);
  const remove = useAction(deleteApproval, { onSuccess: () => setDeleting(false) });
  const { text, tint } = standingOf(approval);
  const unused = state === "approved" && !outcome;
  return (
    <Card style={{ marginTop: space.xs, marginBottom: space.m }}>
      <RunByline runId={runId} label={approval.label} at={approval.createdAt} />
      <Notice
        tint={tint}
        text={[text, reason && `Your reason: ${reason}`, detail && revealAsText(detail)]
          .filter(Boolean)
          .join("\n")}
      />
      <ActionContent approval={approval} />
      <Problem error={takeBack.error} />
      <Stack row wrap gap="s">
        {unused && (
          <Button
            label="Take back approval"
            disabled={!online}
            busy={takeBack.isPending}
            onPress={() => takeBack.mutate({ id })}
          />
        )}
        <Button danger label="Delete" disabled={!online} onPress={() => setDeleting(true)} />
      </Stack>
      {deleting && (
        <Confirm
          title="Delete this request?"
          message={`Its content and outcome are erased. ${unused ? "The agent can no longer do it." : "Whatever was done stays done."}`}
          verb="Delete request"
          action={remove}
          onConfirm={() => remove.mutate({ id })}
          onClose={() => setDeleting(false)}
        />
      )}
    </Card>
  );
}
