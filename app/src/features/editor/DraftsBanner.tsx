import { UNTITLED } from "@wiki/contract/documents";
import FilePen from "lucide-react-native/icons/file-pen";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { type Entry, statusOf } from "../../data/drafts/entry.ts";
import { useSaveQueue } from "../../data/drafts/queue.ts";
import { useDrafts } from "../../data/drafts/store.ts";
import { useOnline } from "../../data/network.ts";
import { IconButton } from "../../ui/Button.tsx";
import { Confirm } from "../../ui/Confirm.tsx";
import { Row } from "../../ui/Row.tsx";
import { Sheet } from "../../ui/Sheet.tsx";
import { Text } from "../../ui/Text.tsx";
import { Touchable } from "../../ui/Touchable.tsx";
import { space, useColors } from "../../ui/theme.ts";
import { useGo } from "../frame/screens.ts";

const titleOf = ({ draft }: Entry): string => draft?.title.trim() || UNTITLED;

/** Keeps text that the server lacks in sight while its editor is closed. */
export function DraftsBanner(): ReactNode {
  const go = useGo();
  const colors = useColors();
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const entries = useDrafts((drafts) => drafts.entries);
  const waiting = Object.values(entries).filter(
    (entry) => !["Saved", "Saving"].includes(statusOf(entry, online)),
  );
  if (waiting.length === 0) {
    if (open) setOpen(false);
    return null;
  }
  const needsYou = waiting.some((entry) => entry.problem);
  const conflict =
    waiting.length === 1 ? waiting.find((entry) => entry.problem?.kind === "conflict") : undefined;
  const pages = waiting.length === 1 ? "1 page has" : `${waiting.length} pages have`;
  return (
    <>
      <Touchable
        onPress={() => (conflict ? go.navigate("Editor", { id: conflict.id }) : setOpen(true))}
        style={{
          borderRadius: 0,
          paddingHorizontal: space.l,
          backgroundColor: needsYou ? colors.dangerTint : colors.actionTint,
        }}
      >
        <Text variant="label" tone={needsYou ? "danger" : "action"} style={{ textAlign: "center" }}>
          {conflict
            ? "A page that you edited was changed elsewhere · Compare"
            : `${pages} unsaved changes · Review`}
        </Text>
      </Touchable>
      {open && <DraftList waiting={waiting} onClose={() => setOpen(false)} />}
    </>
  );
}

function DraftList({ waiting, onClose }: { waiting: Entry[]; onClose(): void }): ReactNode {
  const go = useGo();
  const queue = useSaveQueue();
  const online = useOnline();
  const [doomed, setDoomed] = useState<Entry>();
  if (doomed) {
    return (
      <Confirm
        title="Discard these changes?"
        message={`What you wrote in “${titleOf(doomed)}” since it was last saved is on this device only, and cannot be brought back.`}
        verb="Discard"
        onConfirm={() => queue.dispatch(doomed.id, { type: "discarded" }).then(() => setDoomed(undefined))}
        onClose={() => setDoomed(undefined)}
      />
    );
  }
  return (
    <Sheet title="Kept on this device" onClose={onClose}>
      {waiting.map((entry) => (
        <Row
          key={entry.id}
          icon={FilePen}
          title={titleOf(entry)}
          detail={
            entry.problem && "message" in entry.problem ? entry.problem.message : statusOf(entry, online)
          }
          onPress={() => {
            onClose();
            go.navigate("Editor", { id: entry.id });
          }}
          trailing={
            <IconButton
              label={`Discard changes to ${titleOf(entry)}`}
              icon={Trash}
              onPress={() => setDoomed(entry)}
            />
          }
        />
      ))}
    </Sheet>
  );
}
