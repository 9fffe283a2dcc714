import { listShares } from "@wiki/contract/shares";
import type { ReactNode } from "react";
import { useList } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { List } from "../../ui/List.tsx";
import { Empty } from "../../ui/States.tsx";
import { Page } from "../frame/Page.tsx";
import { placeIcons } from "../frame/places.ts";
import { useGo } from "../frame/screens.ts";
import { HeldPages } from "./Release.tsx";
import { ShareRow } from "./ShareRow.tsx";

export function SharingScreen(): ReactNode {
  const go = useGo();
  return (
    <Page title="Sharing" fill>
      <List
        query={useList(listShares, {})}
        header={<HeldPages />}
        empty={
          <Empty
            icon={placeIcons.Sharing}
            text="You share nothing. To share a page, open it and press Share."
          >
            <Button label="Go to the wiki" onPress={() => go.navigate("Wiki")} />
          </Empty>
        }
        renderItem={(share) => (
          <ShareRow share={share} onOpen={() => go.navigate("Document", { id: share.documentId })} />
        )}
      />
    </Page>
  );
}
