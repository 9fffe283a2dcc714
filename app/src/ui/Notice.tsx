import type { ReactNode } from "react";
import { Stack } from "./Stack.tsx";
import { Text } from "./Text.tsx";
import { radius, space, useColors } from "./theme.ts";

export type Tint = "neutral" | "action" | "ai" | "added" | "danger";

function useTint(tint: Tint): string {
  const colors = useColors();
  return tint === "neutral" ? colors.sidebar : colors[`${tint}Tint`];
}

/** A message in place, with room for an action or two. */
export function Notice({
  tint = "neutral",
  text,
  children,
}: {
  tint?: Tint;
  text: string;
  children?: ReactNode;
}): ReactNode {
  const surface = {
    backgroundColor: useTint(tint),
    borderRadius: radius,
    paddingVertical: space.xs,
  };
  return (
    <Stack row wrap role={tint === "danger" ? "alert" : undefined} style={surface}>
      <Text
        style={{
          flexGrow: 1,
          flexShrink: 1,
          fontSize: 15,
          paddingVertical: space.s,
          paddingHorizontal: space.m,
        }}
      >
        {text}
      </Text>
      {/* The actions wrap together, and their labels then line up with the text. */}
      <Stack row wrap style={{ flexShrink: 1 }}>
        {children}
      </Stack>
    </Stack>
  );
}

/** Shows why an action failed, or nothing. */
export function Problem({ error }: { error: Error | null | undefined }): ReactNode {
  return error ? <Notice tint="danger" text={error.message} /> : null;
}

/** A word for the state of a record. */
export function Badge({ tint = "neutral", label }: { tint?: Tint; label: string }): ReactNode {
  return (
    <Stack
      style={{
        backgroundColor: useTint(tint),
        borderRadius: radius,
        paddingHorizontal: space.s,
        paddingVertical: 2,
      }}
    >
      <Text variant="label" tone={tint === "neutral" ? "secondary" : tint}>
        {label}
      </Text>
    </Stack>
  );
}
