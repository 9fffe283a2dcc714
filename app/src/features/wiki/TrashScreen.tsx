import {
  type DocumentSummary,
  deleteForGood,
  emptyTrash,
  listTrash,
  restoreDocument,
  TRASH_DAYS,
} from "@wiki/contract/documents";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useAction, useList } from "../../data/queries.ts";
import { Button, IconButton } from "../../ui/Button.tsx";
import { Confirm } from "../../ui/Confirm.tsx";
import { List } from "../../ui/List.tsx";
import { Row } from "../../ui/Row.tsx";
import { Empty } from "../../ui/States.tsx";
import { Text } from "../../ui/Text.tsx";
import { showToast } from "../../ui/Toasts.tsx";
import { formatMoment } from "../../ui/time.ts";
import { Page } from "../frame/Page.tsx";
import { useGo } from "../frame/screens.ts";

const KEPT = `Deleted pages stay here for ${TRASH_DAYS} days.`;

export function TrashScreen(): ReactNode {
  const go = useGo();
  const pages = useList(listTrash, {});
  const [erasing, setErasing] = useState<DocumentSummary | "all">();
  const restore = useAction(restoreDocument, {
    onSuccess: (_, { id }) =>
      showToast("Page restored", { label: "Open", onPress: () => go.push("Document", { id }) }),
    onError: (error) => showToast(error.message),
  });
  const any = Boolean(pages.data?.length);
  return (
    <Page
      title="Trash"
      fill
      actions={any && <Button kind="quiet" danger label="Empty Trash" onPress={() => setErasing("all")} />}
    >
      <List
        query={pages}
        header={any ? <Text tone="secondary">{KEPT}</Text> : undefined}
        empty={<Empty icon={Trash} text={`Trash is empty. ${KEPT}`} />}
        renderItem={(page) => (
          <Row
            title={page.title}
            detail={page.deletedAt && `Deleted ${formatMoment(page.deletedAt)}`}
            trailing={
              <>
                <Button
                  kind="quiet"
                  label="Restore"
                  aria-label={`Restore ${page.title}`}
                  onPress={() => restore.mutate({ id: page.id })}
                />
                <IconButton
                  label={`Delete ${page.title} for good`}
                  icon={Trash}
                  tone="danger"
                  onPress={() => setErasing(page)}
                />
              </>
            }
          />
        )}
      />
      {erasing && (
        <Erase page={erasing === "all" ? undefined : erasing} onClose={() => setErasing(undefined)} />
      )}
    </Page>
  );
}

function Erase({ page, onClose }: { page?: DocumentSummary; onClose(): void }): ReactNode {
  const eraseOne = useAction(deleteForGood, { onSuccess: onClose });
  const eraseAll = useAction(emptyTrash, { onSuccess: onClose });
  return (
    <Confirm
      title={page ? `Delete “${page.title}” for good?` : "Empty Trash?"}
      message={`${page ? "The page" : "Every page in Trash"} is erased with its history and comments. This cannot be undone.`}
      verb="Delete for good"
      action={page ? eraseOne : eraseAll}
      onConfirm={() => (page ? eraseOne.mutate({ id: page.id }) : eraseAll.mutate({}))}
      onClose={onClose}
    />
  );
}
