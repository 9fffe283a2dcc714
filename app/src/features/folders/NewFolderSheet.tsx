import { createFolder, type Folder, FolderName } from "@wiki/contract/folders";
import { limits } from "@wiki/contract/limits";
import type { ReactNode } from "react";
import { useAction } from "../../data/queries.ts";
import { NameSheet } from "./NameSheet.tsx";

export const folderNameField = { label: "Folder name", rule: FolderName, limit: limits.folderName };

interface NewFolderProps {
  parent?: Folder;
  onCreated?(folder: Folder): Promise<void>;
  onClose(): void;
}

export function NewFolderSheet({ parent, onCreated, onClose }: NewFolderProps): ReactNode {
  const create = useAction(createFolder, {
    async onSuccess(folder) {
      await onCreated?.(folder);
      onClose();
    },
  });
  return (
    <NameSheet
      title={parent ? `New folder in “${parent.name}”` : "New folder"}
      verb="Create"
      field={folderNameField}
      action={create}
      onSubmit={(name) => create.mutate({ name, parentId: parent?.id })}
      onClose={onClose}
    />
  );
}
