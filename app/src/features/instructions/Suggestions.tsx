import type { Brief } from "@wiki/contract/brief";
import {
  acceptSuggestion,
  applyPatch,
  listSuggestions,
  rejectSuggestion,
  type Suggestion,
} from "@wiki/contract/suggestions";
import type { ReactNode } from "react";
import { useOnline } from "../../data/network.ts";
import { useAction, useList } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Diff } from "../../ui/Diff.tsx";
import { Notice, Problem } from "../../ui/Notice.tsx";
import { ReviewCard } from "../../ui/ReviewCard.tsx";
import { useReviewQueue } from "../../ui/review-queue.ts";
import { Section } from "../../ui/Section.tsx";
import { Text } from "../../ui/Text.tsx";
import { showToast } from "../../ui/Toasts.tsx";
import { RunByline } from "../runs/RunByline.tsx";
import { briefLines } from "./draft.ts";

export function Suggestions({ brief }: { brief: Brief }): ReactNode {
  const online = useOnline();
  const { data } = useList(listSuggestions, { state: "pending" });
  const accepting = useAction(acceptSuggestion, { onSuccess: () => showToast("Your brief is updated") });
  const rejecting = useAction(rejectSuggestion);
  const accept = ({ id }: Suggestion): void => accepting.mutate({ id });
  const refuse = ({ id }: Suggestion): void => rejecting.mutate({ id });
  const current = useReviewQueue(data, { accept, refuse });
  if (!data?.length) return null;
  return (
    <Section title="Suggestions">
      <Problem error={accepting.error ?? rejecting.error} />
      {data.map((suggestion) => {
        const { id, patch, runId, runLabel, createdAt } = suggestion;
        const patched = applyPatch(brief, patch);
        const applies = !("problem" in patched);
        return (
          <ReviewCard
            key={id}
            current={id === current?.id}
            source={<RunByline runId={runId} label={runLabel} at={createdAt} />}
            consequence={applies ? "If you accept it, every future run will read this." : undefined}
            actions={
              <>
                {applies && (
                  <Button
                    kind="filled"
                    label="Accept"
                    disabled={!online}
                    busy={accepting.isPending}
                    onPress={() => accept(suggestion)}
                  />
                )}
                <Button
                  label="Reject"
                  disabled={!online}
                  busy={rejecting.isPending}
                  onPress={() => refuse(suggestion)}
                />
              </>
            }
          >
            <Text>{patch.reason}</Text>
            {applies ? (
              <Diff before={briefLines(brief)} after={briefLines(patched)} />
            ) : (
              <Notice text={`Out of date. ${patched.problem}`} />
            )}
          </ReviewCard>
        );
      })}
    </Section>
  );
}
