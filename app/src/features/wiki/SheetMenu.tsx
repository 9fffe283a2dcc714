import { type ReactNode, useEffect, useState } from "react";
import { Menu, type MenuItem } from "../../ui/Menu.tsx";

type Item = Omit<MenuItem, "onPress"> & { onPress?(): void; sheet?: ReactNode };

/** A menu whose items either act at once or lead on to a sheet, which then takes its place. */
export function SheetMenu({
  title,
  items,
  onClose,
}: {
  title: string;
  items: readonly Item[];
  onClose(): void;
}): ReactNode {
  const [showing, setShowing] = useState<"menu" | "nothing" | number>("menu");
  useEffect(() => {
    if (showing === "nothing") onClose();
  }, [showing, onClose]);
  if (showing === "nothing") return null;
  if (showing !== "menu") return items[showing]?.sheet;
  return (
    <Menu
      title={title}
      onClose={() => setShowing("nothing")}
      items={items.map((item, index) => ({ ...item, onPress: item.onPress ?? (() => setShowing(index)) }))}
    />
  );
}
