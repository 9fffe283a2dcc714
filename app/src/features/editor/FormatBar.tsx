import Bold from "lucide-react-native/icons/bold";
import Code from "lucide-react-native/icons/code";
import Heading from "lucide-react-native/icons/heading";
import Italic from "lucide-react-native/icons/italic";
import KeyboardOff from "lucide-react-native/icons/keyboard-off";
import Link from "lucide-react-native/icons/link";
import List from "lucide-react-native/icons/list";
import ListTodo from "lucide-react-native/icons/list-todo";
import Paperclip from "lucide-react-native/icons/paperclip";
import type { ReactNode } from "react";
import { Keyboard, Platform, useWindowDimensions } from "react-native";
import { IconButton } from "../../ui/Button.tsx";
import { useKeyboardHeight } from "../../ui/keyboard-height.ts";
import { Stack } from "../../ui/Stack.tsx";
import { useLayout } from "../../ui/theme.ts";
import { markLines, wrap } from "./commands.ts";
import type { Command } from "./text-edits.ts";

const formats = [
  { label: "Heading", rank: 1, icon: Heading, command: markLines("## ") },
  { label: "Bold", rank: 2, icon: Bold, command: wrap("**") },
  { label: "Italic", rank: 6, icon: Italic, command: wrap("_") },
  { label: "List", rank: 4, icon: List, command: markLines("- ") },
  { label: "Checklist", rank: 3, icon: ListTodo, command: markLines("- [ ] ") },
  { label: "Code", rank: 7, icon: Code, command: wrap("`") },
  { label: "Link to a page", rank: 5, icon: Link, command: wrap("[[", "]]") },
];

export function FormatBar({
  onCommand,
  onAttach,
}: {
  onCommand(command: Command): void;
  onAttach(): void;
}): ReactNode {
  const { width } = useWindowDimensions();
  const { target } = useLayout();
  // An iPhone's keyboard has no key to hide it, and the editor has no empty space to tap.
  const hidesKeyboard = useKeyboardHeight() > 0 && Platform.OS === "ios";
  // Where not all fit at a thumb's size, the rarest go first. They are also the easiest to type.
  const room = Math.floor(width / target) - (hidesKeyboard ? 2 : 1);
  const shown = formats.filter(({ rank }) => rank <= room);
  return (
    <Stack row role="toolbar" aria-label="Formatting" justify="space-evenly">
      {shown.map(({ label, icon, command }) => (
        <IconButton key={label} label={label} icon={icon} onPress={() => onCommand(command)} />
      ))}
      <IconButton label="Attach a file" icon={Paperclip} onPress={onAttach} />
      {hidesKeyboard && <IconButton label="Hide keyboard" icon={KeyboardOff} onPress={Keyboard.dismiss} />}
    </Stack>
  );
}
