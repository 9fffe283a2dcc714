import { getRevision, type PastContent } from "@wiki/contract/history";
import type { ReactNode } from "react";
import { useRead } from "../../data/queries.ts";
import { Diff } from "../../ui/Diff.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Loaded } from "../../ui/States.tsx";
import { Text } from "../../ui/Text.tsx";
import { placeName, useFolders } from "../folders/useFolders.ts";

interface ChangeProps {
  documentId: string;
  firstVersion: number;
  lastVersion: number;
}

/** What happened to a page from just before `firstVersion` up to `lastVersion`. */
export function Change({ documentId: id, firstVersion, lastVersion }: ChangeProps): ReactNode {
  const earlier = useRead(getRevision, { id, version: Math.max(0, firstVersion - 1) });
  const later = useRead(getRevision, { id, version: lastVersion });
  return (
    <Loaded query={earlier}>
      {(before) => (
        <Loaded query={later}>
          {(after) =>
            after.version === 0 ? (
              <Text tone="secondary">This change is no longer in the page's history.</Text>
            ) : (
              <Comparison before={before.version === 0 ? { ...after, body: "" } : before} after={after} />
            )
          }
        </Loaded>
      )}
    </Loaded>
  );
}

export function Comparison({ before, after }: { before: PastContent; after: PastContent }): ReactNode {
  const folders = useFolders();
  return (
    <Stack gap="s">
      {before.title !== after.title && (
        <Text tone="secondary">
          Renamed from “{before.title}” to “{after.title}”.
        </Text>
      )}
      {before.folderId !== after.folderId && (
        <Text tone="secondary">
          Moved from {placeName(folders, before.folderId)} to {placeName(folders, after.folderId)}.
        </Text>
      )}
      <Diff before={before.body} after={after.body} />
    </Stack>
  );
}
