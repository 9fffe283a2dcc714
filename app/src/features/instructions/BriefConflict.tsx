import type { Brief, BriefContent } from "@wiki/contract/brief";
import { mergeBriefs } from "@wiki/contract/brief-merge";
import type { ReactNode } from "react";
import { Button } from "../../ui/Button.tsx";
import { Diff } from "../../ui/Diff.tsx";
import { Notice } from "../../ui/Notice.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Text } from "../../ui/Text.tsx";
import { briefLines, setBriefDraft } from "./draft.ts";

/** Each choice only fills the form. Save still decides. */
export function BriefConflict({
  base,
  mine,
  theirs,
}: {
  base: Brief;
  mine: BriefContent;
  theirs: Brief;
}): ReactNode {
  const merged = mergeBriefs(base, mine, theirs);
  const continueWith = (content: BriefContent): void => setBriefDraft({ base: theirs, content });
  return (
    <Stack gap="s">
      <Notice
        tint="action"
        text="The brief has changed since you began to edit it. Choose what to keep, then save."
      />
      <Text variant="label">Changed meanwhile</Text>
      <Diff before={briefLines(base)} after={briefLines(theirs)} />
      <Text variant="label">Your changes</Text>
      <Diff before={briefLines(base)} after={briefLines(mine)} />
      <Stack row wrap gap="s">
        {merged && <Button kind="filled" label="Merge" onPress={() => continueWith(merged)} />}
        <Button label="Keep mine" onPress={() => continueWith(mine)} />
        <Button label="Keep theirs" onPress={() => setBriefDraft(null)} />
      </Stack>
    </Stack>
  );
}
