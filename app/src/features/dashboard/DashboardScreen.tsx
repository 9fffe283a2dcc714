import { type Dashboard, dismissNotice, getDashboard } from "@wiki/contract/dashboard";
import MessageSquare from "lucide-react-native/icons/message-square";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useEffect, useState } from "react";
import { useAction, useRead } from "../../data/queries.ts";
import { Button, IconButton } from "../../ui/Button.tsx";
import { Notice } from "../../ui/Notice.tsx";
import { Row } from "../../ui/Row.tsx";
import { Section } from "../../ui/Section.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Loaded } from "../../ui/States.tsx";
import { showToast } from "../../ui/Toasts.tsx";
import { formatMoment } from "../../ui/time.ts";
import { Page } from "../frame/Page.tsx";
import { placeIcons } from "../frame/places.ts";
import { useGo } from "../frame/screens.ts";
import { NotificationsOffer } from "../notifications/NotificationsOffer.tsx";
import { HeldPages } from "../sharing/Release.tsx";
import { Activity } from "./Activity.tsx";
import { GetStarted } from "./GetStarted.tsx";
import { queueKeys, queues } from "./queues.ts";
import { UnclaimedTasks } from "./UnclaimedTasks.tsx";
import { OpenComments, UnansweredComments } from "./WaitingComments.tsx";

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
      <Loaded query={query}>
        {(dashboard) => (
          <>
            <GetStarted hasBrief={dashboard.hasBrief} />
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

function Waiting({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const go = useGo();
  const [showsComments, setShowsComments] = useState(false);
  const dismiss = useAction(dismissNotice, { onError: (error) => showToast(error.message) });
  return (
    <Section title="Waiting for you">
      {dashboard.notices.map((key) => (
        <Notice
          key={key}
          tint="action"
          text={dashboard[key] === 1 ? queues[key].one : `${dashboard[key]} ${queues[key].many}`}
        >
          <Stack row>
            <Button kind="quiet" label="Review" onPress={() => go.navigate(queues[key].place)} />
            <IconButton label="Dismiss" icon={X} onPress={() => dismiss.mutate({ key })} />
          </Stack>
        </Notice>
      ))}
      <Stack>
        {queueKeys.map((key) => (
          <Row
            key={key}
            icon={placeIcons[queues[key].place]}
            title={queues[key].title}
            value={dashboard[key]}
            onPress={() => go.navigate(queues[key].place)}
          />
        ))}
        <Row
          icon={MessageSquare}
          title="Open comments"
          value={dashboard.openComments}
          onPress={() => setShowsComments(!showsComments)}
        />
        {showsComments && <OpenComments />}
        <Row
          icon={placeIcons.Tasks}
          title="Next scheduled run"
          value={dashboard.nextRunAt ? formatMoment(dashboard.nextRunAt) : "None"}
          onPress={() => go.navigate("Tasks")}
        />
      </Stack>
    </Section>
  );
}
