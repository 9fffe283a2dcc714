import { newId } from "../../data/ids";
import { useGo } from "../frame/screens.ts";

/** The id is made here, so a page can be started offline. */
export function useNewPage(): (folderId?: string) => void {
  const go = useGo();
  return (folderId) => go.push("Editor", { id: newId(), isNew: "true", ...(folderId && { folderId }) });
}
