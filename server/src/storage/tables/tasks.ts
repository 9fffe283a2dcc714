import type { OwnedRow, Sealed } from "./columns.ts";

export interface TaskTables {
  tasks: OwnedRow & {
    title: Sealed<string>;
    prompt: Sealed<string>;
    schedule: object;
    folderId: string | null;
    enabled: boolean;
    nextRunAt: string | null;
  };
}
