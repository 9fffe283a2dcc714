import { useQueryClient } from "@tanstack/react-query";
import { listAttachments } from "@wiki/contract/attachments";
import { saveDocument } from "@wiki/contract/documents";
import { comparable } from "@wiki/contract/fields";
import { resolveLink } from "@wiki/contract/links";
import { useCallback } from "react";
import { api } from "../../data/api.ts";
import { newId } from "../../data/ids";
import { queryKey } from "../../data/queries.ts";
import { showToast } from "../../ui/Toasts.tsx";
import { downloadAttachment } from "../attachments/download.ts";
import { useGo } from "../frame/screens.ts";

/** Follows a link to a page, or else to an attached file. One to neither offers to create the page, beside the page that holds the link. */
export function useOpenPage(
  from: string,
  folderId: string | null,
): (target: string, heading?: string) => void {
  const go = useGo();
  const client = useQueryClient();
  return useCallback(
    (target, heading) => {
      const report = (error: Error): void => showToast(error.message);
      const title = target.replace(/\.md$/i, "").split("/").at(-1) ?? target;
      const create = async (): Promise<void> => {
        const id = newId();
        await api(saveDocument, { id, version: 0, title, body: "", folderId });
        go.push("Editor", { id });
      };
      const key = queryKey(resolveLink, { target, from });
      client
        .fetchQuery({ queryKey: key, queryFn: () => api(resolveLink, { target, from }), staleTime: 0 })
        // Offline, a link that was followed before still works.
        .catch((error) => client.getQueryData<{ id: string | null }>(key) ?? Promise.reject(error))
        .then(async ({ id }) => {
          if (id) return go.push("Document", { id, ...(heading && { heading }) });
          const { items } = await api(listAttachments, { id: from });
          const file = items.find(
            ({ name }) => comparable(name) === comparable(target.split("/").at(-1) ?? ""),
          );
          if (file) await downloadAttachment(from, file.name);
          else
            showToast(`There is no page “${title}” yet.`, {
              label: "Create it",
              onPress: () => void create().catch(report),
            });
        })
        .catch(report);
    },
    [go, client, from, folderId],
  );
}
