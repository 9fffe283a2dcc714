import { type Document, markRead } from "@wiki/contract/documents";
import FolderIcon from "lucide-react-native/icons/folder";
import { type ReactNode, useEffect, useState } from "react";
import { api } from "../../data/api.ts";
import { Button } from "../../ui/Button.tsx";
import { PersonByline } from "../../ui/Byline.tsx";
import { Icon } from "../../ui/Icon.tsx";
import { Notice } from "../../ui/Notice.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Text } from "../../ui/Text.tsx";
import { Touchable } from "../../ui/Touchable.tsx";
import { space, typography, useLayout } from "../../ui/theme.ts";
import { useFolders } from "../folders/useFolders.ts";
import { useGo } from "../frame/screens.ts";
import { zoomed } from "../markdown/reading.ts";
import { RunByline } from "../runs/RunByline.tsx";
import { ReleaseNotice } from "../sharing/Release.tsx";

/** A longer one would fill a phone's first screen. */
const LONG_TITLE = 60;

export function PageHeader({ page, zoom }: { page: Document; zoom: number }): ReactNode {
  const { wide } = useLayout();
  const { kind, label, runId } = page.updatedBy;
  const stored = !page.shared && page.version > 0;
  return (
    <Stack gap="s">
      {!page.shared && page.folderId && <FolderPath id={page.folderId} />}
      <Text
        variant="heading1"
        heading={1}
        style={zoomed(
          !wide && page.title.length > LONG_TITLE ? typography.heading2 : typography.heading1,
          zoom,
        )}
      >
        {page.title}
      </Text>
      {kind === "agent" ? (
        <RunByline runId={runId} label={label} at={page.updatedAt} />
      ) : (
        <PersonByline name={page.shared?.by ?? "You"} at={page.updatedAt} />
      )}
      {stored && <UnseenChanges page={page} />}
      {stored && <ReleaseNotice id={page.id} />}
    </Stack>
  );
}

function FolderPath({ id }: { id: string }): ReactNode {
  const go = useGo();
  const path = useFolders().byId(id)?.path ?? "Folder";
  return (
    <Touchable
      role="link"
      onPress={() => go.push("Wiki", { folderId: id })}
      style={{
        alignSelf: "flex-start",
        maxWidth: "100%",
        marginVertical: -space.s,
        backgroundColor: "transparent",
      }}
    >
      <Stack row gap="s">
        <Icon glyph={FolderIcon} size={14} />
        <Text
          variant="detail"
          tone="secondary"
          numberOfLines={1}
          ellipsizeMode="head"
          style={{ flexShrink: 1 }}
        >
          {path}
        </Text>
      </Stack>
    </Touchable>
  );
}

/** Reading marks the page as seen, so the offer remembers where the unseen changes began. */
function UnseenChanges({
  page: { id, version, seenVersion, unseenAgentEdit },
}: {
  page: Document;
}): ReactNode {
  const go = useGo();
  const [since, setSince] = useState<number>();
  if (unseenAgentEdit && seenVersion > 0 && since === undefined) setSince(seenVersion);
  useEffect(() => {
    // Offline it simply stays unread.
    if (seenVersion < version) api(markRead, { id, version }).catch(() => undefined);
  }, [id, version, seenVersion]);
  if (since === undefined) return null;
  return (
    <Notice tint="ai" text="AI edited this since you last read it.">
      <Button
        kind="quiet"
        label="See what changed"
        onPress={() => go.navigate("History", { id, from: String(since), to: String(version) })}
      />
    </Notice>
  );
}
