import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { Stack } from "../../ui/Stack.tsx";
import { useScrolling } from "../../ui/scrolling";
import { Text } from "../../ui/Text.tsx";
import { space } from "../../ui/theme.ts";
import { Screen } from "./Screen.tsx";

/** The frame of a screen that stands outside the app's navigation, such as Sign in. */
export function PlainPage({
  title,
  width = 380,
  children,
}: {
  title: string;
  width?: number;
  children: ReactNode;
}): ReactNode {
  return (
    <Screen title={title}>
      <ScrollView
        {...useScrolling()}
        contentContainerStyle={{ flexGrow: 1, justifyContent: "center", padding: space.xl }}
      >
        <Stack gap="l" style={{ width: "100%", maxWidth: width, alignSelf: "center" }}>
          <Text variant="label" tone="secondary">
            Workspace Wiki
          </Text>
          <Text variant="heading1" heading={1}>
            {title}
          </Text>
          {children}
        </Stack>
      </ScrollView>
    </Screen>
  );
}
