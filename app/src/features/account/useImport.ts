import { useQuery, useQueryClient } from "@tanstack/react-query";
import { MB } from "@wiki/contract/limits";
import { getImportProgress, type ImportReport, importFile, importLimits } from "@wiki/contract/transfer";
import { useEffect } from "react";
import { api } from "../../data/api.ts";
import type { PickedFile } from "../../data/files";
import { showToast } from "../../ui/Toasts.tsx";
import { uploadsOf } from "./uploads.ts";

export interface Outcome extends ImportReport {
  /** Chosen files of which nothing came in. */
  refused: ImportReport["skipped"];
}

interface State {
  /** The file that is being imported. */
  current?: string;
  outcome?: Outcome;
}

// In the account's cache, so that an import outlives the sheet that started it.
const STATE = ["import", {}];

export function useImport(): State & {
  progress?: { done: number; total: number };
  start(files: PickedFile[]): Promise<void>;
} {
  const client = useQueryClient();
  const { data: state } = useQuery<State>({
    queryKey: STATE,
    queryFn: () => ({}),
    initialData: {},
    enabled: false,
  });
  const { data: progress } = useQuery({
    queryKey: ["import-progress", {}],
    queryFn: () => api(getImportProgress, {}),
    enabled: state.current !== undefined,
    refetchInterval: 500,
    gcTime: 0,
  });
  // A report that has been seen is not shown again.
  useEffect(
    () => () => void client.setQueryData<State>(STATE, (last) => ({ current: last?.current })),
    [client],
  );

  async function start(files: PickedFile[]): Promise<void> {
    const outcome: Outcome = { imported: 0, skipped: [], refused: [] };
    for (const file of uploadsOf(files)) {
      client.setQueryData<State>(STATE, { current: file.name });
      try {
        if (file.size > importLimits.uploadBytes)
          throw new Error(`An import is at most ${importLimits.uploadBytes / MB} MB. Split it.`);
        const { imported, skipped } = await api(importFile, { name: file.name, bytes: await file.bytes() });
        outcome.imported += imported;
        outcome.skipped = outcome.skipped.concat(skipped);
      } catch (error) {
        outcome.refused.push({ path: file.name, reason: (error as Error).message });
      }
    }
    client.setQueryData<State>(STATE, { outcome });
    if (!client.getQueryCache().find({ queryKey: STATE })?.getObserversCount())
      showToast(`${summaryOf(outcome)} The report is under Account, Import.`);
    await client.invalidateQueries();
  }
  return { ...state, progress, start };
}

export function summaryOf({ imported }: ImportReport): string {
  return `${imported.toLocaleString()} ${imported === 1 ? "page" : "pages"} imported.`;
}
