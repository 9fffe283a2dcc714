import { type ReactNode, useState } from "react";
import { Button } from "../../ui/Button.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Sheet } from "../../ui/Sheet.tsx";
import { FolderPicker } from "./FolderPicker.tsx";
import { GainedAccess } from "./GainedAccess.tsx";

interface MoveSheetProps {
  name: string;
  /** Where it is now. */
  parentId: string | null;
  /** Its id, when what moves is itself a folder. */
  folderId?: string;
  action: { isPending: boolean; error: Error | null };
  onMove(to: string | null): void;
  onClose(): void;
}

export function MoveSheet({ name, parentId, folderId, action, onMove, onClose }: MoveSheetProps): ReactNode {
  const [to, setTo] = useState(parentId);
  return (
    <Sheet
      title={`Move “${name}”`}
      onClose={onClose}
      width={440}
      footer={
        <Button
          kind="filled"
          label="Move"
          disabled={to === parentId}
          busy={action.isPending}
          onPress={() => onMove(to)}
        />
      }
    >
      <FolderPicker label="Move to" value={to} onChange={setTo} exclude={folderId} />
      <GainedAccess from={folderId ?? parentId} to={to} what={folderId ? "its pages" : "this page"} />
      <Problem error={action.error} />
    </Sheet>
  );
}
