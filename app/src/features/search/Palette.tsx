import { search } from "@wiki/contract/search";
import FileText from "lucide-react-native/icons/file-text";
import { type ReactNode, useEffect, useState } from "react";
import { ScrollView } from "react-native";
import { useRead } from "../../data/queries.ts";
import { Problem } from "../../ui/Notice.tsx";
import { Row } from "../../ui/Row.tsx";
import { Sheet } from "../../ui/Sheet.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Empty } from "../../ui/States.tsx";
import { TextField } from "../../ui/TextField.tsx";
import { Checkbox } from "../../ui/Toggle.tsx";
import { radius, space, useColors } from "../../ui/theme.ts";
import { type Place, placeIcons } from "../frame/places.ts";
import type { ScreenName } from "../frame/screens.ts";

const PAUSE_MS = 120;

interface PaletteProps {
  onOpen(screen: ScreenName, params?: object): void;
  onClose(): void;
}

/** Searches pages and memories, and jumps to any screen by its name. */
export function Palette({ onOpen, onClose }: PaletteProps): ReactNode {
  const colors = useColors();
  const [typed, setTyped] = useState("");
  const [query, setQuery] = useState("");
  const [runLogs, setRunLogs] = useState(false);
  const [position, setPosition] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setQuery(typed.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  const found = useRead(
    search,
    { query, runLogs: runLogs ? "true" : "false" },
    { enabled: query !== "", keepPrevious: true },
  );

  const places = (Object.keys(placeIcons) as Place[]).filter((place) =>
    place.toLowerCase().startsWith(typed.trim().toLowerCase()),
  );
  const entries = [
    ...places.map((place) => ({
      id: place,
      icon: placeIcons[place],
      title: place,
      detail: undefined,
      open: () => onOpen(place),
    })),
    ...((query && found.data?.items) || []).map(({ id, kind, title, snippet }) => ({
      id,
      title,
      detail: snippet,
      icon: kind === "memory" ? placeIcons.Memory : FileText,
      open: () => (kind === "memory" ? onOpen("Memory", { tab: "kept" }) : onOpen("Document", { id })),
    })),
  ];
  const choose = (entry: (typeof entries)[number] | undefined): void => {
    if (!entry) return;
    onClose();
    entry.open();
  };
  const steps: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };
  return (
    <Sheet title="Search" fill width={680} onClose={onClose}>
      <Stack style={{ paddingHorizontal: space.l }}>
        <TextField
          label="Search"
          hideLabel
          autoFocus
          placeholder="Words or a question"
          returnKeyType="search"
          blurOnSubmit={false}
          value={typed}
          onChangeText={(text) => {
            setTyped(text);
            setPosition(0);
          }}
          onKeyPress={({ nativeEvent: { key } }) =>
            key in steps &&
            setPosition(Math.max(0, Math.min(entries.length - 1, position + (steps[key] ?? 0))))
          }
          onSubmit={() => choose(entries[position])}
        />
        <Checkbox label="Include run logs" value={runLogs} onChange={setRunLogs} />
        <Problem error={found.error} />
      </Stack>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ padding: space.s }}>
        {entries.map((entry, index) => (
          <Stack
            key={entry.id}
            style={[
              { paddingHorizontal: space.s, borderRadius: radius },
              index === position && { backgroundColor: colors.actionTint },
            ]}
          >
            <Row icon={entry.icon} title={entry.title} detail={entry.detail} onPress={() => choose(entry)} />
          </Stack>
        ))}
        {entries.length === 0 && found.isSuccess && !found.isFetching && query === typed.trim() && (
          <Empty text="Nothing matches. Try other words." />
        )}
      </ScrollView>
    </Sheet>
  );
}
