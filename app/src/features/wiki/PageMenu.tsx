import { type DocumentSummary, refileDocument, Title } from "@wiki/contract/documents";
import { limits } from "@wiki/contract/limits";
import Clock from "lucide-react-native/icons/clock";
import FolderInput from "lucide-react-native/icons/folder-input";
import Pencil from "lucide-react-native/icons/pencil";
import TextCursorInput from "lucide-react-native/icons/text-cursor-input";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useAction } from "../../data/queries.ts";
import { MoveSheet } from "../folders/MoveSheet.tsx";
import { NameSheet } from "../folders/NameSheet.tsx";
import { useGo } from "../frame/screens.ts";
import { SheetMenu } from "./SheetMenu.tsx";
import { useTrashPage } from "./useTrashPage.ts";

const titleField = {
  label: "Title",
  rule: Title,
  limit: limits.title,
  hint: "Links to the old title keep working.",
};

export function PageMenu({ page, onClose }: { page: DocumentSummary; onClose(): void }): ReactNode {
  const { id } = page;
  const go = useGo();
  const trash = useTrashPage();
  const refile = useAction(refileDocument, { onSuccess: onClose });
  const rename = (
    <NameSheet
      title="Rename page"
      verb="Rename"
      field={titleField}
      initial={page.title}
      action={refile}
      onSubmit={(title) => refile.mutate({ id, title })}
      onClose={onClose}
    />
  );
  const move = (
    <MoveSheet
      name={page.title}
      parentId={page.folderId}
      action={refile}
      onMove={(folderId) => refile.mutate({ id, folderId })}
      onClose={onClose}
    />
  );
  const forPages = [
    { label: "Edit", icon: Pencil, onPress: () => go.push("Editor", { id }) },
    { label: "Rename", icon: TextCursorInput, sheet: rename },
    { label: "Move", icon: FolderInput, sheet: move },
  ];
  return (
    <SheetMenu
      title={page.title}
      onClose={onClose}
      items={[
        ...(page.kind === "page" ? forPages : []),
        { label: "History", icon: Clock, onPress: () => go.push("History", { id }) },
        { label: "Move to Trash", icon: Trash, danger: true, onPress: () => trash(id) },
      ]}
    />
  );
}
