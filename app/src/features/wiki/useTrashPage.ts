import { deleteDocument, restoreDocument } from "@wiki/contract/documents";
import { useAction } from "../../data/queries.ts";
import { showToast } from "../../ui/Toasts.tsx";

const onError = (error: Error): void => showToast(error.message);

/** Moves a page to Trash without asking, and offers Undo. */
export function useTrashPage(onTrashed?: () => void): (id: string) => void {
  const restore = useAction(restoreDocument, { onError });
  const trash = useAction(deleteDocument, {
    onError,
    onSuccess(_, page) {
      onTrashed?.();
      showToast("Moved to Trash", { label: "Undo", onPress: () => restore.mutate(page) });
    },
  });
  return (id) => trash.mutate({ id });
}
