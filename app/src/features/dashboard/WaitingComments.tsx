import { reopenComment } from "@wiki/contract/comments";
import { listWaitingComments } from "@wiki/contract/dashboard";
import type { ReactNode } from "react";
import { useOnline } from "../../data/network.ts";
import { useAction, useList } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Row } from "../../ui/Row.tsx";
import { Section } from "../../ui/Section.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Text } from "../../ui/Text.tsx";
import { space } from "../../ui/theme.ts";
import { useGo } from "../frame/screens.ts";

export function OpenComments(): ReactNode {
  const go = useGo();
  const { data: open, hasMore, loadMore } = useList(listWaitingComments, { kind: "open" });
  return (
    <Stack style={{ paddingLeft: space.xxl }}>
      {open?.length === 0 && <Text tone="secondary">Comment on a page to tell the next run what to do.</Text>}
      {open?.map(({ id, documentId, title, body }) => (
        <Row
          key={id}
          title={body}
          detail={title}
          onPress={() => go.navigate("Document", { id: documentId, commentId: id })}
        />
      ))}
      {hasMore && <Button kind="quiet" label="Show more" onPress={loadMore} />}
    </Stack>
  );
}

export function UnansweredComments(): ReactNode {
  const go = useGo();
  const reopen = useAction(reopenComment);
  const online = useOnline();
  const { data: comments, hasMore, loadMore } = useList(listWaitingComments, { kind: "unanswered" });
  if (!comments?.length) return null;
  return (
    <Section
      title="Comments that were not acted on"
      hint="Reopen one, then ask a connected agent to act on your comments, or leave it for the task's next run."
    >
      <Problem error={reopen.error} />
      {comments.map(({ id, documentId, title, body }) => (
        <Row
          key={id}
          title={body}
          detail={title}
          onPress={() => go.navigate("Document", { id: documentId, commentId: id })}
          trailing={
            <Button kind="quiet" label="Reopen" disabled={!online} onPress={() => reopen.mutate({ id })} />
          }
        />
      ))}
      {hasMore && <Button kind="quiet" label="Show more" onPress={loadMore} />}
    </Section>
  );
}
