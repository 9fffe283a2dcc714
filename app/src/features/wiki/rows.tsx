import type { DocumentSummary } from "@wiki/contract/documents";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import FileText from "lucide-react-native/icons/file-text";
import ScrollText from "lucide-react-native/icons/scroll-text";
import type { ReactNode } from "react";
import { IconButton } from "../../ui/Button.tsx";
import { AiByline } from "../../ui/Byline.tsx";
import { Badge } from "../../ui/Notice.tsx";
import { Row } from "../../ui/Row.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Text } from "../../ui/Text.tsx";
import { formatMoment } from "../../ui/time.ts";
import { useGo } from "../frame/screens.ts";

export function MenuButton({ name, onPress }: { name: string; onPress(): void }): ReactNode {
  return <IconButton label={`Options for ${name}`} icon={Ellipsis} onPress={onPress} />;
}

/** `place` is the page's folder, for lists that mix folders. */
export function PageRow({
  page,
  place,
  onMenu,
}: {
  page: DocumentSummary;
  place?: string;
  onMenu(): void;
}): ReactNode {
  const go = useGo();
  const { updatedBy, updatedAt, kind } = page;
  const byAgent = updatedBy.kind === "agent";
  const facts = [
    !byAgent && `You · ${formatMoment(updatedAt)}`,
    kind === "runlog" ? "Run log" : place,
  ].filter(Boolean);
  return (
    <Row
      title={page.title}
      icon={kind === "runlog" ? ScrollText : FileText}
      detail={
        <Stack row gap="s">
          {byAgent && <AiByline label={updatedBy.label} at={updatedAt} />}
          {facts.length > 0 && (
            <Text
              variant="detail"
              tone="secondary"
              numberOfLines={1}
              style={byAgent ? { flexShrink: 0, maxWidth: "35%" } : { flexShrink: 1 }}
            >
              {facts.join(" · ")}
            </Text>
          )}
          {page.unseenAgentEdit && kind === "page" && (
            <Badge tint="ai" label={page.seenVersion === 0 ? "New" : "Changed"} />
          )}
        </Stack>
      }
      onPress={() => go.push("Document", { id: page.id })}
      onLongPress={onMenu}
      trailing={<MenuButton name={page.title} onPress={onMenu} />}
    />
  );
}
