import { lazy, type ReactNode, Suspense } from "react";
import { Button } from "../../ui/Button.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Empty } from "../../ui/States.tsx";
import type { BodyEditorProps } from "./body-editor.ts";

const CodeMirror = lazy<(props: BodyEditorProps) => ReactNode>(() =>
  import("./codemirror/CodeMirror.tsx").then(
    (loaded) => ({ default: loaded.CodeMirror }),
    () => ({ default: NotLoaded }),
  ),
);

export function BodyEditor(props: BodyEditorProps): ReactNode {
  return (
    <Stack grow style={{ minHeight: 0 }}>
      <Suspense>
        <CodeMirror {...props} />
      </Suspense>
    </Stack>
  );
}

function NotLoaded(): ReactNode {
  return (
    <Empty text="The editor could not be loaded. Check your connection and reload.">
      <Button label="Reload" onPress={() => location.reload()} />
    </Empty>
  );
}
