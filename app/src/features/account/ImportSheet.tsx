import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { MB } from "@wiki/contract/limits";
import { getImportProgress, type ImportReport, importFile, importLimits } from "@wiki/contract/transfer";
import type { ReactNode } from "react";
import { api } from "../../data/api.ts";
import { type PickedFile, pickFiles } from "../../data/files";
import { useOnline } from "../../data/network.ts";
import { Button } from "../../ui/Button.tsx";
import { Notice } from "../../ui/Notice.tsx";
import { Row } from "../../ui/Row.tsx";
import { Section } from "../../ui/Section.tsx";
import { Sheet } from "../../ui/Sheet.tsx";
import { Text } from "../../ui/Text.tsx";
import { useGo } from "../frame/screens.ts";

const NAMED_FOR_A_REASON = 50;

export function ImportSheet({ onClose }: { onClose(): void }): ReactNode {
  const go = useGo();
  const online = useOnline();
  const client = useQueryClient();
  const importing = useMutation({ mutationFn: importAll, onSuccess: () => void client.invalidateQueries() });
  const { data: progress } = useQuery({
    queryKey: ["import-progress"],
    queryFn: () => api(getImportProgress, {}),
    enabled: importing.isPending,
    refetchInterval: 500,
    gcTime: 0,
  });
  const report = importing.data;
  const choose = async (): Promise<void> => {
    const files = await pickFiles();
    if (files.length > 0) importing.mutate(files);
  };
  const openWiki = (): void => {
    onClose();
    go.navigate("Wiki");
  };
  const footer = (
    <>
      <Button
        kind={report?.imported ? "outlined" : "filled"}
        label="Choose files"
        disabled={!online}
        busy={importing.isPending}
        onPress={choose}
      />
      {Boolean(report?.imported) && <Button kind="filled" label="Open the wiki" onPress={openWiki} />}
    </>
  );
  return (
    <Sheet title="Import" onClose={onClose} footer={footer}>
      <Text tone="secondary">
        Choose Markdown files, or a zip: an Obsidian vault, a Markdown export from Notion or Outline, or an
        export from here. Importing again makes no duplicates.
      </Text>
      {importing.isPending && (
        <Notice
          tint="action"
          text={progress?.total ? `Importing page ${progress.done} of ${progress.total}…` : "Uploading…"}
        />
      )}
      {report && (
        <Notice
          tint={report.imported ? "added" : "neutral"}
          text={`${report.imported} ${report.imported === 1 ? "page" : "pages"} imported.`}
        />
      )}
      {report && report.skipped.length > 0 && <Skipped skipped={report.skipped} />}
    </Sheet>
  );
}

function Skipped({ skipped }: Pick<ImportReport, "skipped">): ReactNode {
  return (
    <Section title={`${skipped.length} skipped`}>
      {[...new Set(skipped.map(({ reason }) => reason))].map((reason) => {
        const paths = skipped.filter((file) => file.reason === reason).map(({ path }) => path);
        const more =
          paths.length > NAMED_FOR_A_REASON ? [`and ${paths.length - NAMED_FOR_A_REASON} more`] : [];
        return (
          <Row
            key={reason}
            title={reason}
            detail={[...paths.slice(0, NAMED_FOR_A_REASON), ...more].join("\n")}
          />
        );
      })}
    </Section>
  );
}

/** One file's failure is reported, and the rest still come in. */
async function importAll(files: PickedFile[]): Promise<ImportReport> {
  const total: ImportReport = { imported: 0, skipped: [] };
  for (const file of files) {
    try {
      if (file.size > importLimits.uploadBytes)
        throw new Error(`An import is at most ${importLimits.uploadBytes / MB} MB. Split it.`);
      const { imported, skipped } = await api(importFile, { name: file.name, bytes: await file.bytes() });
      total.imported += imported;
      total.skipped = total.skipped.concat(skipped);
    } catch (error) {
      total.skipped.push({ path: file.name, reason: (error as Error).message });
    }
  }
  return total;
}
