import { getMemory, listMemories, type Memory, MemoryState, reviewMemories } from "@wiki/contract/memories";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useDeferredValue, useState } from "react";
import { useOnline } from "../../data/network.ts";
import { useAction, useList, useRead } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { List } from "../../ui/List.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { useReviewQueue } from "../../ui/review-queue.ts";
import { Stack } from "../../ui/Stack.tsx";
import { Empty } from "../../ui/States.tsx";
import { Tabs } from "../../ui/Tabs.tsx";
import { TextField } from "../../ui/TextField.tsx";
import { showToast } from "../../ui/Toasts.tsx";
import { Page } from "../frame/Page.tsx";
import { placeIcons } from "../frame/places.ts";
import type { ScreenProps } from "../frame/screens.ts";
import { MemoryCard } from "./MemoryCard.tsx";
import { MemorySheet } from "./MemorySheet.tsx";

const tabs = [
  { value: "pending", label: "Pending" },
  { value: "kept", label: "Kept" },
  { value: "discarded", label: "Discarded" },
] as const;

const emptyTexts: Record<MemoryState, string> = {
  pending: "Nothing waits. What your agents propose to remember appears here first.",
  kept: "No memories yet. Every run reads the ones that you keep.",
  discarded: "Nothing is discarded. A discarded memory is never proposed again.",
};

export function MemoryScreen({ route, navigation }: ScreenProps<"Memory">): ReactNode {
  const online = useOnline();
  const state = MemoryState.catch("pending").parse(route.params?.tab);
  const [typed, setTyped] = useState("");
  const [editing, setEditing] = useState<Memory | "new">();
  const query = useDeferredValue(typed.trim()) || undefined;
  const memories = useList(listMemories, { state, query }, { keepPrevious: true });
  const shown = memories.data?.filter((memory) => memory.state === state);
  const linkedId = route.params?.id;
  const linked = useRead(getMemory, { id: linkedId ?? "" }, { enabled: Boolean(linkedId) });
  const opened = editing ?? linked.data;
  const review = useAction(reviewMemories);

  function decide(chosen: readonly Memory[], verdict: "kept" | "discarded"): void {
    const ids = chosen.map(({ id }) => id);
    const what = ids.length === 1 ? "Memory" : `${ids.length} memories`;
    const undo = { label: "Undo", onPress: () => review.mutate({ ids, state }) };
    review.mutate({ ids, state: verdict }, { onSuccess: () => showToast(`${what} ${verdict}`, undo) });
  }
  const current = useReviewQueue<Memory>(state === "pending" ? shown : undefined, {
    accept: (memory) => decide([memory], "kept"),
    refuse: (memory) => decide([memory], "discarded"),
    edit: setEditing,
  });

  const header = (
    <Stack gap="m">
      <Tabs label="Memories" options={tabs} value={state} onChange={(tab) => navigation.setParams({ tab })} />
      {(typed !== "" || Boolean(shown?.length)) && (
        <TextField
          label="Search memories"
          hideLabel
          placeholder="Search memories"
          value={typed}
          onChangeText={setTyped}
        />
      )}
      {state === "pending" && shown && shown.length > 1 && (
        <Stack row wrap justify="flex-end">
          <Button
            kind="quiet"
            label={`Discard these ${shown.length}`}
            disabled={!online}
            onPress={() => decide(shown, "discarded")}
          />
          <Button
            kind="quiet"
            label={`Keep these ${shown.length}`}
            disabled={!online}
            onPress={() => decide(shown, "kept")}
          />
        </Stack>
      )}
      <Problem error={review.error ?? linked.error} />
    </Stack>
  );
  return (
    <Page
      title="Memory"
      fill
      actions={
        <Button
          kind="quiet"
          icon={Plus}
          label="Add"
          aria-label="Add a memory"
          onPress={() => setEditing("new")}
        />
      }
    >
      <List
        query={{ ...memories, data: shown }}
        header={header}
        gap="m"
        itemHeight={170}
        extraData={`${current?.id}${state}`}
        empty={
          <Empty
            icon={placeIcons.Memory}
            text={query ? "No memory matches. Try other words." : emptyTexts[state]}
          />
        }
        renderItem={(memory) => (
          <MemoryCard
            memory={memory}
            current={memory.id === current?.id}
            onDecide={(verdict) => decide([memory], verdict)}
            onEdit={() => setEditing(memory)}
          />
        )}
      />
      {opened && (
        <MemorySheet
          memory={opened === "new" ? undefined : opened}
          onClose={() => {
            setEditing(undefined);
            navigation.setParams({ id: undefined });
          }}
          onAdded={() => navigation.setParams({ tab: "kept" })}
        />
      )}
    </Page>
  );
}
