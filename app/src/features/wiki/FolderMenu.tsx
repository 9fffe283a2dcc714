import type { Folder } from "@wiki/contract/folders";
import FilePlus from "lucide-react-native/icons/file-plus";
import FolderInput from "lucide-react-native/icons/folder-input";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { NewFolderSheet } from "../folders/NewFolderSheet.tsx";
import { DeleteFolderSheet, MoveFolderSheet, RenameFolderSheet } from "../folders/sheets.tsx";
import { SheetMenu } from "./SheetMenu.tsx";
import { useNewPage } from "./useNewPage.ts";

export function FolderMenu({ folder, onClose }: { folder: Folder; onClose(): void }): ReactNode {
  const newPage = useNewPage();
  const props = { folder, onClose };
  return (
    <SheetMenu
      title={folder.name}
      onClose={onClose}
      items={[
        { label: "New page inside", icon: FilePlus, onPress: () => newPage(folder.id) },
        {
          label: "New folder inside",
          icon: FolderPlus,
          sheet: <NewFolderSheet parent={folder} onClose={onClose} />,
        },
        { label: "Rename", icon: Pencil, sheet: <RenameFolderSheet {...props} /> },
        { label: "Move", icon: FolderInput, sheet: <MoveFolderSheet {...props} /> },
        { label: "Delete", icon: Trash, danger: true, sheet: <DeleteFolderSheet {...props} /> },
      ]}
    />
  );
}
