import { comparable } from "@wiki/contract/fields";
import { listTimeZones } from "@wiki/contract/tasks";
import Check from "lucide-react-native/icons/check";
import Globe from "lucide-react-native/icons/globe";
import { type ReactNode, useState } from "react";
import { useList } from "../../data/queries.ts";
import { Icon } from "../../ui/Icon.tsx";
import { List } from "../../ui/List.tsx";
import { PickerField } from "../../ui/PickerField.tsx";
import { Row } from "../../ui/Row.tsx";
import { Sheet } from "../../ui/Sheet.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Empty } from "../../ui/States.tsx";
import { TextField } from "../../ui/TextField.tsx";
import { space } from "../../ui/theme.ts";
import { deviceZone, zoneName } from "./schedule-text.ts";

interface ZonePickerProps {
  value: string;
  onChange(timeZone: string): void;
}

export function ZonePicker({ value, onChange }: ZonePickerProps): ReactNode {
  const [open, setOpen] = useState(false);
  const choose = (timeZone: string): void => {
    onChange(timeZone);
    setOpen(false);
  };
  return (
    <>
      <PickerField
        label="Time zone"
        icon={Globe}
        shown={zoneName(value)}
        open={open}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Time zone" onClose={() => setOpen(false)} fill tall width={440}>
          <Zones value={value} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}

function Zones({ value, onChange }: ZonePickerProps): ReactNode {
  const zones = useList(listTimeZones, {});
  const [filter, setFilter] = useState("");
  const wanted = searchable(filter);
  const rank = ({ otherIds }: { otherIds: string[] }): number =>
    Number(otherIds.includes(value)) * 2 + Number(otherIds.includes(deviceZone()));
  const matches = zones.data
    ?.filter(({ otherIds, country, cities, name, offset }) =>
      searchable([...otherIds, country, ...cities, name, `UTC${offset}`].join(" ")).includes(wanted),
    )
    .sort((a, b) => rank(b) - rank(a));
  return (
    <>
      <Stack style={{ paddingHorizontal: space.l, paddingVertical: space.xs }}>
        <TextField
          label="Find a time zone"
          hideLabel
          placeholder="City or country"
          autoFocus
          autoCorrect={false}
          value={filter}
          onChangeText={setFilter}
          onSubmit={() => matches?.[0] && onChange(matches[0].id)}
        />
      </Stack>
      <List
        query={{ ...zones, data: matches }}
        gutter={space.l}
        empty={<Empty text="Nothing matches. Try the country, or a large city nearby." />}
        renderItem={({ id, otherIds, country, name, offset }) => (
          <Row
            title={[zoneName(id), country].filter(Boolean).join(", ")}
            detail={`UTC${offset} · ${name}`}
            trailing={otherIds.includes(value) && <Icon glyph={Check} tone="action" />}
            onPress={() => onChange(id)}
          />
        )}
      />
    </>
  );
}

function searchable(text: string): string {
  return comparable(text).normalize("NFD").replace(/\p{M}/gu, "").replaceAll("_", " ");
}
