import { revokeShare, type Share } from "@wiki/contract/shares";
import type { ReactNode } from "react";
import { useAction } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Row } from "../../ui/Row.tsx";

export const roleLabels = { read: "Can read", comment: "Can comment" } as const;

/** With `onOpen` the row is about the page; without, about the person. */
export function ShareRow({ share, onOpen }: { share: Share; onOpen?: () => void }): ReactNode {
  const revoke = useAction(revokeShare);
  const detail = [onOpen && share.email, roleLabels[share.role], !share.recipientId && "Invited"]
    .filter(Boolean)
    .join(" · ");
  return (
    <>
      <Row
        title={onOpen ? share.title : share.email}
        detail={detail}
        onPress={onOpen}
        trailing={
          <Button
            kind="quiet"
            danger
            label="Revoke"
            aria-label={`Revoke ${share.email}`}
            busy={revoke.isPending}
            onPress={() => revoke.mutate({ id: share.id })}
          />
        }
      />
      <Problem error={revoke.error} />
    </>
  );
}
