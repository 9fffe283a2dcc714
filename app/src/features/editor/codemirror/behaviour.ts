import {
  autocompletion,
  type CompletionContext,
  type CompletionResult,
  startCompletion,
} from "@codemirror/autocomplete";
import { defaultKeymap, history, historyKeymap } from "@codemirror/commands";
import { defineLanguageFacet, Language } from "@codemirror/language";
import type { Extension } from "@codemirror/state";
import { Decoration, type DecorationSet, EditorView, keymap, placeholder } from "@codemirror/view";
import { GFM, parser } from "@lezer/markdown";
import { completeTitle } from "@wiki/contract/links";
import { api } from "../../../data/api.ts";
import { BODY_LABEL, BODY_PLACEHOLDER } from "../body-editor.ts";
import { completeLink, continueList, linkBeingTyped, wrap } from "../commands.ts";
import type { Command } from "../text-edits.ts";

export function runCommand(command: Command): (view: EditorView) => boolean {
  return (view) => {
    const edit = command(view.state.doc.toString(), view.state.selection.main);
    if (!edit) return false;
    const { select, ...changes } = edit;
    view.dispatch({ changes, selection: { anchor: select.from, head: select.to }, scrollIntoView: true });
    view.focus();
    startCompletion(view);
    return true;
  };
}

async function pagesToLink({ state, pos }: CompletionContext): Promise<CompletionResult | null> {
  const query = linkBeingTyped(state.sliceDoc(state.doc.lineAt(pos).from, pos));
  if (query === undefined) return null;
  // Offline there are no suggestions, and a link can still be typed out.
  const { items } = await api(completeTitle, { query }).catch(() => ({ items: [] }));
  const options = items.map(({ target }) => ({ label: target, apply: runCommand(completeLink(target)) }));
  return { from: pos - query.length, filter: false, options };
}

const ownDirection = Decoration.line({ attributes: { dir: "auto" } });

function eachLineInItsDirection({ state, viewport }: EditorView): DecorationSet {
  const starts: number[] = [];
  for (let at = viewport.from; at <= viewport.to; at = state.doc.lineAt(at).to + 1)
    starts.push(state.doc.lineAt(at).from);
  return Decoration.set(starts.map((start) => ownDirection.range(start)));
}

export const behaviour: Extension = [
  // The bare parser: @codemirror/lang-markdown would bring HTML, CSS and JavaScript parsers along.
  new Language(defineLanguageFacet(), parser.configure(GFM)),
  history(),
  autocompletion({ override: [pagesToLink], icons: false, interactionDelay: 0 }),
  keymap.of([
    { key: "Mod-b", run: runCommand(wrap("**")) },
    { key: "Mod-i", run: runCommand(wrap("_")) },
    { key: "Enter", run: runCommand(continueList) },
    ...defaultKeymap,
    ...historyKeymap,
  ]),
  placeholder(BODY_PLACEHOLDER),
  EditorView.lineWrapping,
  EditorView.perLineTextDirection.of(true),
  EditorView.decorations.of(eachLineInItsDirection),
  EditorView.contentAttributes.of({
    "aria-label": BODY_LABEL,
    tabindex: "0",
    spellcheck: "true",
    autocorrect: "on",
    autocapitalize: "sentences",
  }),
];
