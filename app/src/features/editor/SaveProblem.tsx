import { restoreDocument } from "@wiki/contract/documents";
import { type ReactNode, useState } from "react";
import { useSaveQueue } from "../../data/drafts/queue.ts";
import { useAction } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Notice } from "../../ui/Notice.tsx";
import { useGo } from "../frame/screens.ts";
import { ConflictSheet } from "./ConflictSheet.tsx";
import type { OpenPage } from "./useWriting.ts";

/** Why the draft cannot be saved, with the way out. */
export function SaveProblem({ page }: { page: OpenPage }): ReactNode {
  const go = useGo();
  const queue = useSaveQueue();
  const [putOff, setPutOff] = useState<number>();
  // Whether or not that worked, the next save finds out how things stand.
  const restore = useAction(restoreDocument, { onSuccess: page.save, onError: page.save });
  const { entry } = page;
  if (!entry?.problem) return null;
  const { id, problem } = entry;

  async function saveAsNewPage(): Promise<void> {
    const newId = await queue.create(page.content);
    await page.dispatch({ type: "discarded" });
    go.replace("Editor", { id: newId });
  }

  if (problem.kind === "conflict") {
    return (
      <Notice tint="danger" text="This page was changed elsewhere. Your text is kept on this device.">
        <Button kind="quiet" label="Compare" onPress={() => setPutOff(undefined)} />
        {putOff !== problem.theirs.version && (
          <ConflictSheet
            page={page}
            entry={entry}
            theirs={problem.theirs}
            onClose={() => setPutOff(problem.theirs.version)}
          />
        )}
      </Notice>
    );
  }
  return (
    <Notice tint="danger" text={problem.message}>
      {problem.kind === "trashed" && (
        <Button
          kind="quiet"
          label="Restore and save"
          busy={restore.isPending}
          onPress={() => restore.mutate({ id })}
        />
      )}
      {(problem.kind === "trashed" || problem.kind === "page_deleted") && (
        <Button kind="quiet" label="Save as a new page" onPress={saveAsNewPage} />
      )}
    </Notice>
  );
}
