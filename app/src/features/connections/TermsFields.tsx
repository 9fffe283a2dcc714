import { zodResolver } from "@hookform/resolvers/zod";
import { ConnectionTerms } from "@wiki/contract/connections";
import { comparable } from "@wiki/contract/fields";
import { limits } from "@wiki/contract/limits";
import { type ReactNode, useState } from "react";
import { type UseFormReturn, useController, useForm } from "react-hook-form";
import type * as z from "zod";
import { useOnline } from "../../data/network.ts";
import { Notice } from "../../ui/Notice.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Loaded } from "../../ui/States.tsx";
import { Choice } from "../../ui/Tabs.tsx";
import { Text } from "../../ui/Text.tsx";
import { FormField, TextField } from "../../ui/TextField.tsx";
import { Checkbox, Switch } from "../../ui/Toggle.tsx";
import { useFolders } from "../folders/useFolders.ts";

type Terms = z.input<typeof ConnectionTerms>;
type TermsForm = UseFormReturn<Terms, unknown, ConnectionTerms>;

const FOLDERS_SHOWN = 8;

export const levelNames = { write: "Read and write", read: "Read only" } as const;

/** When `start` changes, as by another device, the fields that were not touched follow it. */
export function useTermsForm(start: Terms): TermsForm {
  return useForm({
    resolver: zodResolver(ConnectionTerms),
    values: { level: "write", folderIds: null, readsMemories: false, ...start },
    resetOptions: { keepDirtyValues: true },
  });
}

/** A connection's label and limits, the same when making a token, consenting and editing. */
export function TermsFields({
  form: { control },
  autoFocus,
  onSubmit,
}: {
  form: TermsForm;
  autoFocus?: boolean;
  onSubmit?(): void;
}): ReactNode {
  const online = useOnline();
  const level = useController({ control, name: "level" }).field;
  const memories = useController({ control, name: "readsMemories" }).field;
  const { field: folders, fieldState } = useController({ control, name: "folderIds" });
  return (
    <>
      <FormField
        control={control}
        name="label"
        label="Label"
        placeholder="Claude Code on my laptop"
        limit={limits.label}
        autoFocus={autoFocus}
        onSubmit={onSubmit}
      />
      <Stack gap="xs">
        <Text variant="label">What it may do</Text>
        <Choice
          label="What it may do"
          options={(["write", "read"] as const).map((value) => ({ value, label: levelNames[value] }))}
          value={level.value ?? "write"}
          onChange={level.onChange}
        />
        <Text variant="detail" tone="secondary">
          {level.value === "read"
            ? "It reads and searches, and changes nothing."
            : "It writes pages and makes proposals. It can never delete, share, or change your brief or memory."}
        </Text>
      </Stack>
      <Stack gap="xs">
        <Text variant="label">What it may see</Text>
        <Choice
          label="What it may see"
          options={[
            { value: "all", label: "Whole wiki" },
            { value: "some", label: "Chosen folders" },
          ]}
          value={folders.value ? "some" : "all"}
          onChange={(reach) => folders.onChange(reach === "all" ? null : (folders.value ?? []))}
        />
        <Text variant="detail" tone="secondary">
          {folders.value
            ? "Your brief, and these folders with all below them."
            : "Your brief, your kept memories and every page."}{" "}
          A connected agent can pass on whatever it reads.
        </Text>
        {folders.value && (
          <>
            <FolderChecklist chosen={folders.value} onChange={folders.onChange} />
            {fieldState.error && (
              <Text variant="detail" tone="danger" role="alert">
                {fieldState.error.message}
              </Text>
            )}
            <Switch
              label="Kept memories too"
              hint="They may mention anything in your wiki."
              value={Boolean(memories.value)}
              onChange={memories.onChange}
            />
          </>
        )}
      </Stack>
      {!online && <Notice text="You are offline. Your choices stay here until you are back." />}
    </>
  );
}

function FolderChecklist({
  chosen,
  onChange,
}: {
  chosen: string[];
  onChange(ids: string[]): void;
}): ReactNode {
  const folders = useFolders();
  const [filter, setFilter] = useState("");
  return (
    <Loaded query={folders}>
      {(all) => {
        const matches = all.filter(({ path }) => comparable(path).includes(comparable(filter)));
        const first = new Set(matches.slice(0, FOLDERS_SHOWN));
        const shown = all.filter((folder) => first.has(folder) || chosen.includes(folder.id));
        return (
          <Stack>
            {all.length > FOLDERS_SHOWN && (
              <TextField
                label="Find a folder"
                hideLabel
                placeholder={`Find among ${all.length} folders`}
                value={filter}
                onChangeText={setFilter}
              />
            )}
            {matches.length === 0 && (
              <Text tone="secondary">
                {all.length === 0
                  ? "You have no folders yet. Make one in the Wiki."
                  : "No folder has that name."}
              </Text>
            )}
            {shown.map(({ id, path, lineage }) => {
              const inherited = lineage.some((above) => above !== id && chosen.includes(above));
              return (
                <Checkbox
                  key={id}
                  label={path}
                  value={inherited || chosen.includes(id)}
                  disabled={inherited}
                  onChange={(on) => onChange(on ? [...chosen, id] : chosen.filter((other) => other !== id))}
                />
              );
            })}
          </Stack>
        );
      }}
    </Loaded>
  );
}
