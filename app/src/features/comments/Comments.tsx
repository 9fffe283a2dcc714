import { CommentBody, createComment, listComments } from "@wiki/contract/comments";
import type { Document } from "@wiki/contract/documents";
import { limits } from "@wiki/contract/limits";
import { listDocumentShares } from "@wiki/contract/shares";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useMemo } from "react";
import { useOnline } from "../../data/network.ts";
import { useAction, useList } from "../../data/queries.ts";
import { Button, IconButton } from "../../ui/Button.tsx";
import { List } from "../../ui/List.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Text } from "../../ui/Text.tsx";
import { TextField } from "../../ui/TextField.tsx";
import { space } from "../../ui/theme.ts";
import { CommentCard, Quoted } from "./CommentCard.tsx";
import { changeCommentDraft, useCommentDraft } from "./draft.ts";

interface CommentsProps {
  page: Document;
  /** Rises each time the reader asks to write, which puts the cursor in the field. */
  composing: number;
  /** The comment that a link led to. */
  linkedId: string | undefined;
}

export function Comments({ page, composing, linkedId }: CommentsProps): ReactNode {
  const empty = page.shared ? "No comments yet." : "A comment here becomes an instruction for the next run.";
  return (
    <Stack grow gap="m">
      {page.shared?.role !== "read" && <Composer key={composing} page={page} autoFocus={composing > 0} />}
      <List
        query={useList(listComments, { id: page.id })}
        gutter={space.l}
        gap="m"
        itemHeight={140}
        extraData={useMemo(() => [page, linkedId], [page, linkedId])}
        reveal={linkedId}
        empty={<Text tone="secondary">{empty}</Text>}
        renderItem={(comment) => (
          <CommentCard comment={comment} page={page} linked={comment.id === linkedId} />
        )}
      />
    </Stack>
  );
}

function Composer({ page: { id, shared }, autoFocus }: { page: Document; autoFocus: boolean }): ReactNode {
  const online = useOnline();
  const { body, quote } = useCommentDraft(id);
  const hasRecipients = Boolean(useList(listDocumentShares, { id }, { enabled: !shared }).data?.length);
  const audience = hasRecipients ? "The people you share this page with see your comments too." : undefined;
  const send = useAction(createComment, {
    onSuccess: () => changeCommentDraft(id, { body: "", quote: null }),
  });
  const problem = CommentBody.safeParse(body).error?.issues[0]?.message;
  const submit = (): void => void (problem || send.isPending || send.mutate({ id, body, quote }));
  return (
    <Stack gap="s" style={{ paddingHorizontal: space.l }}>
      {quote && (
        <Stack row>
          <Stack grow>
            <Quoted text={quote} />
          </Stack>
          <IconButton
            label="Remove the quote"
            icon={X}
            onPress={() => changeCommentDraft(id, { quote: null })}
          />
        </Stack>
      )}
      <TextField
        label="New comment"
        hideLabel
        lines={2}
        autoFocus={autoFocus}
        placeholder={shared ? "Write a comment" : "Tell your AI what to do next"}
        limit={limits.comment}
        value={body}
        hint={online ? audience : "Comments need a connection. What you type is kept."}
        error={(body.trim() && problem) || send.error?.message}
        onChangeText={(text) => changeCommentDraft(id, { body: text })}
        onSubmit={submit}
      />
      <Button
        kind="filled"
        label="Comment"
        disabled={!online || Boolean(problem)}
        busy={send.isPending}
        onPress={submit}
        style={{ alignSelf: "flex-end" }}
      />
    </Stack>
  );
}
