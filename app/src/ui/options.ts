import { tabStop } from "./keyboard";
import type { TouchableProps } from "./Touchable.tsx";

export interface OptionsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

interface Option<Value> {
  value: Value;
  label: string;
  chosen: boolean;
  /** Props for its `Touchable`. */
  control: Omit<TouchableProps, "children">;
}

/** How the members of `Tabs`, `Segments` and `Choice` behave, whatever they look like. */
export function optionsAs<Value>(
  role: "tab" | "radio",
  { options, value, onChange }: OptionsProps<Value>,
): Option<Value>[] {
  const stop = options.find((option) => option.value === value) ?? options[0];
  return options.map((option) => {
    const chosen = option.value === value;
    const control = {
      role,
      [role === "tab" ? "aria-selected" : "aria-checked"]: chosen,
      ...tabStop(option === stop),
      onPress: () => onChange(option.value),
    };
    return { ...option, chosen, control };
  });
}
