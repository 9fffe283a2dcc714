import { type NavigationAction, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { Confirm } from "../../ui/Confirm.tsx";
import { useGo } from "./screens.ts";

/** Asks before a screen with unsaved changes is left. */
export function LeaveGuard({ when }: { when: boolean }): ReactNode {
  const go = useGo();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <Confirm
      title="Discard your changes?"
      message="They have not been saved."
      verb="Discard"
      onConfirm={() => go.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
