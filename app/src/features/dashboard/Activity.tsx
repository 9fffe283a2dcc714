import { useQuery } from "@tanstack/react-query";
import { noteVisit } from "@wiki/contract/dashboard";
import { listDocuments } from "@wiki/contract/documents";
import { listRuns, type Run } from "@wiki/contract/runs";
import { listSharedWithMe } from "@wiki/contract/shares";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { api } from "../../data/api.ts";
import { useList } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { AiByline } from "../../ui/Byline.tsx";
import { Row } from "../../ui/Row.tsx";
import { Section } from "../../ui/Section.tsx";
import { placeIcons } from "../frame/places.ts";
import { useGo } from "../frame/screens.ts";
import { RunRow } from "../runs/RunRow.tsx";

const MOST_SHOWN = 5;
const FAILURES_SHOWN_FOR_MS = 7 * 24 * 60 * 60_000;

/** Failed runs, and what agents did and people shared since the last visit. */
export function Activity(): ReactNode {
  const go = useGo();
  const visit = useQuery({
    queryKey: ["visit"],
    queryFn: () => api(noteVisit, {}),
    refetchOnWindowFocus: true,
  });
  const since = visit.data?.previousVisitAt ?? "";
  const isNew = (run: Run): boolean => (run.endedAt ?? run.startedAt) > since;
  const runs = useList(listRuns, {}).data ?? [];
  const failed = (useList(listRuns, { status: "failed" }).data ?? []).filter(
    (run) => isNew(run) || (run.canRetry && Date.now() - Date.parse(run.startedAt) < FAILURES_SHOWN_FOR_MS),
  );
  const recent = runs.filter((run) => run.status !== "failed" && run.status !== "queued" && isNew(run));
  const pages = (useList(listDocuments, {}).data ?? []).filter(
    ({ kind, unseenAgentEdit }) => kind === "page" && unseenAgentEdit,
  );
  const shared = (useList(listSharedWithMe, {}).data ?? []).filter(({ sharedAt }) => sharedAt > since);
  const allRuns = (
    <Button kind="quiet" label="All runs" onPress={() => go.navigate("Tasks", { tab: "runs" })} />
  );
  const rows = (shown: Run[]): ReactNode =>
    shown.slice(0, MOST_SHOWN).map((run) => <RunRow key={run.id} run={run} />);
  return (
    <>
      {failed.length > 0 && <Section title="Failed runs">{rows(failed)}</Section>}
      {shared.length > 0 && (
        <Section title="Newly shared with you">
          {shared.slice(0, MOST_SHOWN).map(({ id, title, sharedBy }) => (
            <Row
              key={id}
              icon={placeIcons.Sharing}
              title={title}
              detail={sharedBy}
              onPress={() => go.navigate("Document", { id })}
            />
          ))}
        </Section>
      )}
      {pages.length + recent.length > 0 && (
        <Section title="Since your last visit" action={allRuns}>
          {pages.slice(0, MOST_SHOWN).map(({ id, title, updatedBy, updatedAt }) => (
            <Row
              key={id}
              icon={FileText}
              title={title}
              detail={<AiByline label={updatedBy.label} at={updatedAt} />}
              onPress={() => go.navigate("Document", { id })}
            />
          ))}
          {rows(recent)}
        </Section>
      )}
    </>
  );
}
