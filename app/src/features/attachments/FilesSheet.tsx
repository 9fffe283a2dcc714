import { deleteAttachment, listAttachments } from "@wiki/contract/attachments";
import Paperclip from "lucide-react-native/icons/paperclip";
import { type ReactNode, useState } from "react";
import { useAction, useList } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Confirm } from "../../ui/Confirm.tsx";
import { Row } from "../../ui/Row.tsx";
import { Sheet } from "../../ui/Sheet.tsx";
import { Empty, Loaded } from "../../ui/States.tsx";
import { downloadAttachment } from "./download.ts";

export function FilesSheet({ id, onClose }: { id: string; onClose(): void }): ReactNode {
  const files = useList(listAttachments, { id });
  const [doomed, setDoomed] = useState<string>();
  const remove = useAction(deleteAttachment, { onSuccess: () => setDoomed(undefined) });
  if (doomed) {
    return (
      <Confirm
        title={`Delete ${doomed}?`}
        message="The page will no longer show it. This cannot be undone."
        verb="Delete"
        action={remove}
        onConfirm={() => remove.mutate({ id, name: doomed })}
        onClose={() => setDoomed(undefined)}
      />
    );
  }
  return (
    <Sheet title="Images and files" onClose={onClose}>
      <Loaded query={files}>
        {(items) =>
          items.length === 0 ? (
            <Empty icon={Paperclip} text="This page has no files. Attach one in the editor." />
          ) : (
            items.map(({ name }) => (
              <Row
                key={name}
                icon={Paperclip}
                title={name}
                onPress={() => downloadAttachment(id, name)}
                trailing={<Button kind="quiet" danger label="Delete" onPress={() => setDoomed(name)} />}
              />
            ))
          )
        }
      </Loaded>
    </Sheet>
  );
}
