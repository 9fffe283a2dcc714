import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Fragment, type ReactNode } from "react";
import { Icon } from "../../ui/Icon.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Text } from "../../ui/Text.tsx";
import { Touchable } from "../../ui/Touchable.tsx";
import { space } from "../../ui/theme.ts";
import { type PlacedFolder, useFolders } from "../folders/useFolders.ts";
import { useGo } from "../frame/screens.ts";

export function Breadcrumbs({ folder }: { folder: PlacedFolder }): ReactNode {
  const go = useGo();
  const folders = useFolders();
  return (
    <Stack row wrap grow role="navigation" aria-label="Folder path" style={{ marginLeft: -space.s }}>
      {[undefined, ...folder.lineage.slice(0, -1)].map((folderId) => (
        <Fragment key={folderId ?? "top"}>
          <Touchable
            role="link"
            onPress={() => go.push("Wiki", folderId ? { folderId } : undefined)}
            style={{ paddingHorizontal: space.s, maxWidth: 180 }}
          >
            <Text tone="action" numberOfLines={1}>
              {folders.byId(folderId)?.name ?? "All folders"}
            </Text>
          </Touchable>
          <Icon glyph={ChevronRight} size={16} />
        </Fragment>
      ))}
      <Text variant="strong" heading={2} style={{ paddingHorizontal: space.s, flexShrink: 1 }}>
        {folder.name}
      </Text>
    </Stack>
  );
}
