import { getDashboard } from "@wiki/contract/dashboard";
import { type ReactNode, useEffect } from "react";
import { useRead } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Section } from "../../ui/Section.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Loaded } from "../../ui/States.tsx";
import { Page } from "../frame/Page.tsx";
import { placeIcons } from "../frame/places.ts";
import { useGo } from "../frame/screens.ts";
import { NotificationsOffer } from "../notifications/NotificationsOffer.tsx";
import { HeldPages } from "../sharing/Release.tsx";
import { Activity } from "./Activity.tsx";
import { GetStarted } from "./GetStarted.tsx";
import { UnclaimedTasks } from "./UnclaimedTasks.tsx";
import { Waiting } from "./Waiting.tsx";
import { UnansweredComments } from "./WaitingComments.tsx";

/** No hint tells that six hours have passed since a notice was dismissed. */
const LOOK_AGAIN_MS = 5 * 60_000;

export function DashboardScreen(): ReactNode {
  const go = useGo();
  const query = useRead(getDashboard, {});
  const { refetch } = query;
  useEffect(() => {
    const timer = setInterval(() => refetch(), LOOK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [refetch]);
  return (
    <Page title="Dashboard">
      <GetStarted hasBrief={query.data?.hasBrief} />
      <Loaded query={query}>
        {(dashboard) => (
          <>
            <Waiting dashboard={dashboard} />
            <UnansweredComments />
            <HeldPages />
            <UnclaimedTasks />
            <Activity />
            <Section title="Shortcuts">
              <Stack row wrap gap="s">
                <Button
                  icon={placeIcons.Memory}
                  label="All memory"
                  onPress={() => go.navigate("Memory", { tab: "kept" })}
                />
                <Button
                  icon={placeIcons.Connections}
                  label="Connections"
                  onPress={() => go.navigate("Connections")}
                />
                <Button icon={placeIcons.Sharing} label="Sharing" onPress={() => go.navigate("Sharing")} />
              </Stack>
              {dashboard.hasRun && <NotificationsOffer />}
            </Section>
          </>
        )}
      </Loaded>
    </Page>
  );
}
