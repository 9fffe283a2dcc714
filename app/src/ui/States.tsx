import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { Button } from "./Button.tsx";
import { type Glyph, Icon } from "./Icon.tsx";
import { Notice } from "./Notice.tsx";
import { Stack } from "./Stack.tsx";
import { Text } from "./Text.tsx";
import { radius, space, useColors } from "./theme.ts";

const PLACEHOLDERS_AFTER_MS = 300;

/** One sentence and one action. */
export function Empty({
  icon,
  text,
  children,
}: {
  icon?: Glyph;
  text: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Stack gap="l" align="center" style={{ paddingVertical: space.huge }}>
      {icon && <Icon glyph={icon} size={32} />}
      <Text tone="secondary" style={{ textAlign: "center", maxWidth: 380 }}>
        {text}
      </Text>
      {children}
    </Stack>
  );
}

export interface Fetching<Data> {
  data: Data | undefined;
  error: (Error & { code?: string }) | null;
  refetch(): unknown;
}

/** Shows what is cached; failing that, the error or placeholders. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Fetching<Data>;
  children(data: Data): ReactNode;
}): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Placeholders />;
  // Trying again mends neither a missing record nor a bad id in the screen's URL.
  if (query.error.code === "invalid" && query.error.message.startsWith("id:"))
    return <Notice text="This link is cut off or mistyped." />;
  if (query.error.code === "not_found") return <Notice text={query.error.message} />;
  return (
    <Notice text={query.error.message}>
      <Button label="Try again" kind="quiet" onPress={() => query.refetch()} />
    </Notice>
  );
}

function Placeholders(): ReactNode {
  const colors = useColors();
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), PLACEHOLDERS_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!due) return null;
  return (
    <Stack gap="xl" role="progressbar" aria-label="Loading" style={{ paddingVertical: space.l }}>
      {(["70%", "45%", "60%"] as const).map((width) => (
        <View
          key={width}
          style={{ width, height: 18, borderRadius: radius, backgroundColor: colors.divider }}
        />
      ))}
    </Stack>
  );
}
