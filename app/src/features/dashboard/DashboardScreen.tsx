import { getDashboard } from "@wiki/contract/dashboard";
import MessageSquare from "lucide-react-native/icons/message-square";
import type { ReactNode } from "react";
import { useRead } from "../../data/queries.ts";
import { Row } from "../../ui/Row.tsx";
import { Section } from "../../ui/Section.tsx";
import { Loaded } from "../../ui/States.tsx";
import { formatMoment } from "../../ui/time.ts";
import { Page } from "../frame/Page.tsx";
import { placeIcons } from "../frame/places.ts";
import { useGo } from "../frame/screens.ts";

export function DashboardScreen(): ReactNode {
  const go = useGo();
  return (
    <Page title="Dashboard">
      <Loaded query={useRead(getDashboard, {})}>
        {(dashboard) => (
          <>
            {!(dashboard.hasConnection && dashboard.hasBrief) && (
              <Section title="Get started">
                {!dashboard.hasConnection && (
                  <Row
                    icon={placeIcons.Connections}
                    tone="action"
                    title="Connect your first agent"
                    detail="Claude, ChatGPT or any other that speaks MCP"
                    onPress={() => go.navigate("Connections")}
                  />
                )}
                {!dashboard.hasBrief && (
                  <Row
                    icon={placeIcons.Instructions}
                    tone="action"
                    title="Write your brief"
                    detail="Every agent reads it before it starts"
                    onPress={() => go.navigate("Instructions")}
                  />
                )}
              </Section>
            )}
            <Section title="Waiting for you">
              <Row
                icon={placeIcons.Approvals}
                title="Approvals"
                value={dashboard.pendingApprovals}
                onPress={() => go.navigate("Approvals")}
              />
              <Row
                icon={placeIcons.Memory}
                title="Pending memories"
                value={dashboard.pendingMemories}
                onPress={() => go.navigate("Memory")}
              />
              <Row
                icon={placeIcons.Instructions}
                title="Brief suggestions"
                value={dashboard.pendingSuggestions}
                onPress={() => go.navigate("Instructions")}
              />
              <Row
                icon={MessageSquare}
                title="Open comments"
                value={dashboard.openComments}
                onPress={() => go.navigate("Wiki")}
              />
              <Row
                icon={placeIcons.Tasks}
                title="Next scheduled run"
                value={dashboard.nextRunAt ? formatMoment(dashboard.nextRunAt) : "None"}
                onPress={() => go.navigate("Tasks")}
              />
            </Section>
          </>
        )}
      </Loaded>
    </Page>
  );
}
