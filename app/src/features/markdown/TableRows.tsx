import { type ReactNode, use } from "react";
import { type TextStyle, View } from "react-native";
import { Sideways } from "../../ui/Sideways.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { useTextScale } from "../../ui/text-size.ts";
import { space, useColors } from "../../ui/theme.ts";
import { Inline } from "./Inline.tsx";
import { ReadingContext, zoomed } from "./reading.ts";
import type { Row } from "./rows.ts";

const CELL = { fontSize: 15, lineHeight: 22 };
const CHARACTER_WIDTH = 8.5;

/** Fills the column, and scrolls sideways when its columns need more. */
export function TableRows({
  table,
  lines,
}: Pick<Extract<Row, { kind: "table" }>, "table" | "lines">): ReactNode {
  const colors = useColors();
  const { zoom } = use(ReadingContext);
  const textScale = useTextScale();
  const widths = table.longest.map(
    (length) => Math.min(Math.max(length, 3), 22) * CHARACTER_WIDTH * zoom * textScale + space.l,
  );
  return (
    <Sideways tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
      <View role="table" style={{ flexGrow: 1, width: widths.reduce((sum, width) => sum + width, 0) }}>
        {lines.map(({ line, cells, isHead }) => (
          <Stack
            key={line}
            row
            role="row"
            align="stretch"
            style={{ borderBottomWidth: 1, borderColor: isHead ? colors.border : colors.divider }}
          >
            {cells.map((text, column) => (
              <View
                key={column}
                role={isHead ? "columnheader" : "cell"}
                style={{ flex: widths[column], paddingVertical: space.s, paddingRight: space.l }}
              >
                <Inline
                  sans
                  bold={isHead}
                  text={text}
                  line={line}
                  style={{
                    ...zoomed(CELL, zoom),
                    textAlign: (table.align[column] || undefined) as TextStyle["textAlign"],
                  }}
                />
              </View>
            ))}
          </Stack>
        ))}
      </View>
    </Sideways>
  );
}
