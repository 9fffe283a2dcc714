import { HighlightStyle, syntaxHighlighting } from "@codemirror/language";
import type { Extension } from "@codemirror/state";
import { EditorView } from "@codemirror/view";
import { tags } from "@lezer/highlight";
import type { Palette } from "../../../ui/palette.ts";
import { browserTextScale } from "../../../ui/text-size.ts";
import { floatingShadow, radius, space, typography, widths } from "../../../ui/theme.ts";

const px = (...lengths: number[]): string => lengths.map((length) => `${length}px`).join(" ");

export function look(colors: Palette, gutter: number): Extension {
  const { fontFamily, fontSize, lineHeight } = typography.editor;
  const theme = EditorView.theme({
    "&": { height: "100%", color: colors.text, fontSize: px(fontSize * browserTextScale) },
    "&.cm-focused, .cm-content:focus-visible": { outline: "none" },
    ".cm-scroller": { fontFamily, lineHeight: px(lineHeight * browserTextScale), overflow: "auto" },
    ".cm-content": {
      maxWidth: px(widths.column + 2 * gutter),
      margin: "0 auto",
      padding: px(space.l, gutter, space.huge),
      caretColor: colors.action,
    },
    ".cm-line": { padding: 0 },
    ".cm-placeholder": { color: colors.secondary },
    ".cm-tooltip": {
      overflow: "hidden",
      border: `1px solid ${colors.divider}`,
      borderRadius: px(radius),
      backgroundColor: colors.card,
      boxShadow: floatingShadow,
    },
    ".cm-tooltip.cm-tooltip-autocomplete > ul": { fontFamily: typography.row.fontFamily, maxHeight: "16em" },
    ".cm-tooltip.cm-tooltip-autocomplete > ul > li": { padding: px(space.m) },
    ".cm-tooltip-autocomplete ul li[aria-selected]": { background: colors.actionTint, color: colors.action },
  });
  const marks = HighlightStyle.define([
    { tag: [tags.heading, tags.strong], fontWeight: "bold" },
    { tag: tags.emphasis, fontStyle: "italic" },
    { tag: tags.strikethrough, textDecoration: "line-through" },
    { tag: [tags.link, tags.url], color: colors.action },
    { tag: [tags.processingInstruction, tags.contentSeparator, tags.quote], color: colors.secondary },
  ]);
  return [theme, syntaxHighlighting(marks)];
}
