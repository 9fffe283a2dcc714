import { useQueryClient } from "@tanstack/react-query";
import { saveDocument } from "@wiki/contract/documents";
import { resolveLink } from "@wiki/contract/links";
import { randomUUID } from "expo-crypto";
import { useCallback } from "react";
import { api } from "../../data/api.ts";
import { queryKey } from "../../data/queries.ts";
import { showToast } from "../../ui/Toasts.tsx";
import { useGo } from "../frame/screens.ts";

/** Follows a wikilink. One to a missing page offers to create it, beside the page that holds the link. */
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
        const id = randomUUID();
        await api(saveDocument, { id, version: 0, title, body: "", folderId });
        go.push("Editor", { id });
      };
      const key = queryKey(resolveLink, { target, from });
      client
        .fetchQuery({ queryKey: key, queryFn: () => api(resolveLink, { target, from }), staleTime: 0 })
        // Offline, a link that was followed before still works.
        .catch((error) => client.getQueryData<{ id: string | null }>(key) ?? Promise.reject(error))
        .then(({ id }) => {
          if (id) go.push("Document", { id, ...(heading && { heading }) });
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
