import { StackActions } from "@react-navigation/native";
import { clearNotifications, listNotifications } from "@wiki/contract/notifications";
import type { ReactNode } from "react";
import { useAction, useList } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { List } from "../../ui/List.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Row } from "../../ui/Row.tsx";
import { Sheet } from "../../ui/Sheet.tsx";
import { Empty } from "../../ui/States.tsx";
import { space } from "../../ui/theme.ts";
import { formatMoment } from "../../ui/time.ts";
import { useGo } from "../frame/screens.ts";
import { NotificationsOffer } from "./NotificationsOffer.tsx";
import { routeOf } from "./route.ts";

export function NotificationsSheet({ onClose }: { onClose(): void }): ReactNode {
  const notifications = useList(listNotifications, { include: "read" });
  const go = useGo();
  const clear = useAction(clearNotifications);
  const footer = (
    <>
      <Problem error={clear.error} />
      <Button
        danger
        label="Delete all"
        disabled={!notifications.data?.length}
        busy={clear.isPending}
        onPress={() => clear.mutate({})}
      />
    </>
  );
  return (
    <Sheet title="Notifications" fill onClose={onClose} footer={footer}>
      <List
        query={notifications}
        gutter={space.xl}
        header={<NotificationsOffer />}
        empty={<Empty text="None yet. They are kept for 30 days after you have seen them." />}
        renderItem={({ title, body, data, createdAt }) => (
          <Row
            title={title}
            detail={`${formatMoment(createdAt)} · ${body}`}
            onPress={() => {
              onClose();
              const { name, params } = routeOf(data);
              go.dispatch(StackActions.push(name, params));
            }}
          />
        )}
      />
    </Sheet>
  );
}
