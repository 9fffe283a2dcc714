import { deleteConnection, listConnections } from "@wiki/contract/connections";
import type { ReactNode } from "react";
import { useOnline } from "../../data/network.ts";
import { useAction, useList } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Row } from "../../ui/Row.tsx";
import { Section } from "../../ui/Section.tsx";
import { lastUse } from "./ConnectionRow.tsx";

export function Revoked(): ReactNode {
  const online = useOnline();
  const revoked = useList(listConnections, { state: "revoked" }).data;
  const remove = useAction(deleteConnection);
  if (!revoked?.length) return null;
  return (
    <Section title="Revoked" hint="These have no access. Deleting one keeps its runs and pages.">
      <Problem error={remove.error} />
      {revoked.map((connection) => (
        <Row
          key={connection.id}
          title={connection.label}
          detail={lastUse(connection)}
          trailing={
            <Button
              kind="quiet"
              danger
              label="Delete"
              aria-label={`Delete ${connection.label}`}
              disabled={!online}
              onPress={() => remove.mutate({ id: connection.id })}
            />
          }
        />
      ))}
    </Section>
  );
}
