import type { ImportReport } from "@wiki/contract/transfer";
import { type ReactNode, useState } from "react";
import { pickFiles } from "../../data/files";
import { useOnline } from "../../data/network.ts";
import { Button } from "../../ui/Button.tsx";
import { Notice } from "../../ui/Notice.tsx";
import { Section } from "../../ui/Section.tsx";
import { Sheet } from "../../ui/Sheet.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Text } from "../../ui/Text.tsx";
import { useColors } from "../../ui/theme.ts";
import { useGo } from "../frame/screens.ts";
import { type Outcome, summaryOf, useImport } from "./useImport.ts";

const NAMED_AT_FIRST = 5;
const NAMED_AT_A_TIME = 500;
/** Notion and Outline put ids in their paths, which tell a reader nothing. */
const EXPORTERS_IDS = /(Export-)?[0-9a-f]{8}-[0-9a-f-]{27}\/| [0-9a-f]{32}/g;

export function ImportSheet({ onClose }: { onClose(): void }): ReactNode {
  const go = useGo();
  const online = useOnline();
  const { current, progress, outcome, start } = useImport();
  const choose = async (): Promise<void> => {
    const files = await pickFiles();
    if (files.length > 0) await start(files);
  };
  const openWiki = (): void => {
    onClose();
    go.navigate("Wiki");
  };
  const footer = (
    <>
      <Button
        kind={outcome?.imported ? "outlined" : "filled"}
        label="Choose files"
        disabled={!online}
        busy={current !== undefined}
        onPress={choose}
      />
      {Boolean(outcome?.imported) && <Button kind="filled" label="Open the wiki" onPress={openWiki} />}
    </>
  );
  return (
    <Sheet title="Import" onClose={onClose} footer={footer}>
      <Text tone="secondary">
        Choose Markdown files, or a zip: an Obsidian vault, a Markdown export from Notion or Outline, or an
        export from here. Importing again makes no duplicates.
      </Text>
      {!online && <Notice text="Importing needs a connection." />}
      {current !== undefined && (
        <Progress name={current} done={progress?.done ?? 0} total={progress?.total ?? 0} />
      )}
      {outcome && <Report {...outcome} />}
    </Sheet>
  );
}

function Progress({ name, done, total }: { name: string; done: number; total: number }): ReactNode {
  const colors = useColors();
  const percent = total && Math.round((100 * done) / total);
  return (
    <Stack gap="s">
      <Text>
        {total ? `Importing page ${done.toLocaleString()} of ${total.toLocaleString()}…` : `Sending ${name}…`}
      </Text>
      <Stack
        role="progressbar"
        aria-label="Import"
        aria-valuenow={percent}
        style={{ borderRadius: 2, overflow: "hidden", backgroundColor: colors.divider }}
      >
        <Stack style={{ height: 4, width: `${percent}%`, backgroundColor: colors.action }} />
      </Stack>
      <Text variant="detail" tone="secondary">
        You can close this and keep working.
      </Text>
    </Stack>
  );
}

function Report(outcome: Outcome): ReactNode {
  const { imported, skipped, refused } = outcome;
  return (
    <>
      {(imported > 0 || refused.length === 0) && (
        <Stack role="status">
          <Notice tint={imported ? "added" : "neutral"} text={summaryOf(outcome)} />
        </Stack>
      )}
      {refused.map(({ path, reason }) => (
        <Notice key={path} tint="danger" text={`${path}: ${reason}`} />
      ))}
      {skipped.length > 0 && (
        <Section title={`${skipped.length.toLocaleString()} skipped`}>
          <Stack gap="m">
            {[...new Set(skipped.map(({ reason }) => reason))].map((reason) => (
              <Skipped
                key={reason}
                reason={reason}
                files={skipped.filter((file) => file.reason === reason)}
              />
            ))}
          </Stack>
        </Section>
      )}
    </>
  );
}

function Skipped({ reason, files }: { reason: string; files: ImportReport["skipped"] }): ReactNode {
  const [named, setNamed] = useState(NAMED_AT_FIRST);
  return (
    <Stack align="flex-start">
      <Text>{reason}</Text>
      <Text variant="detail" tone="secondary" selectable>
        {files
          .slice(0, named)
          .map(({ path }) => `• ${path.replace(EXPORTERS_IDS, "")}`)
          .join("\n")}
      </Text>
      {files.length > named && (
        <Button
          kind="quiet"
          label={`Show ${Math.min(files.length - named, NAMED_AT_A_TIME)} more`}
          onPress={() => setNamed(named + NAMED_AT_A_TIME)}
        />
      )}
    </Stack>
  );
}
