import { type DocumentSummary, listDocuments } from "@wiki/contract/documents";
import Clock from "lucide-react-native/icons/clock";
import { type ReactNode, useState } from "react";
import { useList } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { List } from "../../ui/List.tsx";
import { Empty } from "../../ui/States.tsx";
import { Choice } from "../../ui/Tabs.tsx";
import { useFolders } from "../folders/useFolders.ts";
import { useGo } from "../frame/screens.ts";
import { PageMenu } from "./PageMenu.tsx";
import { PageRow } from "./rows.tsx";
import { useNewPage } from "./useNewPage.ts";

const authors = [
  { value: "user", label: "Mine" },
  { value: "agent", label: "AI" },
  { value: "all", label: "All" },
] as const;
type Creator = (typeof authors)[number]["value"];

export function RecentTab(): ReactNode {
  const go = useGo();
  const newPage = useNewPage();
  const folders = useFolders();
  const [author, setAuthor] = useState<Creator>("all");
  const [menuOf, setMenuOf] = useState<DocumentSummary>();
  return (
    <>
      <List
        query={useList(listDocuments, author === "all" ? {} : { authorKind: author })}
        extraData={folders}
        header={<Choice<Creator> label="Created by" options={authors} value={author} onChange={setAuthor} />}
        empty={
          author === "agent" ? (
            <Empty icon={Clock} text="No agent has written a page yet.">
              <Button label="Connect an agent" onPress={() => go.push("Connections")} />
            </Empty>
          ) : (
            <Empty icon={Clock} text="The pages that changed last will be here.">
              <Button kind="filled" label="Write a page" onPress={() => newPage()} />
            </Empty>
          )
        }
        renderItem={(page) => (
          <PageRow page={page} place={folders.byId(page.folderId)?.name} onMenu={() => setMenuOf(page)} />
        )}
      />
      {menuOf && <PageMenu page={menuOf} onClose={() => setMenuOf(undefined)} />}
    </>
  );
}
