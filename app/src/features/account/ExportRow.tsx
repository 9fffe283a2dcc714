import { useMutation } from "@tanstack/react-query";
import { exportWorkspace } from "@wiki/contract/transfer";
import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { api } from "../../data/api.ts";
import { handOutFile } from "../../data/files";
import { useOnline } from "../../data/network.ts";
import { Problem } from "../../ui/Notice.tsx";
import { Row } from "../../ui/Row.tsx";

export function ExportRow(): ReactNode {
  const online = useOnline();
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
            : online
              ? "A zip of everything, which opens as a vault in Obsidian"
              : "Exporting needs a connection"
        }
        onPress={online ? () => exporting.isPending || exporting.mutate() : undefined}
      />
      <Problem error={exporting.error} />
    </>
  );
}
