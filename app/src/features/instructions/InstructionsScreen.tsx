import { getBrief } from "@wiki/contract/brief";
import { briefText } from "@wiki/contract/brief-text";
import type { ReactNode } from "react";
import { useRead } from "../../data/queries.ts";
import { Card } from "../../ui/Card.tsx";
import { Loaded } from "../../ui/States.tsx";
import { Tabs } from "../../ui/Tabs.tsx";
import { Text } from "../../ui/Text.tsx";
import { LeaveGuard } from "../frame/LeaveGuard.tsx";
import { Page } from "../frame/Page.tsx";
import type { ScreenProps } from "../frame/screens.ts";
import { BriefForm } from "./BriefForm.tsx";
import { isUnsaved, useBriefDraft } from "./draft.ts";
import { Suggestions } from "./Suggestions.tsx";
import { Versions } from "./Versions.tsx";

const tabs = [
  { value: "brief", label: "Brief" },
  { value: "history", label: "What your AI reads" },
] as const;

const LEAVE_UNSAVED = {
  title: "Leave your brief unsaved?",
  message: "Your changes stay on this device, but no agent reads them until you save.",
  verb: "Leave",
};

export function InstructionsScreen({ route, navigation }: ScreenProps<"Instructions">): ReactNode {
  const tab = route.params?.tab === "history" ? "history" : "brief";
  const query = useRead(getBrief, {});
  return (
    <Page title="Instructions">
      <Tabs
        label="Instructions"
        options={tabs}
        value={tab}
        onChange={(value) => navigation.setParams({ tab: value })}
      />
      <Loaded query={query}>
        {(brief) =>
          tab === "brief" ? (
            <>
              <Suggestions brief={brief} />
              <BriefForm saved={brief} onConflict={query.refetch} />
            </>
          ) : (
            <>
              <Card>
                <Text variant="code" selectable testID="brief-preview">
                  {briefText(brief)}
                </Text>
              </Card>
              <Versions />
            </>
          )
        }
      </Loaded>
      <LeaveGuard when={isUnsaved(useBriefDraft())} question={LEAVE_UNSAVED} />
    </Page>
  );
}
