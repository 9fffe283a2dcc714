import type { ReactNode } from "react";
import { Later, laterChunk } from "../../ui/later-chunk.tsx";
import { Stack } from "../../ui/Stack.tsx";
import type { BodyEditorProps } from "./body-editor.ts";

export const editorChunk = laterChunk(() => import("./codemirror/CodeMirror.tsx"));

export function BodyEditor(props: BodyEditorProps): ReactNode {
  return (
    <Stack grow style={{ minHeight: 0 }}>
      <Later chunk={editorChunk} pick={(loaded) => loaded.CodeMirror} props={props} />
    </Stack>
  );
}
