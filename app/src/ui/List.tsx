import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { type ReactElement, type ReactNode, type RefObject, useEffect, useMemo, useRef } from "react";
import { View } from "react-native";
import { type Fetching, Loaded } from "./States.tsx";
import { useScrolling } from "./scrolling";
import { useSteadyScroll } from "./steady-scroll.ts";
import { type Space, space, useLayout, widths } from "./theme.ts";

export interface Paging<Item> extends Fetching<Item[]> {
  loadMore?(): void;
}

interface ListProps<Item> {
  query: Paging<Item>;
  renderItem(item: Item, index: number): ReactNode;
  header?: ReactElement;
  empty?: ReactNode;
  gap?: Space;
  itemHeight?: number;
  gutter?: number;
  /** Whatever `renderItem` reads besides its item, so that rows redraw when it changes. */
  extraData?: unknown;
  /** The id of an item to scroll to, once. Pages are loaded until it is found. */
  reveal?: string;
}

/** A long list that fills its parent, draws only what is near, and asks for pages as it scrolls. */
export function List<Item extends { id: string }>({
  query,
  renderItem,
  header,
  empty,
  gap,
  itemHeight = 56,
  gutter,
  extraData,
  reveal,
}: ListProps<Item>): ReactNode {
  const layout = useLayout();
  const column = useColumn(gutter ?? layout.gutter);
  const redrawOn = useMemo(() => [extraData, column.maxWidth], [extraData, column.maxWidth]);
  const list = useReveal(query, reveal);
  return (
    <LegendList
      ref={list}
      {...useSteadyScroll()}
      {...useScrolling()}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingBottom: space.huge }}
      data={query.data ?? []}
      extraData={redrawOn}
      keyExtractor={(item) => item.id}
      estimatedItemSize={itemHeight}
      recycleItems={false}
      onEndReached={query.loadMore}
      onEndReachedThreshold={2}
      renderItem={({ item, index }) => (
        <View style={[column, gap && { paddingBottom: space[gap] }]}>{renderItem(item, index)}</View>
      )}
      // On the web the header's wrapper is a block, in which `alignSelf` does not centre.
      ListHeaderComponentStyle={{ display: "flex", flexDirection: "column" }}
      ListHeaderComponent={header && <View style={[column, { paddingBottom: space.m }]}>{header}</View>}
      ListEmptyComponent={
        <View style={column}>
          <Loaded query={query}>{() => empty}</Loaded>
        </View>
      }
    />
  );
}

function useReveal(
  { data, loadMore }: Paging<{ id: string }>,
  id: string | undefined,
): RefObject<LegendListRef | null> {
  const list = useRef<LegendListRef>(null);
  const revealed = useRef<string>(undefined);
  useEffect(() => {
    if (!data || !id || revealed.current === id) return;
    const index = data.findIndex((item) => item.id === id);
    if (index < 0) return void loadMore?.();
    revealed.current = id;
    void list.current?.scrollToIndex({ index, animated: false });
  }, [data, loadMore, id]);
  return list;
}

/** The centred column that a screen's header and content share. */
export function useColumn(gutter?: number): {
  width: "100%";
  maxWidth: number;
  alignSelf: "center";
  paddingHorizontal: number;
} {
  const layout = useLayout();
  const paddingHorizontal = gutter ?? layout.gutter;
  return {
    width: "100%",
    maxWidth: widths.column + 2 * paddingHorizontal,
    alignSelf: "center",
    paddingHorizontal,
  };
}
