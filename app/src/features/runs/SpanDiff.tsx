import { getSpan, type Span } from "@wiki/contract/receipts";
import type { ReactNode } from "react";
import { useRead } from "../../data/queries.ts";
import { Diff } from "../../ui/Diff.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Loaded } from "../../ui/States.tsx";
import { Text } from "../../ui/Text.tsx";

export function SpanDiff({ documentId, ...span }: Span & { documentId: string }): ReactNode {
  return (
    <Loaded query={useRead(getSpan, { id: documentId, ...span })}>
      {({ before, after }) =>
        !before && span.firstVersion > 1 ? (
          <Text tone="secondary">The page's history was purged, so this change cannot be shown.</Text>
        ) : (
          <Stack gap="xs">
            {before && before.title !== after.title && (
              <Text tone="secondary">{`Renamed from “${before.title}”`}</Text>
            )}
            {before && before.folderId !== after.folderId && (
              <Text tone="secondary">Moved to another folder</Text>
            )}
            <Diff before={before?.body ?? ""} after={after.body} />
          </Stack>
        )
      }
    </Loaded>
  );
}
