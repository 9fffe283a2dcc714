import type { Output, Proposal, Receipt } from "@wiki/contract/receipts";
import { type ReactNode, useState } from "react";
import { Button } from "../../ui/Button.tsx";
import { Badge } from "../../ui/Notice.tsx";
import { Row } from "../../ui/Row.tsx";
import { Section } from "../../ui/Section.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Text } from "../../ui/Text.tsx";
import { useGo } from "../frame/screens.ts";
import { Change } from "../history/Change.tsx";
import { Some } from "./Some.tsx";
import { itemIcons, itemTitle, UndoItems } from "./UndoItems.tsx";

const DIFFS_OPEN_AT_FIRST = 3;

/** What the run did. */
export function Results({ runId, receipt }: { runId: string; receipt: Receipt }): ReactNode {
  const { outputs, renamedFolders, proposals, left } = receipt;
  const answered = receipt.comments.filter(({ handledByRunId }) => handledByRunId === runId);
  const changed = new Set(outputs.map(({ id }) => id));
  return (
    <>
      {left.length > 0 && (
        <Section title="Left alone" hint="Undo run could not revert these cleanly.">
          <UndoItems items={left} />
        </Section>
      )}
      <Section
        title="Changes"
        hint={outputs.length + renamedFolders.length === 0 ? "No page was changed." : undefined}
      >
        <Some items={outputs} gap="m">
          {(output, index) => (
            <PageChange key={output.id} output={output} opensAtFirst={index < DIFFS_OPEN_AT_FIRST} />
          )}
        </Some>
        {renamedFolders.map(({ id, name, formerName }) => (
          <Row key={id} icon={itemIcons.folder} title={name} detail={`Renamed from “${formerName}”`} />
        ))}
      </Section>
      {answered.length > 0 && (
        <Section title="Answered comments">
          <Some items={answered}>
            {(comment) => (
              <Answer key={comment.id} comment={comment} hasChange={changed.has(comment.documentId)} />
            )}
          </Some>
        </Section>
      )}
      {proposals.length > 0 && (
        <Section title="Proposals">
          <Some items={proposals}>{(proposal) => <ProposalRow key={proposal.id} proposal={proposal} />}</Some>
        </Section>
      )}
    </>
  );
}

function PageChange({
  output: { id, title, inTrash, spans },
  opensAtFirst,
}: {
  output: Output;
  opensAtFirst: boolean;
}): ReactNode {
  const go = useGo();
  const created = spans[0]?.firstVersion === 1;
  const [open, setOpen] = useState(opensAtFirst && !created);
  const verb = created ? "Created" : "Edited";
  if (inTrash)
    return (
      <Row
        icon={itemIcons.page}
        title={title}
        detail={`${verb} · now in Trash`}
        onPress={() => go.navigate("Trash")}
      />
    );
  return (
    <Stack gap="s">
      <Row
        icon={itemIcons.page}
        title={title}
        detail={verb}
        trailing={
          <Button
            kind="quiet"
            label={open ? "Hide" : "Show"}
            aria-label={`${open ? "Hide" : "Show"} changes to ${title}`}
            aria-expanded={open}
            onPress={() => setOpen(!open)}
          />
        }
        onPress={() => go.navigate("Document", { id })}
      />
      {open && (
        <Some items={spans} gap="s">
          {(span) => <Change key={span.firstVersion} documentId={id} {...span} />}
        </Some>
      )}
    </Stack>
  );
}

function Answer({
  comment,
  hasChange,
}: {
  comment: Receipt["comments"][number];
  hasChange: boolean;
}): ReactNode {
  const go = useGo();
  const { id, documentId, body, outcome, reply } = comment;
  const label = {
    done: hasChange ? "Done" : "Done, no change",
    declined: "Declined",
    unanswered: "Not answered",
  }[outcome ?? "unanswered"];
  return (
    <Row
      icon={itemIcons.comment}
      title={body}
      detail={
        reply ? (
          <Text variant="detail" tone="ai">
            {reply}
          </Text>
        ) : undefined
      }
      trailing={<Badge label={label} tint={label === "Done" ? "added" : "neutral"} />}
      onPress={() => go.navigate("Document", { id: documentId, commentId: id })}
    />
  );
}

const proposalKinds = {
  memory: { name: "Memory", screen: "Memory" },
  suggestion: { name: "Change to your brief", screen: "Instructions" },
  action: { name: "Action that needs your approval", screen: "Approvals" },
} as const;

function tabOf({ kind, state }: Proposal): string | undefined {
  if (state === "pending") return undefined;
  return { memory: state, suggestion: "history", action: "closed" }[kind];
}

function ProposalRow({ proposal }: { proposal: Proposal }): ReactNode {
  const go = useGo();
  const { kind, state } = proposal;
  const badge =
    state === "pending" ? (
      <Badge label="Waiting" tint="action" />
    ) : (
      <Badge label={state.charAt(0).toUpperCase() + state.slice(1)} />
    );
  return (
    <Row
      icon={itemIcons[kind]}
      title={itemTitle(proposal)}
      detail={proposalKinds[kind].name}
      trailing={badge}
      onPress={() => go.navigate(proposalKinds[kind].screen, { tab: tabOf(proposal) })}
    />
  );
}
