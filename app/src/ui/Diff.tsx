import { type ReactNode, useMemo, useState } from "react";
import { Button } from "./Button.tsx";
import { type DiffLine, diffLines } from "./diff-lines.ts";
import { Stack } from "./Stack.tsx";
import { Span, Text } from "./Text.tsx";
import { useTextScale } from "./text-size.ts";
import { radius, space, useColors } from "./theme.ts";

const LINES_AT_A_TIME = 200;

export function Diff({ before, after }: { before: string; after: string }): ReactNode {
  const colors = useColors();
  const lines = useMemo(() => diffLines(before, after), [before, after]);
  const [shown, setShown] = useState(LINES_AT_A_TIME);
  if (before === after) return <Text tone="secondary">The text is the same.</Text>;
  return (
    <Stack
      style={{
        borderWidth: 1,
        borderColor: colors.divider,
        borderRadius: radius,
        backgroundColor: colors.card,
        overflow: "hidden",
      }}
    >
      {lines.slice(0, shown).map((line, index) => (
        <Line key={index} line={line} />
      ))}
      {lines.length > shown && (
        <Button kind="quiet" label="Show more lines" onPress={() => setShown(shown + LINES_AT_A_TIME)} />
      )}
    </Stack>
  );
}

function Line({ line }: { line: DiffLine }): ReactNode {
  const colors = useColors();
  const textScale = useTextScale();
  if (line.kind === "gap") {
    return (
      <Text
        variant="detail"
        tone="secondary"
        style={{ paddingHorizontal: space.m, paddingVertical: space.xs, backgroundColor: colors.sidebar }}
      >
        {line.count.toLocaleString("en")} unchanged lines
      </Text>
    );
  }
  const { sign, tone, tint } = (
    {
      same: { sign: "", tone: "secondary", tint: undefined },
      added: { sign: "+", tone: "added", tint: colors.addedTint },
      removed: { sign: "−", tone: "danger", tint: colors.dangerTint },
    } as const
  )[line.kind];
  return (
    <Stack
      row
      align="flex-start"
      style={{ backgroundColor: tint, paddingHorizontal: space.s, paddingVertical: 2 }}
    >
      <Text variant="code" tone={tone} style={{ width: space.l * textScale }}>
        {sign}
      </Text>
      <Text variant="code" tone={tint ? "text" : "secondary"} selectable style={{ flex: 1, minHeight: 20 }}>
        {line.parts.map(({ text, changed }, index) => (
          <Span key={index} style={changed && { backgroundColor: `${colors[tone]}33` }}>
            {text}
          </Span>
        ))}
      </Text>
    </Stack>
  );
}
