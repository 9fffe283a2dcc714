import { listConnections } from "@wiki/contract/connections";
import type { ReactNode } from "react";
import { useRead } from "../../data/queries.ts";
import { Notice } from "../../ui/Notice.tsx";
import { Loaded } from "../../ui/States.tsx";
import { useFolders } from "./useFolders.ts";

/** Names the connections that cannot read what is in one folder, and could once it is in the other. */
export function GainedAccess({
  from,
  to,
  what,
}: {
  from: string | null;
  to: string | null;
  what: string;
}): ReactNode {
  const folders = useFolders();
  const reaches = (given: readonly string[], id: string | null): boolean =>
    Boolean(folders.byId(id)?.lineage.some((above) => given.includes(above)));
  return (
    <Loaded query={useRead(listConnections, {})}>
      {({ items }) => {
        const names = items
          .filter(({ folderIds }) => folderIds && reaches(folderIds, to) && !reaches(folderIds, from))
          .map(({ label }) => label);
        return (
          names.length > 0 && <Notice tint="ai" text={`${names.join(", ")} will gain access to ${what}.`} />
        );
      }}
    </Loaded>
  );
}
