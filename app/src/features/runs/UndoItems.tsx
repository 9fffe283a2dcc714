import type { LeftReason, UndoEffect, UndoItem, UndoPlan } from "@wiki/contract/receipts";
import Brain from "lucide-react-native/icons/brain";
import FileText from "lucide-react-native/icons/file-text";
import Folder from "lucide-react-native/icons/folder";
import MessageSquare from "lucide-react-native/icons/message-square";
import type { ReactNode } from "react";
import type { Glyph } from "../../ui/Icon.tsx";
import { Row } from "../../ui/Row.tsx";
import { revealAsText } from "../approvals/reveal.ts";
import { titleOf } from "../approvals/wording.ts";
import { placeIcons } from "../frame/places.ts";
import { Some } from "./Some.tsx";

export const itemIcons: Record<UndoItem["kind"], Glyph> = {
  page: FileText,
  folder: Folder,
  comment: MessageSquare,
  memory: Brain,
  suggestion: placeIcons.Instructions,
  action: placeIcons.Approvals,
};

export function itemTitle({ kind, text, about }: UndoItem): string {
  if (kind !== "action") return text;
  return about ? `${titleOf({ action: text })}: ${revealAsText(about)}` : titleOf({ action: text });
}

const words: Record<UndoEffect | LeftReason, string> = {
  reverted: "The run's changes are taken out. Later edits stay.",
  trashed: "The page goes to Trash.",
  renamed_back: "The folder gets its former name back.",
  withdrawn: "The proposal is withdrawn.",
  reopened: "The comment is open again.",
  text_overlaps: "The text stays: later edits overlap the run's.",
  too_large: "The text stays: the page would become too large.",
  renamed_since: "The name stays: it was changed again later.",
  name_taken: "The name stays: another folder has the former one.",
  moved_since: "It stays in its folder: it was moved again later.",
  folder_gone: "It stays in its folder: the former one was deleted.",
  history_purged: "The page stays as it is: its history was purged.",
  in_trash: "The page is in Trash.",
  used_since: "The page was edited, commented on or shared since.",
  accepted: "You accepted it.",
  acted_on: "It was approved and acted on.",
};

export function UndoItems({
  items,
}: {
  items: readonly (UndoPlan["steps"] | UndoPlan["left"])[number][];
}): ReactNode {
  return (
    <Some items={items}>
      {(item) => {
        const what = "effect" in item ? item.effect : item.reason;
        return (
          <Row
            key={item.id + what}
            icon={itemIcons[item.kind]}
            title={itemTitle(item)}
            detail={words[what]}
          />
        );
      }}
    </Some>
  );
}
