import type { Document } from "@wiki/contract/documents";
import { getSetAside, restoreSetAside } from "@wiki/contract/history";
import type { ReactNode } from "react";
import { useAction, useRead } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Loaded } from "../../ui/States.tsx";
import { Text } from "../../ui/Text.tsx";
import { showToast } from "../../ui/Toasts.tsx";
import { GainedAccess } from "../folders/GainedAccess.tsx";
import { Comparison } from "./Change.tsx";

export function SetAsideDraft({ page, draftId }: { page: Document; draftId: string }): ReactNode {
  const input = { id: page.id, draftId };
  const restore = useAction(restoreSetAside, { onSuccess: () => showToast("Restored your draft") });
  return (
    <Loaded query={useRead(getSetAside, input)}>
      {(draft) => (
        <>
          <Text tone="secondary">
            You kept the other side of a conflict. Restoring your draft would change this:
          </Text>
          <Comparison before={page} after={draft} />
          <GainedAccess from={page.folderId} to={draft.folderId} what="this page if you restore it" />
          <Button
            label="Restore this draft"
            busy={restore.isPending}
            onPress={() => restore.mutate(input)}
            style={{ alignSelf: "flex-start" }}
          />
          <Problem error={restore.error} />
        </>
      )}
    </Loaded>
  );
}
