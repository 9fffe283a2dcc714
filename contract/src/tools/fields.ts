import * as z from "zod";
import { Id, text } from "../fields.ts";

/** A path such as `Clients/Acme`, or a folder's id. */
export const FolderReference = text(3000);

export const InRun = z.object({ run_id: Id.optional() });

/** The first write outside a run opens one, and its result carries the brief. */
export const OpenedRun = z.object({ run_id: Id.optional(), brief: z.string().optional() });
