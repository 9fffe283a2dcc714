import type { Ref } from "react";
import type { PickedFile } from "../../data/files";
import type { Command } from "./text-edits.ts";

export const BODY_LABEL = "Body";
export const BODY_PLACEHOLDER = "Write in Markdown. Type [[ to link a page.";

export interface BodyHandle {
  run(command: Command): void;
  focus(): void;
}

/** What the phone's editor and the browser's have in common. */
export interface BodyEditorProps {
  /** Its lines end in LF. */
  value: string;
  /** Where the cursor starts, counting from 1. */
  line: number | undefined;
  autoFocus: boolean;
  onChange(value: string): void;
  onRefusedPaste(): void;
  /** Files were pasted or dropped, which only a browser can do. */
  onFiles(files: PickedFile[]): void;
  ref: Ref<BodyHandle>;
}
