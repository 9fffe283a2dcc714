import type { Feature } from "../core/feature.ts";
import { account } from "./account/index.ts";
import { approvals } from "./approvals/index.ts";
import { attachments } from "./attachments/index.ts";
import { auth } from "./auth/index.ts";
import { backups } from "./backups/index.ts";
import { brief } from "./brief/index.ts";
import { comments } from "./comments/index.ts";
import { connections } from "./connections/index.ts";
import { dashboard } from "./dashboard/index.ts";
import { documents } from "./documents/index.ts";
import { folders } from "./folders/index.ts";
import { history } from "./history/index.ts";
import { inbox } from "./inbox/index.ts";
import { links } from "./links/index.ts";
import { memories } from "./memories/index.ts";
import { models } from "./models/index.ts";
import { notifications } from "./notifications/index.ts";
import { oauth } from "./oauth/index.ts";
import { builtinRunner } from "./runner/index.ts";
import { runs } from "./runs/index.ts";
import { search } from "./search/index.ts";
import { server } from "./server/index.ts";
import { shares } from "./shares/index.ts";
import { tasks } from "./tasks/index.ts";
import { transfer } from "./transfer/index.ts";

/** Agents see the tools in this order. */
export const features: readonly Feature[] = [
  runs,
  search,
  documents,
  folders,
  history,
  links,
  memories,
  brief,
  approvals,
  comments,
  tasks,
  inbox,
  transfer,
  shares,
  attachments,
  models,
  builtinRunner(() => operations),
  connections,
  oauth,
  dashboard,
  notifications,
  account,
  auth,
  backups,
  server,
];

export const operations = features.flatMap((feature) => feature.operations);
