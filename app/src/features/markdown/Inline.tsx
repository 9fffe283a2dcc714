import { attachmentNameOf, imageTypeOf, isRemote } from "@wiki/contract/attachments";
import { parseInline, plainText, wikilinkOf } from "@wiki/contract/markdown/parser";
import { type ReactNode, use, useMemo } from "react";
import { Linking, Platform, type TextStyle } from "react-native";
import { fonts } from "../../ui/font-files.ts";
import { pressedByKeys } from "../../ui/keyboard";
import { Stack } from "../../ui/Stack.tsx";
import { Span, Text, type TextProps } from "../../ui/Text.tsx";
import { useColors } from "../../ui/theme.ts";
import { downloadAttachment } from "../attachments/download.ts";
import { Picture } from "./Picture.tsx";
import { type Reading, ReadingContext } from "./reading.ts";

type Token = ReturnType<typeof parseInline>[number];

interface Piece {
  text: string;
  bold?: boolean;
  italic?: boolean;
  struck?: boolean;
  code?: boolean;
  open?: () => void;
}

/** Text, as the pieces of each source line, or an image. */
type Stretch = { offset: number; pieces: Piece[] }[] | { source: string; alt: string };

const OPENS = /^(https?|mailto):/i;
/** A heading of this page, or a page in some folder. The editor links an attached `.md` file by its name alone. */
const PLAINLY_A_PAGE = /^$|\/[^/]*\.md$/i;
const IS_FILE = /\.(?!md$)[a-z][a-z\d]{1,4}$/i;

interface InlineProps extends Omit<TextProps, "children" | "style"> {
  text: string;
  line: number;
  style: TextStyle;
  bold?: boolean;
  /** Set in Inter, as tables and front matter are. */
  sans?: boolean;
}

export function Inline({ text, line, style, bold, sans, ...props }: InlineProps): ReactNode {
  const reading = use(ReadingContext);
  const colors = useColors();
  const stretches = useMemo(() => stretchesOf(parseInline(text, reading.env), reading), [text, reading]);
  const styleOf = (piece: Piece): TextStyle => ({
    fontFamily: piece.code
      ? fonts.mono
      : fontOf(Boolean(bold || piece.bold), Boolean(piece.italic), Boolean(sans)),
    fontStyle: sans && piece.italic ? "italic" : undefined,
    textDecorationLine: piece.struck ? "line-through" : piece.open ? "underline" : undefined,
    ...(piece.code && { fontSize: (style.fontSize ?? 0) * 0.85, backgroundColor: colors.sidebar }),
  });
  const parts = stretches.map((stretch, index) =>
    Array.isArray(stretch) ? (
      <Text key={index} variant="prose" selectable={Platform.OS === "web"} {...props} style={style}>
        {stretch.map(({ offset, pieces }) => (
          <SourceLine
            key={offset}
            line={line + offset}
            passage={() => plainText(parseInline(text, reading.env))}
          >
            {pieces.map((piece, at) => (
              <Span
                key={at}
                style={styleOf(piece)}
                {...(piece.open && {
                  role: "link",
                  tone: "action",
                  onPress: piece.open,
                  ...pressedByKeys(piece.open),
                })}
              >
                {piece.text}
              </Span>
            ))}
          </SourceLine>
        ))}
      </Text>
    ) : (
      <Picture key={index} {...stretch} />
    ),
  );
  return parts.length === 1 ? parts[0] : <Stack gap="s">{parts}</Stack>;
}

/** Marks the source line of its text, so that a double tap can open the editor right there. */
export function SourceLine({
  line,
  passage,
  children,
}: {
  line: number;
  passage(): string;
  children: ReactNode;
}): ReactNode {
  const { onTouchLine, onQuote } = use(ReadingContext);
  const touch = (): void => onTouchLine?.(line, true);
  const handlers =
    Platform.OS === "web"
      ? { onPointerDown: touch }
      : { onPressIn: touch, onLongPress: () => onQuote?.(passage()), suppressHighlighting: true };
  return <Span {...handlers}>{children}</Span>;
}

function fontOf(bold: boolean, italic: boolean, sans: boolean): string {
  if (sans) return bold ? fonts.sansBold : fonts.sans;
  if (bold) return italic ? fonts.serifBoldItalic : fonts.serifBold;
  return italic ? fonts.serifItalic : fonts.serif;
}

function stretchesOf(tokens: Token[], reading: Reading): Stretch[] {
  const stretches: Stretch[] = [];
  const depth = { strong: 0, em: 0, s: 0 };
  let open: Piece["open"];
  let offset = 0;

  function write(text: string, more?: Partial<Piece>): void {
    const last = stretches.at(-1);
    if (!Array.isArray(last) && text.trim() === "") return;
    const lines = Array.isArray(last) ? last : [];
    if (lines !== last) stretches.push(lines);
    if (lines.at(-1)?.offset !== offset) lines.push({ offset, pieces: [] });
    lines.at(-1)?.pieces.push({
      text,
      bold: depth.strong > 0,
      italic: depth.em > 0,
      struck: depth.s > 0,
      open,
      ...more,
    });
  }

  for (const token of tokens) {
    if (token.tag in depth) depth[token.tag as keyof typeof depth] += token.nesting;
    else if (token.tag === "a")
      open = token.nesting === 1 ? openerOf(String(token.attrGet("href")), reading) : undefined;
    else if (token.type === "image")
      stretches.push({ source: String(token.attrGet("src")), alt: plainText(token.children ?? []) });
    else if (token.type === "wikilink") {
      const { target, heading, label, embeds } = wikilinkOf(token);
      if (embeds && imageTypeOf(target)) stretches.push({ source: encodeURI(target), alt: target });
      else
        write(label, {
          open:
            (embeds || !reading.openPage) && IS_FILE.test(target)
              ? openerOf(encodeURI(target), reading)
              : reading.openPage && (() => reading.openPage?.(target, heading)),
        });
    } else if (token.type.endsWith("break")) {
      write(token.type === "hardbreak" ? "\n" : " ");
      offset += 1;
    } else write(token.content, { code: token.type === "code_inline" });
  }
  return stretches;
}

function openerOf(
  href: string,
  { openPage, openAddress = (url) => void Linking.openURL(url), documentId }: Reading,
): Piece["open"] {
  if (isRemote(href)) return OPENS.test(href) ? () => openAddress(href) : undefined;
  const [path = "", heading] = href.split("#");
  // A recipient follows no links to pages, so what is not plainly one may be a file.
  if (IS_FILE.test(path) || (!openPage && !PLAINLY_A_PAGE.test(path))) {
    const ifMissing = IS_FILE.test(path)
      ? undefined
      : "That link leads to something that is not part of this share.";
    return documentId
      ? () => void downloadAttachment(documentId, attachmentNameOf(path), ifMissing)
      : undefined;
  }
  return (
    openPage &&
    (() => openPage(path.split("/").map(attachmentNameOf).join("/"), heading && attachmentNameOf(heading)))
  );
}
