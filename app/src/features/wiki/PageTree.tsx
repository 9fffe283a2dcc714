import { NavigationContainerRefContext, StackActions } from "@react-navigation/native";
import { getDocument, listDocuments } from "@wiki/contract/documents";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import FileText from "lucide-react-native/icons/file-text";
import { type ReactNode, use, useState } from "react";
import { useList, useRead } from "../../data/queries.ts";
import { type Glyph, Icon } from "../../ui/Icon.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Text } from "../../ui/Text.tsx";
import { Touchable, type TouchableProps } from "../../ui/Touchable.tsx";
import { space, useColors } from "../../ui/theme.ts";
import { type Folders, type PlacedFolder, useFolders } from "../folders/useFolders.ts";

const MOST_OF_A_KIND = 12;
const DEEPEST_INDENT = 5;

interface Tree {
  folders: Folders;
  current: { id: string; title: string; folderId: string | null } | undefined;
  /** The folders that hold the current page, from the top down. */
  trail: readonly string[];
}

/** The wiki's folders and pages, opened down to the page being read. */
export function PageTree({ pageId }: { pageId: string }): ReactNode {
  const folders = useFolders();
  const page = useRead(getDocument, { id: pageId }, { keepPrevious: true }).data;
  const current = page?.shared ? undefined : page;
  const trail = folders.byId(current?.folderId)?.lineage ?? [];
  return <Branch tree={{ folders, current, trail }} folderId={null} depth={0} />;
}

function Branch({
  tree,
  folderId,
  depth,
}: {
  tree: Tree;
  folderId: string | null;
  depth: number;
}): ReactNode {
  const navigation = use(NavigationContainerRefContext);
  const open = (screen: "Document" | "Wiki", params?: object): void =>
    navigation?.dispatch(StackActions.push(screen, params));
  const { folders, current, trail } = tree;
  const subfolders = folders.data?.filter(({ parentId }) => parentId === folderId) ?? [];
  const others = (useList(listDocuments, { folderId: folderId ?? "root" }).data ?? []).filter(
    ({ id }) => id !== current?.id,
  );
  const pages = [...(current?.folderId === folderId ? [current] : []), ...others];
  // Those that changed last, in an order that holds still.
  const shown = pages.slice(0, MOST_OF_A_KIND).sort((a, b) => a.title.localeCompare(b.title));
  return (
    <>
      {subfolders
        .filter(({ id }, index) => index < MOST_OF_A_KIND || trail.includes(id))
        .map((folder) => (
          <FolderLine key={folder.id} tree={tree} folder={folder} depth={depth} />
        ))}
      {shown.map(({ id, title }) => (
        <Line
          key={id}
          role="link"
          icon={FileText}
          label={title}
          depth={depth}
          selected={id === current?.id}
          onPress={() => id !== current?.id && open("Document", { id })}
        />
      ))}
      {Math.max(pages.length, subfolders.length) > MOST_OF_A_KIND && (
        <Line
          role="link"
          icon={Ellipsis}
          label="Show all"
          depth={depth}
          onPress={() => open("Wiki", folderId ? { folderId } : undefined)}
        />
      )}
    </>
  );
}

function FolderLine({ tree, folder, depth }: { tree: Tree; folder: PlacedFolder; depth: number }): ReactNode {
  const [chosen, setChosen] = useState<boolean>();
  const expanded = chosen ?? tree.trail.includes(folder.id);
  return (
    <>
      <Line
        aria-expanded={expanded}
        icon={expanded ? ChevronDown : ChevronRight}
        label={folder.name}
        depth={depth}
        onPress={() => setChosen(!expanded)}
      />
      {expanded && <Branch tree={tree} folderId={folder.id} depth={depth + 1} />}
    </>
  );
}

interface LineProps extends Omit<TouchableProps, "children"> {
  icon: Glyph;
  label: string;
  depth: number;
  selected?: boolean;
}

function Line({ icon, label, depth, selected, ...props }: LineProps): ReactNode {
  const colors = useColors();
  const paddingLeft = space.m * (1 + Math.min(depth, DEEPEST_INDENT));
  return (
    <Touchable
      aria-current={selected ? "page" : undefined}
      {...props}
      style={[{ paddingLeft, paddingRight: space.s }, selected && { backgroundColor: colors.actionTint }]}
    >
      <Stack row gap="s">
        <Icon glyph={icon} size={16} tone={selected ? "action" : "secondary"} />
        <Text tone={selected ? "action" : "text"} numberOfLines={1} style={{ fontSize: 14, flexShrink: 1 }}>
          {label}
        </Text>
      </Stack>
    </Touchable>
  );
}
