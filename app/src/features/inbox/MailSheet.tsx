import {
  convertMail,
  deleteMail,
  getMail,
  handOverMail,
  type InboundEmail,
  type MailContent,
  mailLimits,
} from "@wiki/contract/inbox";
import { KB } from "@wiki/contract/limits";
import Paperclip from "lucide-react-native/icons/paperclip";
import { type ReactNode, useState } from "react";
import { Linking } from "react-native";
import { useOnline } from "../../data/network.ts";
import { useAction, useRead } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Card } from "../../ui/Card.tsx";
import { Confirm } from "../../ui/Confirm.tsx";
import { Detail } from "../../ui/Detail.tsx";
import { Notice, Problem } from "../../ui/Notice.tsx";
import { Row } from "../../ui/Row.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Loaded } from "../../ui/States.tsx";
import { Text } from "../../ui/Text.tsx";
import { space } from "../../ui/theme.ts";
import { formatMoment } from "../../ui/time.ts";
import { useGo } from "../frame/screens.ts";

// A sender is easily faked, so only Google's own confirmation links become a button.
const CONFIRMATION_LINK = /https:\/\/mail(-settings)?\.google\.com\/mail\/vf-\S+/;

export function MailSheet({ id, title, onClose }: { id: string; title: string; onClose(): void }): ReactNode {
  const go = useGo();
  const online = useOnline();
  const mail = useRead(getMail, { id });
  const taskId = mail.data?.taskId;
  const resultId = mail.data?.resultId;
  const [deleting, setDeleting] = useState(false);
  const openTask = (): void => {
    onClose();
    if (taskId) go.navigate("Task", { id: taskId });
  };
  const openResult = (): void => {
    onClose();
    if (resultId) go.navigate("Document", { id: resultId });
  };
  const remove = useAction(deleteMail, { onSuccess: onClose });
  const handOver = useAction(handOverMail, { onSuccess: openTask });
  if (deleting) {
    return (
      <Confirm
        title="Delete this mail?"
        message="Its task goes with it. Pages that were written about it stay."
        verb="Delete"
        action={remove}
        onConfirm={() => remove.mutate({ id })}
        onClose={() => setDeleting(false)}
      />
    );
  }
  const footer = taskId && (
    <>
      <Button kind={resultId ? "outlined" : "filled"} label="Open its task" onPress={openTask} />
      {resultId && <Button kind="filled" label="Read the result" onPress={openResult} />}
    </>
  );
  return (
    <Detail title={title} onClose={onClose} footer={footer} width={680}>
      <Loaded query={mail}>{(loaded) => <MailBody mail={loaded} content={loaded.content} />}</Loaded>
      <Problem error={handOver.error} />
      <Stack row wrap style={{ marginHorizontal: -space.m }}>
        {taskId && (
          <Button
            kind="quiet"
            label="Hand to a connected agent"
            disabled={!online}
            busy={handOver.isPending}
            onPress={() => handOver.mutate({ id })}
          />
        )}
        <Button kind="quiet" danger label="Delete" onPress={() => setDeleting(true)} />
      </Stack>
    </Detail>
  );
}

function MailBody({ mail, content }: { mail: InboundEmail; content: MailContent }): ReactNode {
  const convert = useAction(convertMail);
  const confirmation = mail.isConfirmation ? CONFIRMATION_LINK.exec(content.text)?.[0] : undefined;
  return (
    <>
      <Text variant="detail" tone="secondary">
        {[mail.from, formatMoment(mail.createdAt), formatSize(mail.bodySize)].filter(Boolean).join(" · ")}
      </Text>
      {mail.state === "rejected" && (
        <Notice
          tint="danger"
          text="This mail is over 1 MB, so it was not kept. Forward it again without its attachments."
        />
      )}
      {mail.state === "received" && !mail.isConfirmation && (
        <Notice text={`Up to ${mailLimits.tasksPerDay} mails a day become tasks. This one waits its turn.`}>
          <Button
            kind="quiet"
            label="Make its task now"
            busy={convert.isPending}
            onPress={() => convert.mutate({ id: mail.id })}
          />
        </Notice>
      )}
      <Problem error={convert.error} />
      {confirmation && (
        <Notice tint="action" text="Gmail asks whether it may forward mail here.">
          <Button kind="quiet" label="Confirm at Google" onPress={() => Linking.openURL(confirmation)} />
        </Notice>
      )}
      {content.note !== "" && (
        <Card gap="xs">
          <Text variant="label">Note above the message</Text>
          <Text selectable>{content.note}</Text>
        </Card>
      )}
      <Text selectable>{content.text}</Text>
      {content.attachments.map(({ name, size }, index) => (
        <Row key={index} icon={Paperclip} title={name} detail={`${formatSize(size)} · not kept`} />
      ))}
    </>
  );
}

function formatSize(bytes: number): string {
  return `${Math.ceil(bytes / KB).toLocaleString("en")}\u00a0KB`;
}
