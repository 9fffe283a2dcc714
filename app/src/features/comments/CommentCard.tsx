import {
  type Comment,
  deleteComment,
  editComment,
  reopenComment,
  resolveComment,
  sendCommentToAi,
} from "@wiki/contract/comments";
import type { Document } from "@wiki/contract/documents";
import { limits } from "@wiki/contract/limits";
import { type ReactNode, useState } from "react";
import { useAction } from "../../data/queries.ts";
import { useUser } from "../../data/session.ts";
import { Button } from "../../ui/Button.tsx";
import { PersonByline } from "../../ui/Byline.tsx";
import { Card } from "../../ui/Card.tsx";
import { Confirm } from "../../ui/Confirm.tsx";
import { Badge, Problem } from "../../ui/Notice.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Text } from "../../ui/Text.tsx";
import { TextField } from "../../ui/TextField.tsx";
import { space, useColors } from "../../ui/theme.ts";
import { Answer } from "./Answer.tsx";
import { useCommentEdit } from "./draft.ts";
import { Pickup } from "./Pickup.tsx";

interface CommentCardProps {
  comment: Comment;
  page: Document;
  linked: boolean;
}

export function CommentCard({ comment, page, linked }: CommentCardProps): ReactNode {
  const colors = useColors();
  const { id, state, instructs } = comment;
  const isMine = comment.authorId === useUser().id;
  const [typed, setTyped] = useCommentEdit(id);
  const [deleting, setDeleting] = useState(false);
  const edit = useAction(editComment, { onSuccess: () => setTyped(undefined) });
  const remove = useAction(deleteComment);
  const decide = useAction(state === "open" ? resolveComment : reopenComment);
  const send = useAction(sendCommentToAi);
  const save = (): void => edit.mutate({ id, body: typed ?? "" });
  return (
    <Card
      role="article"
      gap="s"
      padding="m"
      aria-current={linked}
      style={linked && { borderColor: colors.action }}
    >
      <Stack row gap="s" justify="space-between">
        <PersonByline name={isMine ? "You" : (comment.authorEmail ?? "A recipient")} at={comment.createdAt} />
        {!page.shared && (
          <Badge
            tint={state === "open" ? "action" : "added"}
            label={state === "open" ? "Open" : comment.outcome ? "Handled" : "Resolved"}
          />
        )}
      </Stack>
      {comment.quote ? <Quoted text={comment.quote} /> : null}
      {typed === undefined ? (
        <Text selectable>{comment.body}</Text>
      ) : (
        <TextField
          label="Your comment"
          hideLabel
          lines={2}
          autoFocus
          limit={limits.comment}
          value={typed}
          onChangeText={setTyped}
          onSubmit={save}
        />
      )}
      {comment.outcome && <Answer comment={comment} />}
      {state === "open" && instructs && <Pickup folderId={page.folderId} />}
      <Problem error={edit.error ?? decide.error ?? send.error} />
      {!page.shared && (
        <Stack row wrap style={{ marginHorizontal: -space.m, marginBottom: -space.s }}>
          {typed === undefined ? (
            <>
              {!isMine && !instructs && (
                <Button kind="quiet" label="Send to AI" onPress={() => send.mutate({ id })} />
              )}
              <Button
                kind="quiet"
                label={state === "open" ? "Resolve" : "Reopen"}
                onPress={() => decide.mutate({ id })}
              />
              {isMine && state === "open" && (
                <Button
                  kind="quiet"
                  label="Edit"
                  aria-label="Edit comment"
                  onPress={() => setTyped(comment.body)}
                />
              )}
              <Button kind="quiet" danger label="Delete" onPress={() => setDeleting(true)} />
            </>
          ) : (
            <>
              <Button kind="quiet" label="Save" busy={edit.isPending} onPress={save} />
              <Button kind="quiet" label="Cancel" onPress={() => setTyped(undefined)} />
            </>
          )}
        </Stack>
      )}
      {page.shared && isMine && (
        <Button
          kind="quiet"
          danger
          label="Delete"
          onPress={() => setDeleting(true)}
          style={{ alignSelf: "flex-start", marginLeft: -space.m, marginBottom: -space.s }}
        />
      )}
      {deleting && (
        <Confirm
          title="Delete this comment?"
          message="This cannot be undone."
          verb="Delete"
          action={remove}
          onConfirm={() => remove.mutate({ id })}
          onClose={() => setDeleting(false)}
        />
      )}
    </Card>
  );
}

export function Quoted({ text }: { text: string }): ReactNode {
  const bar = { borderLeftWidth: 2, borderColor: useColors().border, paddingLeft: space.s };
  return (
    <Text variant="detail" tone="secondary" numberOfLines={4} style={bar}>
      {text}
    </Text>
  );
}
