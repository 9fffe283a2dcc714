import { Annotation, Compartment, Transaction } from "@codemirror/state";
import { EditorView } from "@codemirror/view";
import {
  type ReactNode,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { useColors, useLayout } from "../../../ui/theme.ts";
import type { BodyEditorProps } from "../body-editor.ts";
import { isRefusedPaste } from "../paste.ts";
import { difference, positionOfLine } from "../text-edits.ts";
import { behaviour, runCommand } from "./behaviour.ts";
import { look } from "./look.ts";

const fromElsewhere = Annotation.define<true>();
const theme = new Compartment();

export function CodeMirror({
  value,
  line,
  autoFocus,
  onChange,
  onRefusedPaste,
  onFiles,
  ref,
}: BodyEditorProps): ReactNode {
  const colors = useColors();
  const { gutter } = useLayout();
  const host = useRef<HTMLDivElement>(null);
  const shown = useRef(value);
  const [view, setView] = useState<EditorView>();

  const onTyped = useEffectEvent((text: string) => {
    shown.current = text;
    onChange(text);
  });
  const intercepts = useEffectEvent((data: DataTransfer | null): boolean => {
    // Copying from a spreadsheet also brings a picture of the cells, and then the text is what is meant.
    if (data?.files.length && !(data.getData("text/plain") && data.getData("text/html"))) {
      onFiles([...data.files]);
      return true;
    }
    const refused = data !== null && isRefusedPaste(data.getData("text/plain"), data.getData("text/html"));
    if (refused) onRefusedPaste();
    return refused;
  });
  const open = useEffectEvent((): EditorView => {
    const anchor = positionOfLine(value, line ?? 1);
    const opened = new EditorView({
      parent: host.current ?? undefined,
      doc: value,
      selection: { anchor },
      scrollTo: line ? EditorView.scrollIntoView(anchor, { y: "center" }) : undefined,
      extensions: [
        behaviour,
        theme.of(look(colors, gutter)),
        EditorView.domEventHandlers({
          paste: (event) => intercepts(event.clipboardData),
          drop: (event) => intercepts(event.dataTransfer),
        }),
        EditorView.updateListener.of(({ docChanged, state, transactions }) => {
          if (docChanged && !transactions.some((change) => change.annotation(fromElsewhere)))
            onTyped(state.doc.toString());
        }),
      ],
    });
    if (autoFocus) opened.focus();
    return opened;
  });

  useLayoutEffect(() => {
    const opened = open();
    setView(opened);
    return () => opened.destroy();
  }, []);
  useLayoutEffect(
    () => view?.dispatch({ effects: theme.reconfigure(look(colors, gutter)) }),
    [view, colors, gutter],
  );
  useLayoutEffect(() => {
    if (!view || value === shown.current) return;
    const changes = difference(shown.current, value);
    shown.current = value;
    view.dispatch({ changes, annotations: [fromElsewhere.of(true), Transaction.addToHistory.of(false)] });
  }, [view, value]);
  useImperativeHandle(ref, () => ({
    run: (command) => void (view && runCommand(command)(view)),
    focus: () => view?.focus(),
  }));
  return <div ref={host} style={{ position: "absolute", inset: 0 }} />;
}
