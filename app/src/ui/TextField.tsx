import { countCodePoints } from "@wiki/contract/fields";
import { type ComponentRef, type ReactNode, type Ref, useId, useImperativeHandle, useRef } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import { TextInput, type TextInputProps } from "react-native";
import { useGrowing } from "./growing";
import { Stack } from "./Stack.tsx";
import { Text } from "./Text.tsx";
import { atReadersSize } from "./text-size.ts";
import { radius, space, typography, useColors, useLayout } from "./theme.ts";

const COUNT_FROM = 0.8;
const TALLEST = 360;

export interface TextFieldProps extends Omit<TextInputProps, "maxLength"> {
  label: string;
  /** For a field whose purpose shows without a label. Screen readers still get it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** In code points, as the server counts. Typing past it is shown, never cut off. */
  limit?: number;
  /** The least height of a multiline field, which grows with its text. */
  lines?: number;
  /** Enter on one line, or Cmd/Ctrl+Enter on several. */
  onSubmit?: () => void;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  limit,
  lines,
  onSubmit,
  style,
  ref,
  ...props
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const { target } = useLayout();
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  useImperativeHandle(ref, () => input.current as ComponentRef<typeof TextInput>, []);
  const noteId = useId();
  const count = limit ? countCodePoints(props.value ?? "") : 0;
  const showsCount = limit !== undefined && count >= limit * COUNT_FROM;
  const least = Math.max(target + space.xs, (lines ?? 1) * typography.row.lineHeight + 2 * space.m);
  const { minHeight, ...growing } = useGrowing(input, {
    least,
    most: TALLEST,
    value: props.value,
    multiline: lines !== undefined,
  });
  return (
    <Stack gap="xs">
      {!hideLabel && <Text variant="label">{label}</Text>}
      <TextInput
        ref={input}
        aria-label={label}
        aria-describedby={error || hint ? noteId : undefined}
        aria-invalid={Boolean(error)}
        multiline={lines !== undefined}
        placeholderTextColor={colors.secondary}
        onSubmitEditing={lines ? undefined : () => onSubmit?.()}
        onKeyPress={({ nativeEvent }) => {
          const { key, metaKey, ctrlKey } = nativeEvent as Partial<
            Pick<KeyboardEvent, "key" | "metaKey" | "ctrlKey">
          >;
          if (lines && key === "Enter" && (metaKey || ctrlKey)) onSubmit?.();
        }}
        {...growing}
        {...props}
        style={atReadersSize([
          typography.row,
          {
            minHeight,
            paddingHorizontal: space.m,
            paddingVertical: lines ? space.m - 1 : 0,
            textAlignVertical: lines ? "top" : "center",
            color: colors.text,
            backgroundColor: colors.card,
            borderWidth: 1,
            borderColor: error ? colors.danger : colors.border,
            borderRadius: radius,
          },
          style,
        ])}
      />
      {Boolean(error || hint || showsCount) && (
        <Stack row gap="m" align="flex-start">
          <Text
            id={noteId}
            variant="detail"
            tone={error ? "danger" : "secondary"}
            role={error ? "alert" : undefined}
            style={{ flex: 1 }}
          >
            {error ?? hint}
          </Text>
          {showsCount && (
            <Text variant="detail" tone={count > limit ? "danger" : "secondary"}>
              {count.toLocaleString("en")} / {limit.toLocaleString("en")}
            </Text>
          )}
        </Stack>
      )}
    </Stack>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field of a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ""}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
