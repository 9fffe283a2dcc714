import { previewUndo, undoRun } from "@wiki/contract/receipts";
import type { Run } from "@wiki/contract/runs";
import type { ReactNode } from "react";
import { useOnline } from "../../data/network.ts";
import { useAction, useRead } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Notice, Problem } from "../../ui/Notice.tsx";
import { Sheet } from "../../ui/Sheet.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Loaded } from "../../ui/States.tsx";
import { Text } from "../../ui/Text.tsx";
import { showToast } from "../../ui/Toasts.tsx";
import { UndoItems } from "./UndoItems.tsx";

export function UndoSheet({ run: { id, status }, onClose }: { run: Run; onClose(): void }): ReactNode {
  const online = useOnline();
  const preview = useRead(previewUndo, { id });
  const undo = useAction(undoRun, {
    onSuccess({ left }) {
      showToast(
        left.length > 0 ? "Undone, except for what is listed under Left alone." : "The run is undone.",
      );
      onClose();
    },
  });
  const running = status === "running";
  const hasEffect = preview.data && (running || preview.data.steps.length > 0);
  const footer = (
    <>
      <Button label="Cancel" onPress={onClose} />
      <Button
        kind="filled"
        danger
        label="Undo this run"
        disabled={!online || !hasEffect}
        busy={undo.isPending}
        onPress={() => undo.mutate({ id })}
      />
    </>
  );
  return (
    <Sheet title="Undo run?" onClose={onClose} footer={footer}>
      {running && <Notice text="This run is still open. Undoing ends it first." />}
      <Loaded query={preview}>
        {({ steps, left }) => (
          <>
            {steps.length === 0 ? (
              <Text>There is nothing here that can be undone.</Text>
            ) : (
              <Stack gap="xs">
                <Text variant="strong" heading={3}>
                  Will be undone
                </Text>
                <UndoItems items={steps} />
              </Stack>
            )}
            {left.length > 0 && (
              <Stack gap="xs">
                <Text variant="strong" heading={3}>
                  Will be left alone
                </Text>
                <UndoItems items={left} />
              </Stack>
            )}
          </>
        )}
      </Loaded>
      <Problem error={undo.error} />
    </Sheet>
  );
}
