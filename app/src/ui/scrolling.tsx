import { useQueryClient } from "@tanstack/react-query";
import { use, useState } from "react";
import { RefreshControl, type ScrollViewProps } from "react-native";
import { InsideLayer } from "./Layer.tsx";
import { useColors } from "./theme.ts";

export type Scrolling = Pick<
  ScrollViewProps,
  "refreshControl" | "keyboardShouldPersistTaps" | "automaticallyAdjustKeyboardInsets"
>;

/** Props for what scrolls a list or a page. A pull refetches all that is shown, headers and counts too. */
export function useScrolling(): Scrolling {
  const client = useQueryClient();
  const colors = useColors();
  const [refreshing, setRefreshing] = useState(false);
  function refresh(): void {
    setRefreshing(true);
    void client.refetchQueries({ type: "active" }).finally(() => setRefreshing(false));
  }
  return {
    keyboardShouldPersistTaps: "handled",
    // iOS scrolls to the focused field only with this. A sheet rises over the keyboard as a whole.
    automaticallyAdjustKeyboardInsets: !use(InsideLayer),
    refreshControl: (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        tintColor={colors.secondary}
        colors={[colors.action]}
        progressBackgroundColor={colors.card}
      />
    ),
  };
}
