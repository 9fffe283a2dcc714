import { useMutation } from "@tanstack/react-query";
import { exportWorkspace } from "@wiki/contract/transfer";
import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { api } from "../../data/api.ts";
import { handOutFile } from "../../data/files";
import { Problem } from "../../ui/Notice.tsx";
import { Row } from "../../ui/Row.tsx";

export function ExportRow(): ReactNode {
  const exporting = useMutation({
    mutationFn: async () =>
      handOutFile(
        `workspace-wiki-${new Date().toISOString().slice(0, 10)}.zip`,
        await api(exportWorkspace, {}),
      ),
  });
  return (
    <>
      <Row
        icon={Download}
        title="Export"
        detail={
          exporting.isPending
            ? "Packing your workspace…"
            : "A zip of everything, which opens as a vault in Obsidian"
        }
        onPress={() => exporting.isPending || exporting.mutate()}
      />
      <Problem error={exporting.error} />
    </>
  );
}
