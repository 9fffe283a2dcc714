import type { OwnModel } from "@wiki/contract/models";
import type { Schedule } from "@wiki/contract/schedule";
import type { DoneBy, QuotedMail, Task } from "@wiki/contract/tasks";
import type { Generated } from "kysely";
import type { OwnedRow, Sealed, SealedOrNull } from "./columns.ts";

export interface TaskTables {
  tasks: OwnedRow & {
    title: Sealed<string>;
    prompt: Sealed<string>;
    schedule: Schedule;
    folderId: string | null;
    enabled: boolean;
    doneBy: Generated<DoneBy>;
    origin: Generated<Task["origin"]>;
    quotedMail: SealedOrNull<QuotedMail>;
    nextRunAt: string | null;
  };
  modelChoices: { ownerId: string; own: SealedOrNull<OwnModel>; webSearch: boolean };
}
