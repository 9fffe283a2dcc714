import { listDevices, revokeDevice } from "@wiki/contract/account";
import type { ReactNode } from "react";
import { useAction, useList } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Row } from "../../ui/Row.tsx";
import { Section } from "../../ui/Section.tsx";
import { Loaded } from "../../ui/States.tsx";
import { formatMoment } from "../../ui/time.ts";

export function Devices(): ReactNode {
  const revoke = useAction(revokeDevice);
  return (
    <Section title="Signed-in devices">
      <Loaded query={useList(listDevices, {})}>
        {(devices) =>
          devices.map(({ id, name, isThisOne, lastUsedAt }) => (
            <Row
              key={id}
              title={name}
              detail={isThisOne ? "This device" : `Last used ${formatMoment(lastUsedAt)}`}
              trailing={
                !isThisOne && (
                  <Button
                    kind="quiet"
                    danger
                    label="Revoke"
                    aria-label={`Revoke ${name}`}
                    onPress={() => revoke.mutate({ id })}
                  />
                )
              }
            />
          ))
        }
      </Loaded>
      <Problem error={revoke.error} />
    </Section>
  );
}
