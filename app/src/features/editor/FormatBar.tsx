import Bold from "lucide-react-native/icons/bold";
import Code from "lucide-react-native/icons/code";
import Heading from "lucide-react-native/icons/heading";
import Italic from "lucide-react-native/icons/italic";
import Link from "lucide-react-native/icons/link";
import List from "lucide-react-native/icons/list";
import ListTodo from "lucide-react-native/icons/list-todo";
import Paperclip from "lucide-react-native/icons/paperclip";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { IconButton } from "../../ui/Button.tsx";
import { markLines, wrap } from "./commands.ts";
import type { Command } from "./text-edits.ts";

const formats = [
  { label: "Heading", icon: Heading, command: markLines("## ") },
  { label: "Bold", icon: Bold, command: wrap("**") },
  { label: "Italic", icon: Italic, command: wrap("_") },
  { label: "List", icon: List, command: markLines("- ") },
  { label: "Checklist", icon: ListTodo, command: markLines("- [ ] ") },
  { label: "Code", icon: Code, command: wrap("`") },
  { label: "Link to a page", icon: Link, command: wrap("[[", "]]") },
];

export function FormatBar({
  onCommand,
  onAttach,
}: {
  onCommand(command: Command): void;
  onAttach(): void;
}): ReactNode {
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label="Formatting"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0 }}
    >
      {formats.map(({ label, icon, command }) => (
        <IconButton key={label} label={label} icon={icon} onPress={() => onCommand(command)} />
      ))}
      <IconButton label="Attach a file" icon={Paperclip} onPress={onAttach} />
    </ScrollView>
  );
}
