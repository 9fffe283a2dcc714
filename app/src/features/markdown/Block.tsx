import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { memo, type ReactNode, use } from "react";
import { Platform, View } from "react-native";
import { Icon } from "../../ui/Icon.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Text } from "../../ui/Text.tsx";
import { useTextScale } from "../../ui/text-size.ts";
import { radius, space, typography, useColors } from "../../ui/theme.ts";
import { Inline, SourceLine } from "./Inline.tsx";
import { ReadingContext, zoomed } from "./reading.ts";
import type { Frame, Row } from "./rows.ts";
import { TableRows } from "./TableRows.tsx";

const MINOR_HEADING = { fontSize: 20, lineHeight: 28 };
const CODE = { fontSize: 14, lineHeight: 22 };
const WARNINGS = /^(warning|caution|danger|error|failure|bug|attention)$/;
const STARTS_RIGHT_TO_LEFT = /^\P{L}*[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u;
const SUCCESSES = /^(tip|hint|success|check|done)$/;

/** One row of a page, inside its quotes and list items. `before` is the row above it. */
export const Block = memo(function Block({ row, before }: { row: Row; before: Row | undefined }): ReactNode {
  const { zoom, onTouchLine } = use(ReadingContext);
  const listGap = row.frames.some((frame) => frame.kind === "item" && frame.marker) ? space.xs : 0;
  const gap =
    (!before ? 0 : row.joined ? listGap : row.kind === "heading" ? space.xxl : space.l) * Math.sqrt(zoom);
  // The gap lies inside the quotes that this row shares with the one above, so that their bars run on.
  const shared =
    row.frames.findLastIndex((frame, depth) => frame.kind === "quote" && frame === before?.frames[depth]) + 1;
  const mirrored = "text" in row && row.kind !== "code" && STARTS_RIGHT_TO_LEFT.test(row.text);
  const nest = (depth: number): ReactNode => {
    const frame = row.frames[depth];
    const inner = frame ? (
      <Framed frame={frame} mirrored={mirrored}>
        {nest(depth + 1)}
      </Framed>
    ) : (
      <Content row={row} />
    );
    return depth === shared ? <View style={{ paddingTop: gap }}>{inner}</View> : inner;
  };
  const touch = (): void => onTouchLine?.(row.line, false);
  return (
    <View {...(Platform.OS === "web" ? { onPointerDown: touch } : { onTouchStart: touch })}>{nest(0)}</View>
  );
});

/** `mirrored` puts the bar or marker on the right, where right-to-left text starts. */
function Framed({
  frame,
  mirrored,
  children,
}: {
  frame: Frame;
  mirrored: boolean;
  children: ReactNode;
}): ReactNode {
  const colors = useColors();
  const { zoom } = use(ReadingContext);
  const textScale = useTextScale();
  if (frame.kind === "quote") {
    const { callout } = frame;
    const tone =
      callout && (WARNINGS.test(callout) ? "danger" : SUCCESSES.test(callout) ? "added" : "action");
    const tinted = tone && {
      backgroundColor: colors[`${tone}Tint`],
      borderColor: colors[tone],
      paddingHorizontal: space.l,
      paddingVertical: space.xs,
    };
    return (
      <View
        style={[
          { borderColor: colors.border },
          mirrored
            ? { borderRightWidth: 3, paddingRight: space.l }
            : { borderLeftWidth: 3, paddingLeft: space.l },
          tinted || undefined,
        ]}
      >
        {children}
      </View>
    );
  }
  const { marker } = frame;
  const done = marker === "[x]";
  return (
    <Stack align="flex-start" style={{ flexDirection: mirrored ? "row-reverse" : "row" }}>
      <Stack
        justify="center"
        align={mirrored ? "flex-end" : "flex-start"}
        style={{
          minWidth: 28 * Math.sqrt(zoom),
          [mirrored ? "paddingLeft" : "paddingRight"]: space.xs,
          height: typography.prose.lineHeight * zoom * textScale,
        }}
      >
        {marker.startsWith("[") ? (
          <View role="img" aria-label={done ? "Done" : "To do"}>
            <Icon glyph={done ? SquareCheck : Square} size={18 * zoom} />
          </View>
        ) : (
          <Text variant="prose" tone="secondary" style={zoomed(typography.prose, zoom)}>
            {marker}
          </Text>
        )}
      </Stack>
      <Stack grow>{children}</Stack>
    </Stack>
  );
}

function Content({ row }: { row: Row }): ReactNode {
  const colors = useColors();
  const { zoom } = use(ReadingContext);
  switch (row.kind) {
    case "text":
      return <Inline text={row.text} line={row.line} style={zoomed(typography.prose, zoom)} />;
    case "callout":
      return (
        <Inline
          sans
          bold
          text={row.text}
          line={row.line}
          style={zoomed({ ...typography.row, lineHeight: 28 }, zoom)}
        />
      );
    case "property":
      return (
        <Inline
          sans
          tone="secondary"
          text={row.text}
          line={row.line}
          style={zoomed({ fontSize: 14, lineHeight: 22 }, zoom)}
        />
      );
    case "heading": {
      const size = [typography.heading1, typography.heading2][row.level - 1] ?? MINOR_HEADING;
      return (
        <Inline
          bold
          heading={Math.min(6, row.level + 1) as 2}
          text={row.text}
          line={row.line}
          style={zoomed(size, zoom)}
        />
      );
    }
    case "rule":
      return <View style={{ height: 1, marginVertical: space.m, backgroundColor: colors.divider }} />;
    case "table":
      return <TableRows table={row.table} lines={row.lines} />;
    case "code": {
      const top = row.first && {
        borderTopLeftRadius: radius,
        borderTopRightRadius: radius,
        paddingTop: space.m,
      };
      const bottom = row.last && {
        borderBottomLeftRadius: radius,
        borderBottomRightRadius: radius,
        paddingBottom: space.m,
      };
      return (
        <View style={[{ backgroundColor: colors.sidebar, paddingHorizontal: space.l }, top, bottom]}>
          {row.text.split("\n").map((text, offset) => (
            <Text key={offset} variant="code" selectable={Platform.OS === "web"} style={zoomed(CODE, zoom)}>
              <SourceLine line={row.line + offset} passage={() => text}>
                {text || "\n"}
              </SourceLine>
            </Text>
          ))}
        </View>
      );
    }
  }
}
