import { parseBlocks } from "@wiki/contract/markdown/parser";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { Block } from "./Block.tsx";
import { ReadingContext } from "./reading.ts";
import { toRows } from "./rows.ts";

/** Draws a short text whole. A page goes through the reader, which draws only what is in view. */
export function Markdown({ text, zoom = 1 }: { text: string; zoom?: number }): ReactNode {
  const { rows, reading } = useMemo(() => {
    const blocks = parseBlocks(text);
    return { rows: toRows(blocks), reading: { env: blocks.env, zoom } };
  }, [text, zoom]);
  return (
    <ReadingContext value={reading}>
      <View>
        {rows.map((row, index) => (
          <Block key={row.id} row={row} before={rows[index - 1]} />
        ))}
      </View>
    </ReadingContext>
  );
}
