import { type RefObject, useLayoutEffect } from "react";
import type { Growing, GrowingProps } from "./growing.ts";

export function useGrowing(
  input: RefObject<unknown>,
  { least, most, value, multiline }: Growing,
): GrowingProps {
  useLayoutEffect(() => {
    if (multiline) resize(input.current as HTMLElement, value ? most : 0);
  }, [input, most, value, multiline]);
  return {
    minHeight: least,
    onLayout: multiline ? () => resize(input.current as HTMLElement | null, value ? most : 0) : undefined,
  };
}

/** A textarea never reports less than its own height, so it is measured while collapsed. */
function resize(field: HTMLElement | null, most: number): void {
  if (!field?.parentElement || field.clientWidth === 0) return;
  const { parentElement: holder, scrollTop } = field;
  // The room stays taken meanwhile, or the page would lose its scroll position.
  holder.style.minHeight = `${holder.offsetHeight}px`;
  field.style.height = "0";
  field.style.height = `${Math.min(field.scrollHeight + field.offsetHeight - field.clientHeight, most)}px`;
  field.scrollTop = scrollTop;
  holder.style.minHeight = "";
}
