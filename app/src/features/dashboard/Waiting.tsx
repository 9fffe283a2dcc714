import { type Dashboard, dismissNotice, type NoticeKey } from "@wiki/contract/dashboard";
import MessageSquare from "lucide-react-native/icons/message-square";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useAction } from "../../data/queries.ts";
import { IconButton } from "../../ui/Button.tsx";
import { Icon } from "../../ui/Icon.tsx";
import { Row } from "../../ui/Row.tsx";
import { Section } from "../../ui/Section.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Text } from "../../ui/Text.tsx";
import { showToast } from "../../ui/Toasts.tsx";
import { Touchable } from "../../ui/Touchable.tsx";
import { radius, space, useColors } from "../../ui/theme.ts";
import { formatMoment } from "../../ui/time.ts";
import { placeIcons } from "../frame/places.ts";
import { useGo } from "../frame/screens.ts";
import { queueKeys, queues } from "./queues.ts";
import { OpenComments } from "./WaitingComments.tsx";

export function Waiting({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const go = useGo();
  const [showsComments, setShowsComments] = useState(false);
  return (
    <Section title="Waiting for you">
      <Stack>
        {queueKeys.map((key) =>
          dashboard.notices.includes(key) ? (
            <QueueNotice key={key} queue={key} count={dashboard[key]} />
          ) : (
            <Row
              key={key}
              icon={placeIcons[queues[key].place]}
              title={queues[key].title}
              value={dashboard[key]}
              onPress={() => go.navigate(queues[key].place)}
            />
          ),
        )}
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

/** Stands in for the queue's plain row until it is dismissed, so that nothing is said twice. */
function QueueNotice({ queue, count }: { queue: NoticeKey; count: number }): ReactNode {
  const go = useGo();
  const colors = useColors();
  const dismiss = useAction(dismissNotice, { onError: (error) => showToast(error.message) });
  const { title, one, many, place } = queues[queue];
  return (
    <Stack
      row
      style={{
        marginHorizontal: -space.s,
        marginBottom: space.xs,
        borderRadius: radius,
        backgroundColor: colors.actionTint,
      }}
    >
      <Touchable onPress={() => go.navigate(place)} style={{ flex: 1, padding: space.s }}>
        <Stack row gap="m">
          <Icon glyph={placeIcons[place]} tone="action" />
          <Stack grow>
            <Stack row gap="m">
              <Text style={{ flex: 1 }}>{title}</Text>
              <Text variant="strong" tone="action">
                {count}
              </Text>
            </Stack>
            <Text variant="detail" tone="secondary">
              {count === 1 ? one : many}
            </Text>
          </Stack>
        </Stack>
      </Touchable>
      <IconButton
        label={`Dismiss the notice about ${title.toLowerCase()}`}
        icon={X}
        onPress={() => dismiss.mutate({ key: queue })}
      />
    </Stack>
  );
}
