import { getDashboard } from "@wiki/contract/dashboard";
import type { ReactNode } from "react";
import { useRead } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { CopyField } from "../../ui/CopyField.tsx";
import { Notice } from "../../ui/Notice.tsx";
import { TASKS_PROMPT } from "../connections/assistants.ts";
import { useGo } from "../frame/screens.ts";

/** The server cannot call an agent, so a waiting task moves only when the owner does this. */
export function WaitingForAgent(): ReactNode {
  const go = useGo();
  if (useRead(getDashboard, {}).data?.hasConnection === false) {
    return (
      <Notice tint="action" text="This waits for a connected agent, and you have none.">
        <Button kind="quiet" label="Connect one" onPress={() => go.navigate("Connections")} />
      </Notice>
    );
  }
  return <CopyField label="To have it done, say this to your agent" value={TASKS_PROMPT} />;
}
