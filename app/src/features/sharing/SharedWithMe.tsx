import { hideSharedPage, listSharedWithMe } from "@wiki/contract/shares";
import FileText from "lucide-react-native/icons/file-text";
import { type ReactNode, useState } from "react";
import { useAction, useList } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { List } from "../../ui/List.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Row } from "../../ui/Row.tsx";
import { Segments } from "../../ui/Segments.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Empty } from "../../ui/States.tsx";
import { formatMoment } from "../../ui/time.ts";
import { Page } from "../frame/Page.tsx";
import { placeIcons } from "../frame/places.ts";
import { useGo } from "../frame/screens.ts";

const tabs = [
  { value: "false", label: "Shown" },
  { value: "true", label: "Hidden" },
] as const;

export function SharedWithMe(): ReactNode {
  const go = useGo();
  const [hidden, setHidden] = useState<"true" | "false">("false");
  const hide = useAction(hideSharedPage);
  return (
    <List
      query={useList(listSharedWithMe, { hidden })}
      header={
        <Stack gap="s">
          <Segments<typeof hidden>
            label="Shared with me"
            options={tabs}
            value={hidden}
            onChange={setHidden}
          />
          <Problem error={hide.error} />
        </Stack>
      }
      empty={
        <Empty
          icon={placeIcons.Sharing}
          text={
            hidden === "true"
              ? "Nothing is hidden. Hiding a page only tidies your list."
              : "Pages that people share with you appear here."
          }
        />
      }
      renderItem={({ id, title, sharedBy, updatedAt, hiddenByRecipient }) => (
        <Row
          icon={FileText}
          title={title}
          detail={`${sharedBy} · ${formatMoment(updatedAt)}`}
          onPress={() => go.navigate("Document", { id })}
          trailing={
            <Button
              kind="quiet"
              label={hiddenByRecipient ? "Unhide" : "Hide"}
              onPress={() => hide.mutate({ id, hidden: !hiddenByRecipient })}
            />
          }
        />
      )}
    />
  );
}

/** All that a guest has of the Dashboard and the Wiki. */
export function GuestScreen(): ReactNode {
  return (
    <Page title="Shared with me" fill>
      <SharedWithMe />
    </Page>
  );
}
