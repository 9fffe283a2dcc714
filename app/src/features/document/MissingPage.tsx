import { listTrash, restoreDocument } from "@wiki/contract/documents";
import FileX from "lucide-react-native/icons/file-x";
import type { ReactNode } from "react";
import { useAction, useList } from "../../data/queries.ts";
import { useUser } from "../../data/session.ts";
import { Button } from "../../ui/Button.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Empty } from "../../ui/States.tsx";
import { Page } from "../frame/Page.tsx";
import { useGo } from "../frame/screens.ts";

/** Where a link to a page that is gone leads. */
export function MissingPage({ id }: { id: string }): ReactNode {
  const go = useGo();
  const trashed = useList(listTrash, {}, { enabled: !useUser().guest }).data?.find((page) => page.id === id);
  const restore = useAction(restoreDocument);
  return (
    <Page title={trashed?.title ?? "Page"}>
      {trashed ? (
        <Empty icon={FileX} text="This page is in Trash.">
          <Button
            kind="filled"
            label="Restore"
            busy={restore.isPending}
            onPress={() => restore.mutate({ id })}
          />
          <Problem error={restore.error} />
        </Empty>
      ) : (
        <Empty icon={FileX} text="This page was deleted, or is not shared with you.">
          <Button label="Open the wiki" onPress={() => go.replace("Wiki")} />
        </Empty>
      )}
    </Page>
  );
}
