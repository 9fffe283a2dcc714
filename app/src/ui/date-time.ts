export interface DateTimeFieldProps {
  label: string;
  mode: "date" | "time";
  /** As a calendar or a clock on the wall shows it, with no zone: 2030-12-31 or 07:30. */
  value: string;
  onChange(value: string): void;
}
