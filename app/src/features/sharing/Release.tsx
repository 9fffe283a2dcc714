import { getRelease, listHeldPages, type Release, releasePage } from "@wiki/contract/shares";
import type { ReactNode } from "react";
import { useAction, useList, useRead } from "../../data/queries.ts";
import { Button } from "../../ui/Button.tsx";
import { Notice, Problem } from "../../ui/Notice.tsx";
import { Section } from "../../ui/Section.tsx";
import { useGo } from "../frame/screens.ts";

/** On a shared page whose recipients still see the text from before an agent's edit. */
export function ReleaseNotice({ id }: { id: string }): ReactNode {
  const { data } = useRead(getRelease, { id });
  return data?.heldVersion ? (
    <Held page={data} text="The people you share this with do not see the AI's edit yet." />
  ) : null;
}

export function HeldPages(): ReactNode {
  const { data } = useList(listHeldPages, {});
  if (!data?.length) return null;
  return (
    <Section title="Shared pages that AI edited">
      {data.map((page) => (
        <Held key={page.id} page={page} text={page.title} />
      ))}
    </Section>
  );
}

function Held({ page: { id, version, heldVersion }, text }: { page: Release; text: string }): ReactNode {
  const go = useGo();
  const release = useAction(releasePage);
  return (
    <>
      <Notice tint="ai" text={text}>
        <Button
          kind="quiet"
          label="Review"
          onPress={() => go.navigate("History", { id, from: String(heldVersion), to: String(version) })}
        />
        <Button
          kind="quiet"
          label="Release"
          busy={release.isPending}
          onPress={() => release.mutate({ id, version })}
        />
      </Notice>
      <Problem error={release.error} />
    </>
  );
}
