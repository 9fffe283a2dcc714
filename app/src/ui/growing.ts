import { type RefObject, useState } from "react";
import type { TextInputProps } from "react-native";

export interface Growing {
  /** Between which heights the field follows its text. */
  least: number;
  most: number;
  value: string | undefined;
  multiline: boolean;
}

export type GrowingProps = Pick<TextInputProps, "onContentSizeChange" | "onLayout"> & { minHeight: number };

/** Makes a multiline field as tall as its text. */
export function useGrowing(_: RefObject<unknown>, { least, most, value, multiline }: Growing): GrowingProps {
  const [contentHeight, setContentHeight] = useState(0);
  return {
    minHeight: multiline && value ? Math.max(least, Math.min(contentHeight, most)) : least,
    onContentSizeChange: ({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height),
  };
}
