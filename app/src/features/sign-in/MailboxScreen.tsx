import { useQuery } from "@tanstack/react-query";
import { readMailbox } from "@wiki/contract/auth";
import type { ReactNode } from "react";
import { Linking } from "react-native";
import { serverUrl } from "../../data/device";
import { send } from "../../data/send.ts";
import { Button } from "../../ui/Button.tsx";
import { Card } from "../../ui/Card.tsx";
import { Empty, Loaded } from "../../ui/States.tsx";
import { Text } from "../../ui/Text.tsx";
import { formatMoment } from "../../ui/time.ts";
import { PlainPage } from "../frame/PlainPage.tsx";
import { useFragment } from "./fragment";

export function MailboxScreen(): ReactNode {
  const key = useFragment().get("key") ?? "";
  const mailbox = useQuery({
    queryKey: ["mailbox"],
    queryFn: () => send(readMailbox, { key }),
    refetchInterval: 2000,
    gcTime: 0,
  });
  return (
    <PlainPage title="Dev mailbox" width={620}>
      <Text tone="secondary">
        This server has no mail server, so all that it would send lands here until it restarts.
      </Text>
      <Loaded query={mailbox}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty text="No mail yet. Ask for a sign-in link and it will appear here." />
          ) : (
            items.map(({ id, to, subject, text, sentAt }) => {
              const signInPath = /\/sign-in#\S+/.exec(text)?.[0];
              return (
                <Card key={id} role="article">
                  <Text variant="strong">{subject}</Text>
                  <Text variant="detail" tone="secondary">
                    To {to} · {formatMoment(sentAt)}
                  </Text>
                  <Text selectable>{text}</Text>
                  {signInPath && (
                    <Button
                      label="Open the link"
                      onPress={() => Linking.openURL(serverUrl() + signInPath)}
                      style={{ alignSelf: "flex-start" }}
                    />
                  )}
                </Card>
              );
            })
          )
        }
      </Loaded>
    </PlainPage>
  );
}
