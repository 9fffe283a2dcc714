import { type Connection, revokeConnection } from "@wiki/contract/connections";
import { type ReactNode, useState } from "react";
import { useAction } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Confirm } from "../../ui/Confirm.tsx";
import { Row } from "../../ui/Row.tsx";
import { formatMoment } from "../../ui/time.ts";
import { useFolders } from "../folders/useFolders.ts";
import { useGo } from "../frame/screens.ts";
import { levelNames } from "./TermsFields.tsx";

export function lastUse({ lastUsedAt }: Connection): string {
  return lastUsedAt ? `Last used ${formatMoment(lastUsedAt)}` : "Not used yet";
}

export function ConnectionRow({ connection }: { connection: Connection }): ReactNode {
  const go = useGo();
  const folders = useFolders();
  const names = connection.folderIds?.flatMap((id) => folders.byId(id)?.name ?? []);
  const reach = !names ? "Whole wiki" : names.length === 1 ? names[0] : `${names.length} folders`;
  return (
    <Row
      title={connection.label}
      detail={`${lastUse(connection)} · ${levelNames[connection.level]} · ${reach}`}
      trailing={<RevokeButton connection={connection} />}
      onPress={() => go.navigate("Connection", { id: connection.id })}
    />
  );
}

export function RevokeButton({ connection: { id, label } }: { connection: Connection }): ReactNode {
  const [asking, setAsking] = useState(false);
  const revoke = useAction(revokeConnection, { onSuccess: () => setAsking(false) });
  return (
    <>
      <Button
        kind="quiet"
        danger
        label="Revoke"
        aria-label={`Revoke ${label}`}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Confirm
          title={`Revoke ${label}?`}
          message="It loses access at once. What it wrote stays."
          verb="Revoke"
          action={revoke}
          onConfirm={() => revoke.mutate({ id })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
