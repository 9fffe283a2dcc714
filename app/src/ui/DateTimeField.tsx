import DateTimePicker from "@react-native-community/datetimepicker";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";
import { Button } from "./Button.tsx";
import type { DateTimeFieldProps } from "./date-time.ts";
import { PickerField } from "./PickerField.tsx";
import { Sheet } from "./Sheet.tsx";

// The pickers deal in instants. In UTC every wall time is exactly one.
const ZONE = "UTC";

export function DateTimeField({ label, mode, value, onChange }: DateTimeFieldProps): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const isDate = mode === "date";
  const instant = new Date(isDate ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
  const shown = new Intl.DateTimeFormat(undefined, {
    timeZone: ZONE,
    ...(isDate ? { dateStyle: "medium" } : { timeStyle: "short" }),
  }).format(instant);
  const picker = { mode, value: instant, timeZoneName: ZONE, testID: `${mode}-picker` };
  const choose = (chosen: Date): void =>
    onChange(isDate ? chosen.toISOString().slice(0, 10) : chosen.toISOString().slice(11, 16));
  return (
    <>
      <PickerField
        label={label}
        icon={isDate ? Calendar : Clock}
        shown={shown}
        open={open}
        onPress={() => setOpen(true)}
      />
      {open &&
        (Platform.OS === "android" ? (
          <DateTimePicker
            {...picker}
            onDismiss={close}
            onValueChange={(_, chosen) => {
              close();
              choose(chosen);
            }}
          />
        ) : (
          <Sheet title={label} onClose={close} footer={<Button kind="filled" label="Done" onPress={close} />}>
            <DateTimePicker
              {...picker}
              display={isDate ? "inline" : "spinner"}
              style={{ alignSelf: "center" }}
              onValueChange={(_, chosen) => choose(chosen)}
            />
          </Sheet>
        ))}
    </>
  );
}
