import { type Document, refileDocument } from "@wiki/contract/documents";
import type { Heading } from "@wiki/contract/markdown/outline";
import History from "lucide-react-native/icons/clock";
import FolderInput from "lucide-react-native/icons/folder-input";
import ListTree from "lucide-react-native/icons/list-tree";
import Paperclip from "lucide-react-native/icons/paperclip";
import Trash from "lucide-react-native/icons/trash";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useAction } from "../../data/queries.ts";
import { List } from "../../ui/List.tsx";
import { Menu, type MenuItem } from "../../ui/Menu.tsx";
import { Row } from "../../ui/Row.tsx";
import { Sheet } from "../../ui/Sheet.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { space } from "../../ui/theme.ts";
import { FilesSheet } from "../attachments/FilesSheet.tsx";
import { MoveSheet } from "../folders/MoveSheet.tsx";
import { useGo } from "../frame/screens.ts";
import { useGoBack } from "../frame/useGoBack.ts";
import { ShareSheet } from "../sharing/ShareSheet.tsx";
import { useTrashPage } from "../wiki/useTrashPage.ts";

const LONG_OUTLINE = 30;

export type PageSheet = "menu" | "outline" | "share" | "files" | "move" | "comments";

interface PageSheetsProps {
  page: Document;
  outline: Heading[];
  sheet: PageSheet | undefined;
  onSheet(sheet: PageSheet | undefined): void;
  onHeading(heading: Heading): void;
}

export function PageSheets({ page, outline, sheet, onSheet, onHeading }: PageSheetsProps): ReactNode {
  const go = useGo();
  const { id } = page;
  const close = (): void => onSheet(undefined);
  const trash = useTrashPage(useGoBack());
  const refile = useAction(refileDocument, { onSuccess: close });
  if (sheet === "move")
    return (
      <MoveSheet
        name={page.title}
        parentId={page.folderId}
        action={refile}
        onMove={(folderId) => refile.mutate({ id, folderId })}
        onClose={close}
      />
    );
  if (sheet === "share") return <ShareSheet id={id} onClose={close} />;
  if (sheet === "files") return <FilesSheet id={id} onClose={close} />;
  if (sheet === "outline") {
    const data = outline.map((heading) => ({ ...heading, id: String(heading.lines[0]) }));
    const top = outline.reduce((least, { level }) => Math.min(least, level), Number.POSITIVE_INFINITY);
    const row = (heading: (typeof data)[number]): ReactNode => (
      <Stack key={heading.id} style={{ paddingLeft: (heading.level - top) * space.l }}>
        <Row
          title={heading.text}
          onPress={() => {
            close();
            onHeading(heading);
          }}
        />
      </Stack>
    );
    const isLong = data.length > LONG_OUTLINE;
    return (
      <Sheet title="Outline" fill={isLong} onClose={close}>
        {isLong ? (
          <List gutter={space.xl} query={{ data, error: null, refetch: () => data }} renderItem={row} />
        ) : (
          <Stack>{data.map(row)}</Stack>
        )}
      </Sheet>
    );
  }
  if (sheet !== "menu") return null;
  const own = !page.shared && page.version > 0;
  const items: (MenuItem | false)[] = [
    outline.length > 1 && { label: "Outline", icon: ListTree, onPress: () => onSheet("outline") },
    own && page.kind === "page" && { label: "Share", icon: Users, onPress: () => onSheet("share") },
    own && page.kind === "page" && { label: "Move", icon: FolderInput, onPress: () => onSheet("move") },
    own && { label: "History", icon: History, onPress: () => go.navigate("History", { id }) },
    own && { label: "Images and files", icon: Paperclip, onPress: () => onSheet("files") },
    own && { label: "Move to Trash", icon: Trash, danger: true, onPress: () => trash(id) },
  ];
  return <Menu title={page.title} items={items.filter((item) => item !== false)} onClose={close} />;
}
