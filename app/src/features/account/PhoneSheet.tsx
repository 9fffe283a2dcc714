import { listDevices } from "@wiki/contract/account";
import { makePhoneLink, withdrawPhoneLink } from "@wiki/contract/auth";
import { isLoopback } from "@wiki/contract/connections";
import { type ReactNode, useEffect, useState } from "react";
import { api } from "../../data/api.ts";
import { useAction, useList } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Notice, Problem } from "../../ui/Notice.tsx";
import { QrCode } from "../../ui/QrCode.tsx";
import { Sheet } from "../../ui/Sheet.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Text } from "../../ui/Text.tsx";

/** Shows a QR code that signs one phone in, until it is used, expires or is closed. */
export function PhoneSheet({ onClose }: { onClose(): void }): ReactNode {
  const { data: link, error, isIdle, mutate, reset } = useAction(makePhoneLink);
  const arrived = useNewDevice();
  useEffect(() => {
    mutate({});
    // Offline it cannot be withdrawn, and expires instead.
    return () => void api(withdrawPhoneLink, {}).catch(() => undefined);
  }, [mutate]);
  useEffect(() => {
    const timer = link && setTimeout(reset, link.seconds * 1000);
    return () => clearTimeout(timer);
  }, [link, reset]);

  if (arrived) {
    return (
      <Sheet
        title="Sign in a phone"
        width={440}
        onClose={onClose}
        footer={<Button kind="filled" label="Done" onPress={onClose} />}
      >
        <Text role="status">
          {arrived} is signed in. If that was not you, revoke it under Signed-in devices.
        </Text>
      </Sheet>
    );
  }
  return (
    <Sheet title="Sign in a phone" width={440} onClose={onClose}>
      {link && isLoopback(new URL(link.url).hostname) && (
        <Notice text="A phone cannot reach this server yet: it answers only on this computer. Start it with HOST=0.0.0.0 and this computer’s network address as PUBLIC_URL." />
      )}
      <Text>
        Point your phone’s camera at this code. It signs in whoever scans it, once, within two minutes.
      </Text>
      <Stack align="center" gap="m" style={{ minHeight: 264, justifyContent: "center" }}>
        {link && <QrCode label="QR code that signs a phone in" value={link.url} />}
        {isIdle && <Text tone="secondary">The code has expired.</Text>}
        {(isIdle || error) && <Button kind="filled" label="Show a new code" onPress={() => mutate({})} />}
      </Stack>
      <Problem error={error} />
    </Sheet>
  );
}

/** The name of a device that signed in since the first list of them. */
function useNewDevice(): string | undefined {
  const devices = useList(listDevices, {}).data;
  const [known, setKnown] = useState(devices);
  if (devices && !known) setKnown(devices);
  return known && devices?.find(({ id }) => !known.some((device) => device.id === id))?.name;
}
