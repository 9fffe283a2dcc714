import { getDocument } from "@wiki/contract/documents";
import { type ReactNode, useMemo, useState } from "react";
import { type Snapshot, snapshotOf } from "../../data/drafts/entry.ts";
import { useDrafts } from "../../data/drafts/store.ts";
import { useRead } from "../../data/queries.ts";
import { useUser } from "../../data/session.ts";
import { Empty, Loaded } from "../../ui/States.tsx";
import { Page } from "../frame/Page.tsx";
import type { ScreenProps } from "../frame/screens.ts";
import { Editor } from "./Editor.tsx";

export function EditorScreen({ route: { params } }: ScreenProps<"Editor">): ReactNode {
  return <OnePage key={params.id} {...params} />;
}

function OnePage({ id, line, isNew, folderId }: ScreenProps<"Editor">["route"]["params"]): ReactNode {
  const user = useUser();
  const loaded = useDrafts((drafts) => drafts.loaded);
  const queued = useDrafts((drafts) => drafts.entries[id]?.base);
  const query = useRead(getDocument, { id }, { enabled: !isNew || Boolean(queued?.version) });
  const fetched = useMemo(() => query.data && snapshotOf(query.data), [query.data]);
  // Once open, the editor stays, whatever becomes of the page on the server.
  const [opened, setOpened] = useState<Snapshot>();
  const first =
    fetched ?? queued ?? (isNew && { title: "", body: "", folderId: folderId ?? null, version: 0 });
  if (loaded && first && !opened) setOpened(first);

  if (query.data && query.data.ownerId !== user.id) {
    return (
      <Page title={query.data.title}>
        <Empty text="Only its owner can edit this page." />
      </Page>
    );
  }
  if (opened) return <Editor id={id} fetched={fetched ?? opened} line={Number(line) || undefined} />;
  return (
    <Page title="Edit">
      <Loaded query={query}>{() => null}</Loaded>
    </Page>
  );
}
