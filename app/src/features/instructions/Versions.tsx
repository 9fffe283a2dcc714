import {
  type BriefVersion,
  deleteBriefVersion,
  listBriefVersions,
  restoreBriefVersion,
} from "@wiki/contract/brief";
import { deleteSuggestion, listSuggestions } from "@wiki/contract/suggestions";
import { type ReactNode, useState } from "react";
import { useOnline } from "../../data/network.ts";
import { useAction, useList } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Confirm } from "../../ui/Confirm.tsx";
import { Diff } from "../../ui/Diff.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Row } from "../../ui/Row.tsx";
import { Section } from "../../ui/Section.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { formatMoment } from "../../ui/time.ts";
import { briefLines } from "./draft.ts";

export function Versions(): ReactNode {
  const { data = [], hasMore, loadMore } = useList(listBriefVersions, {});
  const [openId, setOpenId] = useState<string>();
  const restore = useAction(restoreBriefVersion, { onSuccess: () => setOpenId(undefined) });
  const online = useOnline();
  const [deleting, setDeleting] = useState<BriefVersion>();
  const remove = useAction(deleteBriefVersion, { onSuccess: () => setDeleting(undefined) });
  // The last one loaded waits for the version before it, which its diff needs.
  const versions = hasMore ? data.slice(0, -1) : data;
  return (
    <>
      <Section
        title="Change history"
        hint={data.length === 0 ? "Each save of your brief will be listed here." : undefined}
      >
        <Problem error={restore.error} />
        {versions.map(({ id, version, snapshot, source, createdAt }, index) => {
          const earlier = data[index + 1];
          return (
            <Stack key={id} gap="s">
              <Row
                title={`Version ${version}`}
                detail={`${source === "suggestion" ? "From a suggestion" : "By you"} · ${formatMoment(createdAt)}`}
                value={index === 0 ? "Current" : undefined}
                onPress={() => setOpenId(id === openId ? undefined : id)}
              />
              {id === openId && (
                <Diff before={earlier ? briefLines(earlier.snapshot) : ""} after={briefLines(snapshot)} />
              )}
              {id === openId && index > 0 && (
                <Stack row gap="s">
                  <Button
                    label="Restore"
                    disabled={!online}
                    busy={restore.isPending}
                    onPress={() => restore.mutate({ id })}
                  />
                  <Button
                    kind="quiet"
                    danger
                    label="Delete"
                    disabled={!online}
                    onPress={() => setDeleting(data[index])}
                  />
                </Stack>
              )}
            </Stack>
          );
        })}
        {hasMore && <Button kind="quiet" label="Show earlier versions" onPress={loadMore} />}
      </Section>
      <PastSuggestions />
      {deleting && (
        <Confirm
          title={`Delete version ${deleting.version}?`}
          message="It can no longer be restored. Your current brief stays as it is."
          verb="Delete for good"
          action={remove}
          onConfirm={() => remove.mutate({ id: deleting.id })}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </>
  );
}

function PastSuggestions(): ReactNode {
  const { data, hasMore, loadMore } = useList(listSuggestions, {});
  const online = useOnline();
  const remove = useAction(deleteSuggestion);
  const decided = data?.filter(({ state }) => state !== "pending");
  if (!decided?.length) return null;
  return (
    <Section title="Past suggestions" hint="One that you delete can be suggested again.">
      <Problem error={remove.error} />
      {decided.map(({ id, patch, state, createdAt }) => (
        <Row
          key={id}
          title={patch.addRule ?? patch.reason}
          detail={`${state === "accepted" ? "Accepted" : "Rejected"} · ${formatMoment(createdAt)}`}
          trailing={
            <Button
              kind="quiet"
              danger
              label="Delete"
              disabled={!online}
              onPress={() => remove.mutate({ id })}
            />
          }
        />
      ))}
      {hasMore && <Button kind="quiet" label="Show more" onPress={loadMore} />}
    </Section>
  );
}
