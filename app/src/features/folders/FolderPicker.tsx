import { comparable } from "@wiki/contract/fields";
import Check from "lucide-react-native/icons/check";
import FolderIcon from "lucide-react-native/icons/folder";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import { type ReactNode, useState } from "react";
import { Button } from "../../ui/Button.tsx";
import { Icon } from "../../ui/Icon.tsx";
import { List } from "../../ui/List.tsx";
import { PickerField } from "../../ui/PickerField.tsx";
import { Sheet } from "../../ui/Sheet.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Empty } from "../../ui/States.tsx";
import { Text } from "../../ui/Text.tsx";
import { TextField } from "../../ui/TextField.tsx";
import { Touchable } from "../../ui/Touchable.tsx";
import { space } from "../../ui/theme.ts";
import { NewFolderSheet } from "./NewFolderSheet.tsx";
import { TOP_LEVEL, useFolders } from "./useFolders.ts";

const FILTER_FROM = 10;
const DEEPEST_INDENT = 6;

interface FolderPickerProps {
  label: string;
  quiet?: boolean;
  value: string | null;
  onChange(folderId: string | null): void;
  /** What having no folder is called. */
  noneLabel?: string;
  /** A folder that cannot be chosen, and neither can those below it. */
  exclude?: string;
}

/** A form field for one folder. Its names follow changes made elsewhere. */
export function FolderPicker(props: FolderPickerProps): ReactNode {
  const { label, quiet, value, noneLabel = TOP_LEVEL } = props;
  const folders = useFolders();
  const [open, setOpen] = useState(false);
  const shown =
    value === null ? noneLabel : (folders.byId(value)?.path ?? (folders.data ? "Deleted folder" : "…"));
  return (
    <>
      <PickerField
        label={label}
        quiet={quiet}
        icon={FolderIcon}
        shown={shown}
        open={open}
        onPress={() => setOpen(true)}
      />
      {open && <Options {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

function Options({
  label,
  value,
  onChange,
  noneLabel = TOP_LEVEL,
  exclude = "",
  onClose,
}: FolderPickerProps & { onClose(): void }): ReactNode {
  const folders = useFolders();
  const [filter, setFilter] = useState("");
  const [adding, setAdding] = useState(false);
  const wanted = comparable(filter);
  const options = [
    { id: "", name: noneLabel, path: noneLabel, lineage: [] as string[] },
    ...(folders.data ?? []),
  ].filter(({ path, lineage }) => !lineage.includes(exclude) && comparable(path).includes(wanted));
  // Until the list has the new folder, the field would call it deleted.
  const chooseNew = async ({ id }: { id: string }): Promise<void> => {
    await folders.refetch();
    onChange(id);
  };
  if (adding) return <NewFolderSheet onCreated={chooseNew} onClose={onClose} />;
  const add = <Button kind="quiet" icon={FolderPlus} label="New folder" onPress={() => setAdding(true)} />;
  return (
    <Sheet title={label} onClose={onClose} fill width={440} footer={add}>
      {(folders.data?.length ?? 0) >= FILTER_FROM && (
        <Stack style={{ paddingHorizontal: space.l, paddingVertical: space.xs }}>
          <TextField
            label="Find a folder"
            hideLabel
            placeholder="Find a folder"
            value={filter}
            onChangeText={setFilter}
          />
        </Stack>
      )}
      <List
        query={{ ...folders, data: folders.data && options }}
        gutter={space.s}
        itemHeight={48}
        extraData={`${value} ${wanted}`}
        empty={<Empty text="No folder has that name." />}
        renderItem={({ id, name, path, lineage }) => {
          const chosen = (id || null) === value;
          const indent = wanted ? 0 : Math.min(lineage.length, DEEPEST_INDENT) * space.l;
          return (
            <Touchable
              role="radio"
              aria-checked={chosen}
              aria-label={path}
              onPress={() => {
                onChange(id || null);
                onClose();
              }}
              style={{ paddingLeft: space.m + indent, paddingRight: space.m }}
            >
              <Stack row gap="s">
                <Icon glyph={FolderIcon} size={18} tone={chosen ? "action" : undefined} />
                <Text numberOfLines={2} tone={chosen ? "action" : "text"} style={{ flex: 1 }}>
                  {wanted ? path : name}
                </Text>
                {chosen && <Icon glyph={Check} size={18} tone="action" />}
              </Stack>
            </Touchable>
          );
        }}
      />
    </Sheet>
  );
}
