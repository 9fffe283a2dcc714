import { type Document, getDocument } from "@wiki/contract/documents";
import { listRevisions, listSetAside, purgeHistory } from "@wiki/contract/history";
import { type ReactNode, useMemo, useState } from "react";
import { useAction, useList, useRead } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { PersonByline } from "../../ui/Byline.tsx";
import { Confirm } from "../../ui/Confirm.tsx";
import { List } from "../../ui/List.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Loaded } from "../../ui/States.tsx";
import { Text } from "../../ui/Text.tsx";
import { Page } from "../frame/Page.tsx";
import type { ScreenProps } from "../frame/screens.ts";
import { Change } from "./Change.tsx";
import { Entry } from "./Entry.tsx";
import { RevisionEntry } from "./RevisionEntry.tsx";
import { SetAsideDraft } from "./SetAsideDraft.tsx";

/** With `from`, it opens on all that changed after that version, up to `to` or to now. */
export function HistoryScreen({ route: { params } }: ScreenProps<"History">): ReactNode {
  const { id } = params;
  const page = useRead(getDocument, { id });
  const [purging, setPurging] = useState(false);
  return (
    <Page
      title="History"
      fill={page.data !== undefined}
      actions={
        page.data && (
          <Button
            kind="quiet"
            danger
            label="Purge"
            aria-label="Purge history"
            onPress={() => setPurging(true)}
          />
        )
      }
    >
      <Loaded query={page}>
        {(loaded) => <Timeline page={loaded} from={versionIn(params.from)} to={versionIn(params.to)} />}
      </Loaded>
      {purging && <Purge id={id} onClose={() => setPurging(false)} />}
    </Page>
  );
}

function Timeline({
  page,
  from,
  to = page.version,
}: {
  page: Document;
  from?: number;
  to?: number;
}): ReactNode {
  const revisions = useList(listRevisions, { id: page.id });
  const drafts = useRead(listSetAside, { id: page.id }).data?.items;
  const [openId, setOpenId] = useState(from === undefined ? String(to) : undefined);
  const entries = useMemo(
    () =>
      revisions.data &&
      [
        ...revisions.data.map((revision) => ({
          revision,
          id: String(revision.version),
          createdAt: revision.createdAt,
        })),
        ...(drafts ?? []).map((draft) => ({ ...draft, revision: undefined })),
      ].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
    [revisions.data, drafts],
  );
  const header = (
    <Stack gap="m">
      <Text variant="heading2" numberOfLines={2}>
        {page.title}
      </Text>
      {from !== undefined && (
        <>
          <Text variant="strong" heading={2}>
            What changed
          </Text>
          <Change documentId={page.id} firstVersion={from + 1} lastVersion={to} />
          <Text variant="strong" heading={2}>
            All versions
          </Text>
        </>
      )}
    </Stack>
  );
  return (
    <List
      query={{ ...revisions, data: entries }}
      header={header}
      extraData={`${openId} ${page.version}`}
      renderItem={(entry) => {
        const open = entry.id === openId;
        const toggle = { open, onToggle: () => setOpenId(open ? undefined : entry.id) };
        return entry.revision ? (
          <RevisionEntry page={page} revision={entry.revision} {...toggle} />
        ) : (
          <Entry
            title="Draft set aside"
            byline={<PersonByline name="You" at={entry.createdAt} />}
            {...toggle}
          >
            <SetAsideDraft page={page} draftId={entry.id} />
          </Entry>
        );
      }}
    />
  );
}

function Purge({ id, onClose }: { id: string; onClose(): void }): ReactNode {
  const purge = useAction(purgeHistory, { onSuccess: onClose });
  return (
    <Confirm
      title="Purge this page's history?"
      message="The page stays as it is now. Its earlier versions and drafts are erased, and runs that changed it can no longer be undone here."
      verb="Purge history"
      action={purge}
      onConfirm={() => purge.mutate({ id })}
      onClose={onClose}
    />
  );
}

function versionIn(parameter: string | undefined): number | undefined {
  return parameter && /^\d{1,9}$/.test(parameter) ? Number(parameter) : undefined;
}
