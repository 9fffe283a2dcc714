import { briefText } from "@wiki/contract/brief-text";
import type { Agent } from "../../core/actor.ts";
import type { Services } from "../../core/services.ts";
import { transact } from "../../core/transaction.ts";
import { currentBrief } from "../brief/current.ts";
import { noteBriefRead } from "./write.ts";

/** The brief for an agent that reads it outside a run. */
export function readBrief(services: Services, agent: Agent): Promise<string> {
  return transact(services, agent, "writes", async (tx) => {
    const brief = await currentBrief(tx);
    await noteBriefRead(tx, brief.version);
    return briefText(brief);
  });
}
