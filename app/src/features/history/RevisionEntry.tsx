import type { Document } from "@wiki/contract/documents";
import { type Revision, restoreRevision } from "@wiki/contract/history";
import type { ReactNode } from "react";
import { useAction } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { AiByline, PersonByline } from "../../ui/Byline.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { showToast } from "../../ui/Toasts.tsx";
import { GainedAccess } from "../folders/GainedAccess.tsx";
import { useGo } from "../frame/screens.ts";
import { Change } from "./Change.tsx";
import { Entry } from "./Entry.tsx";

interface RevisionProps {
  page: Document;
  revision: Revision;
}

export function RevisionEntry({
  page,
  revision,
  ...toggle
}: RevisionProps & { open: boolean; onToggle(): void }): ReactNode {
  const { version, author, createdAt } = revision;
  return (
    <Entry
      title={`Version ${version}`}
      badge={version === page.version ? "Current" : undefined}
      byline={
        author.kind === "agent" ? (
          <AiByline label={author.label} at={createdAt} />
        ) : (
          <PersonByline name="You" at={createdAt} />
        )
      }
      {...toggle}
    >
      <Change documentId={page.id} firstVersion={version} lastVersion={version} />
      <Actions page={page} revision={revision} />
    </Entry>
  );
}

function Actions({ page, revision: { version, folderId, author } }: RevisionProps): ReactNode {
  const go = useGo();
  const restore = useAction(restoreRevision, { onSuccess: () => showToast(`Restored version ${version}`) });
  const { runId } = author;
  const earlier = version < page.version;
  if (!earlier && !runId) return null;
  return (
    <>
      <GainedAccess from={page.folderId} to={folderId} what="this page if you restore it" />
      <Stack row wrap gap="s">
        {earlier && (
          <Button
            label="Restore this version"
            busy={restore.isPending}
            onPress={() => restore.mutate({ id: page.id, version })}
          />
        )}
        {runId && <Button kind="quiet" label="Open the run" onPress={() => go.push("Run", { id: runId })} />}
      </Stack>
      <Problem error={restore.error} />
    </>
  );
}
