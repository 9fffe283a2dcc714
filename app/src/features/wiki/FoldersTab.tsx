import { type DocumentSummary, listDocuments } from "@wiki/contract/documents";
import FolderIcon from "lucide-react-native/icons/folder";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useMemo, useState } from "react";
import { useList } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { List } from "../../ui/List.tsx";
import { Row } from "../../ui/Row.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Empty } from "../../ui/States.tsx";
import { space } from "../../ui/theme.ts";
import { ImportSheet } from "../account/ImportSheet.tsx";
import { NewFolderSheet } from "../folders/NewFolderSheet.tsx";
import { type PlacedFolder, useFolders } from "../folders/useFolders.ts";
import { useGo } from "../frame/screens.ts";
import { Breadcrumbs } from "./Breadcrumbs.tsx";
import { FolderMenu } from "./FolderMenu.tsx";
import { PageMenu } from "./PageMenu.tsx";
import { MenuButton, PageRow } from "./rows.tsx";
import { useNewPage } from "./useNewPage.ts";

type Entry = PlacedFolder | DocumentSummary;

/** One folder, or the top level: its subfolders by name, then its pages, last changed first. */
export function FoldersTab({ folderId }: { folderId?: string }): ReactNode {
  const go = useGo();
  const newPage = useNewPage();
  const folders = useFolders();
  const pages = useList(listDocuments, { folderId: folderId ?? "root" });
  const [menuOf, setMenuOf] = useState<Entry>();
  const [adding, setAdding] = useState(false);
  const [importing, setImporting] = useState(false);
  const folder = folders.byId(folderId);
  // Offline, the subfolders are still worth showing when this folder's pages were never cached.
  const settled = pages.data !== undefined || pages.error !== null;
  const entries = useMemo((): Entry[] | undefined => {
    const subfolders = folders.data?.filter(({ parentId }) => parentId === (folderId ?? null));
    if (!subfolders || !settled || (!pages.data && subfolders.length === 0)) return undefined;
    return [...subfolders, ...(pages.data ?? [])];
  }, [folders.data, folderId, pages.data, settled]);

  if (folderId && !folder && pages.error?.code === "not_found") {
    return (
      <Empty icon={FolderIcon} text="This folder was deleted. What it held was moved.">
        <Button label="Show all folders" onPress={() => go.replace("Wiki")} />
      </Empty>
    );
  }
  const addFolder = (
    <Button kind="quiet" icon={FolderPlus} label="New folder" onPress={() => setAdding(true)} />
  );
  const header = (
    <Stack style={{ marginBottom: -space.s }}>
      {folder && (
        <Stack row gap="s">
          <Breadcrumbs folder={folder} />
          <MenuButton name={folder.name} onPress={() => setMenuOf(folder)} />
        </Stack>
      )}
      <Stack row wrap justify="space-between" style={{ marginLeft: -space.m }}>
        {addFolder}
        {!folder && <Button kind="quiet" icon={Trash} label="Trash" onPress={() => go.push("Trash")} />}
      </Stack>
    </Stack>
  );
  const closeMenu = (): void => setMenuOf(undefined);
  return (
    <>
      <List
        query={{
          data: entries,
          error: pages.error ?? folders.error,
          loadMore: pages.loadMore,
          refetch: () => Promise.all([pages.refetch(), folders.refetch()]),
        }}
        header={header}
        empty={
          <Empty
            icon={FolderIcon}
            text={folder ? "This folder is empty." : "Pages that you and your agents write will be here."}
          >
            <Button kind="filled" label="Write a page" onPress={() => newPage(folderId)} />
            {!folder && <Button label="Import notes" onPress={() => setImporting(true)} />}
          </Empty>
        }
        renderItem={(entry) =>
          "title" in entry ? (
            <PageRow page={entry} onMenu={() => setMenuOf(entry)} />
          ) : (
            <Row
              title={entry.name}
              icon={FolderIcon}
              tone="action"
              onPress={() => go.push("Wiki", { folderId: entry.id })}
              onLongPress={() => setMenuOf(entry)}
              trailing={<MenuButton name={entry.name} onPress={() => setMenuOf(entry)} />}
            />
          )
        }
      />
      {importing && <ImportSheet onClose={() => setImporting(false)} />}
      {adding && <NewFolderSheet parent={folder} onClose={() => setAdding(false)} />}
      {menuOf &&
        ("title" in menuOf ? (
          <PageMenu page={menuOf} onClose={closeMenu} />
        ) : (
          <FolderMenu folder={menuOf} onClose={closeMenu} />
        ))}
    </>
  );
}
