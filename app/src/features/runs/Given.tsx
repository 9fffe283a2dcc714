import type { Receipt } from "@wiki/contract/receipts";
import type { ReactNode } from "react";
import { Row } from "../../ui/Row.tsx";
import { Section } from "../../ui/Section.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Text } from "../../ui/Text.tsx";
import { placeIcons } from "../frame/places.ts";
import { useGo } from "../frame/screens.ts";
import { Some } from "./Some.tsx";
import { itemIcons } from "./UndoItems.tsx";

/** What the run knew. */
export function Given({
  receipt: { briefVersion, memories, comments, pages },
}: {
  receipt: Receipt;
}): ReactNode {
  const go = useGo();
  return (
    <Section title="What it was given">
      <Row
        icon={placeIcons.Instructions}
        title={briefVersion ? `Your brief, version ${briefVersion}` : "No brief"}
        onPress={() => go.navigate("Instructions", { tab: briefVersion ? "history" : undefined })}
      />
      <Group title="Memories" items={memories}>
        {({ id, text }) => (
          <Row
            key={id}
            icon={itemIcons.memory}
            title={text}
            onPress={() => go.navigate("Memory", { tab: "kept" })}
          />
        )}
      </Group>
      <Group title="Comments" items={comments}>
        {({ id, documentId, body }) => (
          <Row
            key={id}
            icon={itemIcons.comment}
            title={body}
            onPress={() => go.navigate("Document", { id: documentId, commentId: id })}
          />
        )}
      </Group>
      <Group title="Pages read" items={pages}>
        {({ id, title }) => (
          <Row key={id} icon={itemIcons.page} title={title} onPress={() => go.navigate("Document", { id })} />
        )}
      </Group>
    </Section>
  );
}

function Group<Item>({
  title,
  items,
  children,
}: {
  title: string;
  items: Item[];
  children(item: Item): ReactNode;
}): ReactNode {
  return (
    <Stack>
      <Text variant="label" tone="secondary" heading={3}>{`${title} · ${items.length || "none"}`}</Text>
      <Some items={items} first={3}>
        {children}
      </Some>
    </Stack>
  );
}
