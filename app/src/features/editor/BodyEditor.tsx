import { completeTitle } from "@wiki/contract/links";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ComponentRef, type ReactNode, useImperativeHandle, useRef, useState } from "react";
import { ScrollView, TextInput } from "react-native";
import { useRead } from "../../data/queries.ts";
import { Button, IconButton } from "../../ui/Button.tsx";
import { useColumn } from "../../ui/List.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Text } from "../../ui/Text.tsx";
import { space, typography, useColors } from "../../ui/theme.ts";
import { BODY_LABEL, BODY_PLACEHOLDER, type BodyEditorProps } from "./body-editor.ts";
import { completeLink, linkBeingTyped } from "./commands.ts";
import { isRefusedPaste } from "./paste.ts";
import {
  type Command,
  caret,
  difference,
  lineEnd,
  lineStart,
  positionOfLine,
  type Range,
  replaced,
} from "./text-edits.ts";

/** A native text field lays out all of its text on every key, so it gets a part of a long page. */
const PART = 16_000;

interface Part extends Range {
  /** The whole text that the range is of. */
  of: string;
}

function partAround(of: string, position: number): Part {
  const at = Math.min(position, of.length);
  if (of.length <= 2 * PART) return { of, from: 0, to: of.length };
  return { of, from: lineStart(of, Math.max(0, at - PART / 2)), to: lineEnd(of, at + PART / 2) };
}

export function BodyEditor({
  value,
  line,
  autoFocus,
  onChange,
  onRefusedPaste,
  ref,
}: BodyEditorProps): ReactNode {
  const colors = useColors();
  const column = useColumn();
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const [selection, setSelection] = useState(() => caret(positionOfLine(value, line ?? 1)));
  // The field is told where its cursor is only when we move it. Doing so on every key upsets keyboards.
  const [moved, setMoved] = useState(true);
  const [part, setPart] = useState(() => partAround(value, selection.from));
  if (part.of !== value) setPart(partAround(value, selection.from));
  const text = value.slice(part.from, part.to);
  const inPart = (position: number): number => Math.max(0, Math.min(position - part.from, text.length));
  const selected = { from: inPart(selection.from), to: inPart(selection.to) };

  function change(next: string): void {
    const of = replaced(value, { ...part, insert: next });
    const to = part.from + next.length;
    setPart(next.length > 3 * PART ? partAround(of, to) : { of, from: part.from, to });
    onChange(of);
  }

  function select(range: Range): void {
    setSelection(range);
    setMoved(true);
  }

  function run(command: Command): void {
    const edit = command(text, selected);
    if (!edit) return;
    change(replaced(text, edit));
    select({ from: part.from + edit.select.from, to: part.from + edit.select.to });
  }

  function jumpTo(position: number): void {
    setPart(partAround(value, position));
    select(caret(position));
  }

  useImperativeHandle(ref, () => ({ run, focus: () => input.current?.focus() }));
  const query = linkBeingTyped(text.slice(0, selected.to));
  const percent = (position: number): number => Math.round((100 * position) / value.length);
  return (
    <Stack grow style={column}>
      {text.length < value.length && (
        <Stack row>
          <Text variant="detail" tone="secondary" style={{ flex: 1 }}>
            A long page: showing {percent(part.from)}–{percent(part.to)}%
          </Text>
          <IconButton
            label="Earlier text"
            icon={ChevronUp}
            disabled={part.from === 0}
            onPress={() => jumpTo(part.from)}
          />
          <IconButton
            label="Later text"
            icon={ChevronDown}
            disabled={part.to === value.length}
            onPress={() => jumpTo(part.to)}
          />
        </Stack>
      )}
      <TextInput
        ref={input}
        aria-label={BODY_LABEL}
        placeholder={BODY_PLACEHOLDER}
        placeholderTextColor={colors.secondary}
        multiline
        autoFocus={autoFocus}
        value={text}
        selection={moved ? { start: selected.from, end: selected.to } : undefined}
        onSelectionChange={({
          nativeEvent: {
            selection: { start, end },
          },
        }) => {
          setSelection({ from: part.from + start, to: part.from + end });
          setMoved(false);
        }}
        onChangeText={(next) => {
          setMoved(false);
          // There is no paste event here, but nobody types 100 KB at once.
          if (isRefusedPaste(difference(text, next).insert)) onRefusedPaste();
          else change(next);
        }}
        style={[
          typography.editor,
          { flex: 1, color: colors.text, textAlignVertical: "top", paddingVertical: space.m },
        ]}
      />
      {query !== undefined && <Suggestions query={query} onChoose={(target) => run(completeLink(target))} />}
    </Stack>
  );
}

function Suggestions({ query, onChoose }: { query: string; onChoose(target: string): void }): ReactNode {
  const pages = useRead(completeTitle, { query }, { keepPrevious: true }).data?.items ?? [];
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="always" style={{ flexGrow: 0 }}>
      {pages.map(({ id, target }) => (
        <Button key={id} kind="quiet" label={target} onPress={() => onChoose(target)} />
      ))}
    </ScrollView>
  );
}
