import { getMe } from "@wiki/contract/account";
import { type InboundEmail, listInbox, replaceForwardAddress, sendSampleMail } from "@wiki/contract/inbox";
import { type ReactNode, useState } from "react";
import { useOnline } from "../../data/network.ts";
import { useAction, useList, useRead } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Confirm } from "../../ui/Confirm.tsx";
import { CopyField } from "../../ui/CopyField.tsx";
import { List } from "../../ui/List.tsx";
import { Badge, Problem } from "../../ui/Notice.tsx";
import { Row } from "../../ui/Row.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Empty } from "../../ui/States.tsx";
import { Text } from "../../ui/Text.tsx";
import { formatMoment } from "../../ui/time.ts";
import { Page } from "../frame/Page.tsx";
import { placeIcons } from "../frame/places.ts";
import { MailSheet } from "./MailSheet.tsx";
import { describeState, subjectOf } from "./mail-state.ts";

export function InboxScreen(): ReactNode {
  const online = useOnline();
  const [opened, setOpened] = useState<InboundEmail>();
  const sample = useAction(sendSampleMail);
  return (
    <Page
      title="Inbox"
      fill
      detail={
        opened && (
          <MailSheet
            key={opened.id}
            id={opened.id}
            title={subjectOf(opened)}
            onClose={() => setOpened(undefined)}
          />
        )
      }
    >
      <List
        query={useList(listInbox, {})}
        header={<ForwardAddress />}
        empty={
          <Empty
            icon={placeIcons.Inbox}
            text="Forward a mail to your address and it becomes a research task."
          >
            <Button
              kind="filled"
              label="Send a sample mail"
              disabled={!online}
              busy={sample.isPending}
              onPress={() => sample.mutate({})}
            />
            <Problem error={sample.error} />
          </Empty>
        }
        renderItem={(mail) => (
          <Row
            title={subjectOf(mail)}
            detail={
              <Text variant="detail" tone="secondary" numberOfLines={1}>
                {[formatMoment(mail.createdAt), mail.from].filter(Boolean).join(" · ")}
              </Text>
            }
            trailing={<Badge {...describeState(mail)} />}
            onPress={() => setOpened(mail)}
          />
        )}
      />
    </Page>
  );
}

function ForwardAddress(): ReactNode {
  const address = useRead(getMe, {}).data?.forwardAddress;
  const [replacing, setReplacing] = useState(false);
  const replace = useAction(replaceForwardAddress, { onSuccess: () => setReplacing(false) });
  if (!address) return null;
  return (
    <Stack gap="xs">
      <CopyField label="Your private forwarding address" value={address} />
      <Stack row gap="s">
        <Text variant="detail" tone="secondary" style={{ flex: 1 }}>
          {address.endsWith("@localhost")
            ? "Real mail arrives here only once whoever runs this server has set up a mail domain."
            : "Anyone who knows it can send mail here, so keep it to yourself."}
        </Text>
        <Button kind="quiet" label="Replace" onPress={() => setReplacing(true)} />
      </Stack>
      {replacing && (
        <Confirm
          title="Replace your address?"
          message="Mail sent to the old address will be dropped. Update any forwarding rule that uses it."
          verb="Replace"
          action={replace}
          onConfirm={() => replace.mutate({})}
          onClose={() => setReplacing(false)}
        />
      )}
    </Stack>
  );
}
