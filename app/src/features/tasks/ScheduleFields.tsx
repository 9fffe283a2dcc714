import { Schedule } from "@wiki/contract/schedule";
import { previewSchedule } from "@wiki/contract/tasks";
import type { ReactNode } from "react";
import { useRead } from "../../data/queries.ts";
import { DateTimeField } from "../../ui/DateTimeField";
import { Notice } from "../../ui/Notice.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Choice } from "../../ui/Tabs.tsx";
import { Text } from "../../ui/Text.tsx";
import { type ScheduleDraft, scheduleOf } from "./schedule-draft.ts";
import { WEEKDAYS } from "./schedule-text.ts";
import { ZonePicker } from "./ZonePicker.tsx";

const kinds = [
  { value: "hourly", label: "Hourly" },
  { value: "daily", label: "Daily" },
  { value: "weekly", label: "Weekly" },
  { value: "once", label: "Once" },
] as const;
const weekdays = WEEKDAYS.map((day, index) => ({ value: index + 1, label: day.slice(0, 3) }));

interface ScheduleFieldsProps {
  value: ScheduleDraft;
  onChange(value: ScheduleDraft): void;
}

export function ScheduleFields({ value, onChange }: ScheduleFieldsProps): ReactNode {
  const set = (change: Partial<ScheduleDraft>): void => onChange({ ...value, ...change });
  const minutes = [...new Set(["00", "15", "30", "45", value.minute])].sort();
  const field = (name: "time" | "at", mode: "time" | "date", label: string): ReactNode => (
    <Stack style={{ flexGrow: 1, flexBasis: 140 }}>
      <DateTimeField
        label={label}
        mode={mode}
        value={value[name]}
        onChange={(chosen) => set({ [name]: chosen })}
      />
    </Stack>
  );
  const schedule = Schedule.safeParse(scheduleOf(value)).data;
  return (
    <Stack gap="m">
      <Choice label="How often" options={kinds} value={value.type} onChange={(type) => set({ type })} />
      {value.type === "weekly" && (
        <Choice
          label="Day"
          options={weekdays}
          value={value.weekday}
          onChange={(weekday) => set({ weekday })}
        />
      )}
      {value.type === "hourly" ? (
        <Choice
          label="Minutes past the hour"
          options={minutes.map((minute) => ({ value: minute, label: `At :${minute}` }))}
          value={value.minute}
          onChange={(minute) => set({ minute })}
        />
      ) : (
        <Stack row wrap gap="m" align="flex-start">
          {value.type === "once" && field("at", "date", "Date")}
          {field("time", "time", "Time")}
          <Stack style={{ flexGrow: 1, flexBasis: 170 }}>
            <ZonePicker value={value.timeZone} onChange={(timeZone) => set({ timeZone })} />
          </Stack>
        </Stack>
      )}
      {schedule ? (
        <NextRuns schedule={schedule} />
      ) : (
        <Text variant="detail" tone="danger" role="alert">
          {value.time ? "Choose a date." : "Choose a time."}
        </Text>
      )}
    </Stack>
  );
}

function NextRuns({ schedule }: { schedule: Schedule }): ReactNode {
  const { data, error } = useRead(previewSchedule, schedule, { keepPrevious: true });
  if (error) return <Notice text={error.message} />;
  if (!data) return null;
  const format = new Intl.DateTimeFormat(undefined, {
    weekday: "short",
    day: "numeric",
    month: "short",
    hour: "2-digit",
    minute: "2-digit",
    timeZone: schedule.timeZone,
  });
  return (
    <Stack gap="xs" aria-live="polite">
      <Text variant="label">{data.runs.length > 1 ? "Next three runs" : "Runs on"}</Text>
      {data.runs.map((run) => (
        <Text key={run} variant="detail" tone="secondary">
          {format.format(new Date(run))}
        </Text>
      ))}
    </Stack>
  );
}
