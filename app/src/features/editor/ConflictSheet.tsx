import { getDocument, UNTITLED } from "@wiki/contract/documents";
import { setAside } from "@wiki/contract/history";
import { type ReactNode, useMemo } from "react";
import { type Content, contentOf, type Entry, mergeContent, type Snapshot } from "../../data/drafts/entry.ts";
import { useOnline } from "../../data/network.ts";
import { useAction, useRead } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { AiByline, PersonByline } from "../../ui/Byline.tsx";
import { Diff } from "../../ui/Diff.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Sheet } from "../../ui/Sheet.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Text } from "../../ui/Text.tsx";
import { useLayout } from "../../ui/theme.ts";
import { placeName, useFolders } from "../folders/useFolders.ts";
import type { OpenPage } from "./useWriting.ts";

interface ConflictProps {
  page: OpenPage;
  entry: Entry;
  theirs: Snapshot;
  onClose(): void;
}

export function ConflictSheet({ page, entry: { id, base }, theirs, onClose }: ConflictProps): ReactNode {
  const { wide } = useLayout();
  const online = useOnline();
  const mine = page.content;
  const merged = useMemo(() => mergeContent(base, mine, theirs), [base, mine, theirs]);
  const keep = (content: Content): Promise<void> => page.dispatch({ type: "resolved", content });
  // The draft leaves this device only once history has it.
  const keepTheirs = useAction(setAside, { onSuccess: () => keep(contentOf(theirs)) });
  const footer = (
    <>
      <Button
        label="Keep theirs"
        disabled={!online}
        busy={keepTheirs.isPending}
        onPress={() => keepTheirs.mutate({ id, ...mine })}
      />
      <Button label="Keep mine" onPress={() => keep(mine)} />
      {merged && <Button label="Merge" kind="filled" onPress={() => keep(merged)} />}
    </>
  );
  return (
    <Sheet title="This page was changed elsewhere" onClose={onClose} footer={footer} width={960}>
      <Text tone="secondary">
        {merged ? "The changes do not overlap, so Merge keeps both." : "The changes overlap, so choose one."}{" "}
        A version that you do not keep stays in History.
        {!online && " Keep theirs needs a connection."}
      </Text>
      <Stack row={wide} gap="l" align="stretch">
        <Side name="Mine" base={base} content={mine} byline={<PersonByline name="You, on this device" />} />
        <Side
          name="Theirs"
          base={base}
          content={theirs}
          byline={<LastAuthor id={id} version={theirs.version} />}
        />
      </Stack>
      <Problem error={keepTheirs.error} />
    </Sheet>
  );
}

function LastAuthor({ id, version }: { id: string; version: number }): ReactNode {
  const page = useRead(getDocument, { id }).data;
  if (page?.version !== version) return null;
  return page.updatedBy.kind === "agent" ? (
    <AiByline label={page.updatedBy.label} at={page.updatedAt} />
  ) : (
    <PersonByline name="You, elsewhere" at={page.updatedAt} />
  );
}

interface SideProps {
  name: string;
  byline: ReactNode;
  base: Content;
  content: Content;
}

function Side({ name, byline, base, content }: SideProps): ReactNode {
  const { wide } = useLayout();
  const folders = useFolders();
  const { title, body, folderId } = content;
  return (
    <Stack grow={wide} gap="s" role="group" aria-label={name}>
      <Text variant="strong" heading={3}>
        {name}
      </Text>
      {byline}
      {title.trim() !== base.title.trim() && <Text>Renamed to “{title.trim() || UNTITLED}”</Text>}
      {folderId !== base.folderId && <Text>Moved to {placeName(folders, folderId)}</Text>}
      <Diff before={base.body} after={body} />
    </Stack>
  );
}
