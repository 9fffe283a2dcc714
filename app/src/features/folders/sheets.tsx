import { changeFolder, deleteFolder, type Folder } from "@wiki/contract/folders";
import { type ReactNode, useState } from "react";
import { useAction } from "../../data/queries.ts";
import { Confirm } from "../../ui/Confirm.tsx";
import { Text } from "../../ui/Text.tsx";
import { FolderPicker } from "./FolderPicker.tsx";
import { GainedAccess } from "./GainedAccess.tsx";
import { MoveSheet } from "./MoveSheet.tsx";
import { NameSheet } from "./NameSheet.tsx";
import { folderNameField } from "./NewFolderSheet.tsx";

interface FolderSheetProps {
  folder: Folder;
  onClose(): void;
}

export function RenameFolderSheet({ folder, onClose }: FolderSheetProps): ReactNode {
  const change = useAction(changeFolder, { onSuccess: onClose });
  return (
    <NameSheet
      title="Rename folder"
      verb="Rename"
      field={folderNameField}
      initial={folder.name}
      action={change}
      onSubmit={(name) => change.mutate({ id: folder.id, name })}
      onClose={onClose}
    />
  );
}

export function MoveFolderSheet({ folder, onClose }: FolderSheetProps): ReactNode {
  const change = useAction(changeFolder, { onSuccess: onClose });
  return (
    <MoveSheet
      name={folder.name}
      parentId={folder.parentId}
      folderId={folder.id}
      action={change}
      onMove={(parentId) => change.mutate({ id: folder.id, parentId })}
      onClose={onClose}
    />
  );
}

export function DeleteFolderSheet({ folder, onClose }: FolderSheetProps): ReactNode {
  const [moveTo, setMoveTo] = useState(folder.parentId);
  const remove = useAction(deleteFolder, { onSuccess: onClose });
  return (
    <Confirm
      title={`Delete “${folder.name}”?`}
      message="Only the folder is deleted. Where should its pages, subfolders and tasks go?"
      verb="Delete folder"
      action={remove}
      onConfirm={() => remove.mutate({ id: folder.id, moveTo })}
      onClose={onClose}
    >
      <FolderPicker label="Move them to" value={moveTo} onChange={setMoveTo} exclude={folder.id} />
      {moveTo === null && (
        <Text variant="detail" tone="secondary">
          Any task that works in this folder will be switched off.
        </Text>
      )}
      <GainedAccess from={folder.id} to={moveTo} what="these pages" />
    </Confirm>
  );
}
