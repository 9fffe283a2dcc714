import { search } from "@wiki/contract/search";
import FileText from "lucide-react-native/icons/file-text";
import { type ReactNode, useEffect, useId, useState } from "react";
import { ScrollView } from "react-native";
import { useRead } from "../../data/queries.ts";
import { Problem } from "../../ui/Notice.tsx";
import { Sheet } from "../../ui/Sheet.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Empty } from "../../ui/States.tsx";
import { Text } from "../../ui/Text.tsx";
import { TextField } from "../../ui/TextField.tsx";
import { Checkbox } from "../../ui/Toggle.tsx";
import { space } from "../../ui/theme.ts";
import { type Place, placeIcons } from "../frame/places.ts";
import type { ScreenName } from "../frame/screens.ts";
import { type Result, ResultRow } from "./ResultRow.tsx";

const PAUSE_MS = 120;

interface PaletteProps {
  onOpen(screen: ScreenName, params?: object): void;
  onClose(): void;
}

/** Searches pages and memories, and jumps to any screen by its name. */
export function Palette({ onOpen, onClose }: PaletteProps): ReactNode {
  const listId = useId();
  const [typed, setTyped] = useState("");
  const [query, setQuery] = useState("");
  const [runLogs, setRunLogs] = useState(false);
  const [position, setPosition] = useState(0);
  const [submitted, setSubmitted] = useState(false);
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
  const entries: Result[] = [
    ...places.map((place) => ({
      id: place,
      icon: placeIcons[place],
      title: place,
      open: () => onOpen(place),
    })),
    ...((query && found.data?.items) || []).map(({ id, kind, title, snippet, marks }) => ({
      id,
      title,
      snippet,
      marks,
      icon: kind === "memory" ? placeIcons.Memory : FileText,
      open: () => (kind === "memory" ? onOpen("Memory", { tab: "kept", id }) : onOpen("Document", { id })),
    })),
  ];
  const choose = (entry: Result | undefined): void => {
    if (!entry) return;
    onClose();
    entry.open();
  };
  // Enter waits for the answer to what was typed, instead of opening a hit of the words before.
  const answered = query === typed.trim() && !found.isPlaceholderData && !found.isLoading;
  useEffect(() => {
    if (!submitted || !(answered || position < places.length)) return;
    setSubmitted(false);
    choose(entries[position]);
  });
  const steps: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };
  return (
    <Sheet title="Search" fill tall width={680} onClose={onClose}>
      <Stack style={{ paddingHorizontal: space.l }}>
        <TextField
          label="Search"
          hideLabel
          autoFocus
          placeholder="Words or a question"
          returnKeyType="search"
          blurOnSubmit={false}
          {...{ "aria-activedescendant": entries[position] && `${listId}${position}` }}
          value={typed}
          onChangeText={(text) => {
            setTyped(text);
            setPosition(0);
            setSubmitted(false);
          }}
          onKeyPress={({ nativeEvent: { key } }) =>
            key in steps &&
            setPosition(Math.max(0, Math.min(entries.length - 1, position + (steps[key] ?? 0))))
          }
          onSubmit={() => setSubmitted(true)}
        />
        <Stack row wrap justify="space-between">
          <Checkbox label="Include run logs" value={runLogs} onChange={setRunLogs} />
          <Text variant="detail" tone="secondary" aria-live="polite">
            {query && answered && found.isSuccess
              ? `${entries.length} ${entries.length === 1 ? "result" : "results"}`
              : ""}
          </Text>
        </Stack>
        <Problem error={found.error} />
      </Stack>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ padding: space.s }}>
        {entries.map((entry, index) => (
          <ResultRow
            key={entry.id}
            id={`${listId}${index}`}
            result={entry}
            current={index === position}
            onPress={() => choose(entry)}
          />
        ))}
        {entries.length === 0 && found.isSuccess && answered && (
          <Empty text="Nothing matches. Try other words." />
        )}
      </ScrollView>
    </Sheet>
  );
}
