import { type Brief, BriefContent, saveBrief } from "@wiki/contract/brief";
import { limits } from "@wiki/contract/limits";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useEffect } from "react";
import { useOnline } from "../../data/network.ts";
import { useAction } from "../../data/queries.ts";
import { Button, IconButton } from "../../ui/Button.tsx";
import { Problem } from "../../ui/Notice.tsx";
import { Section } from "../../ui/Section.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { useShortcut } from "../../ui/shortcuts";
import { Text } from "../../ui/Text.tsx";
import { TextField } from "../../ui/TextField.tsx";
import { showToast } from "../../ui/Toasts.tsx";
import { useLayout } from "../../ui/theme.ts";
import { BriefConflict } from "./BriefConflict.tsx";
import {
  briefLines,
  isUnsaved,
  rebaseBriefDraft,
  setBriefDraft,
  useBriefDraft,
  withoutBlankRules,
} from "./draft.ts";
import { starterBriefs } from "./starters.ts";

export function BriefForm({ saved, onConflict }: { saved: Brief; onConflict(): unknown }): ReactNode {
  const online = useOnline();
  const { wide } = useLayout();
  const draft = useBriefDraft();
  const { name, rules, behaviour } = draft?.content ?? saved;
  const base = draft?.base ?? saved;
  const change = (part: Partial<BriefContent>): void =>
    setBriefDraft({ base, content: { name, rules, behaviour, ...part } });
  const save = useAction(saveBrief, {
    onSuccess(stored) {
      rebaseBriefDraft(stored);
      showToast("Brief saved");
    },
    // The socket may be down, so a refusal is sometimes the first news of the other version.
    onError: (error) => error.code === "conflict" && onConflict(),
  });

  const content = withoutBlankRules({ name, rules, behaviour });
  const isChanged = isUnsaved(draft);
  const overtaken = saved.version > base.version && !save.isPending;
  // An untouched form follows the brief when it changes elsewhere.
  useEffect(() => {
    if (overtaken && !isChanged) setBriefDraft(null);
  }, [overtaken, isChanged]);
  const errorOf = (
    schema: { safeParse(value: string): { error?: { issues: { message: string }[] } } },
    value: string,
  ): string | undefined => (value.trim() ? schema.safeParse(value).error?.issues[0]?.message : undefined);
  const canSave = online && isChanged && !overtaken && BriefContent.safeParse(content).success;
  const submit = (): void =>
    void (canSave && !save.isPending && save.mutate({ ...content, version: base.version }));
  useShortcut("mod+s", submit);
  const withRule = (index: number, ...replacement: string[]): string[] => [
    ...rules.slice(0, index),
    ...replacement,
    ...rules.slice(index + 1),
  ];
  const swapWithNext = (index: number): void =>
    change({
      rules: [
        ...rules.slice(0, index),
        ...rules.slice(index, index + 2).reverse(),
        ...rules.slice(index + 2),
      ],
    });

  if (draft === undefined) return null;
  return (
    <Stack gap="xl">
      {briefLines(content) === "" && (
        <Section title="Start from an example" hint="Every agent reads your brief at the start of each run.">
          <Stack row wrap gap="s">
            {starterBriefs.map((starter) => (
              <Button key={starter.name} label={starter.name} onPress={() => change(starter)} />
            ))}
          </Stack>
        </Section>
      )}
      <TextField
        label="Name"
        hint="A title for this brief, or the role that your AI takes."
        limit={limits.briefName}
        value={name}
        error={errorOf(BriefContent.shape.name, name)}
        onChangeText={(text) => change({ name: text })}
        onSubmit={submit}
      />
      <Stack gap="s">
        <Text variant="label">Rules</Text>
        {rules.map((rule, index) => (
          <Stack key={index} row={wide} align={wide ? "flex-start" : "stretch"} gap="xs">
            <Stack grow={wide}>
              <TextField
                label={`Rule ${index + 1}`}
                hideLabel
                lines={1}
                placeholder="Name the source of each claim"
                autoFocus={rule === ""}
                limit={limits.rule}
                value={rule}
                error={errorOf(BriefContent.shape.rules.element, rule)}
                onChangeText={(text) => change({ rules: withRule(index, text) })}
                onSubmit={submit}
              />
            </Stack>
            <Stack row justify="flex-end">
              <IconButton
                label={`Move rule ${index + 1} up`}
                icon={ChevronUp}
                disabled={index === 0}
                onPress={() => swapWithNext(index - 1)}
              />
              <IconButton
                label={`Move rule ${index + 1} down`}
                icon={ChevronDown}
                disabled={index === rules.length - 1}
                onPress={() => swapWithNext(index)}
              />
              <IconButton
                label={`Remove rule ${index + 1}`}
                icon={X}
                onPress={() => change({ rules: withRule(index) })}
              />
            </Stack>
          </Stack>
        ))}
        <Button
          icon={Plus}
          label={rules.length < limits.rules ? "Add a rule" : `A brief holds ${limits.rules} rules`}
          disabled={rules.length >= limits.rules}
          onPress={() => change({ rules: [...rules, ""] })}
          style={{ alignSelf: "flex-start" }}
        />
      </Stack>
      <TextField
        label="Behaviour"
        hint="How your AI should work and write."
        lines={5}
        limit={limits.behaviour}
        value={behaviour}
        error={errorOf(BriefContent.shape.behaviour, behaviour)}
        onChangeText={(text) => change({ behaviour: text })}
        onSubmit={submit}
      />
      {overtaken && isChanged && <BriefConflict base={base} mine={content} theirs={saved} />}
      <Problem error={save.error?.code === "conflict" ? null : save.error} />
      <Stack row wrap gap="m">
        <Button kind="filled" label="Save" disabled={!canSave} busy={save.isPending} onPress={submit} />
        <Text variant="detail" tone="secondary">
          {!online
            ? "Saving needs a connection. What you typed is kept."
            : isChanged
              ? "Not saved yet"
              : base.version > 0 && `Version ${base.version}`}
        </Text>
      </Stack>
    </Stack>
  );
}
