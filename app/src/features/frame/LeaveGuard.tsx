import { type NavigationAction, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { Keyboard, Platform } from "react-native";
import { Confirm } from "../../ui/Confirm.tsx";
import { useGo } from "./screens.ts";

const DISCARD = { title: "Discard your changes?", message: "They have not been saved.", verb: "Discard" };

/** Asks before a screen with unsaved changes is left. */
export function LeaveGuard({
  when,
  question = DISCARD,
}: {
  when: boolean;
  question?: typeof DISCARD;
}): ReactNode {
  const go = useGo();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => {
    // A sheet makes room only for a keyboard that opens after it.
    if (Platform.OS !== "web") Keyboard.dismiss();
    setLeaving(data.action);
  });
  if (!leaving) return null;
  return (
    <Confirm {...question} onConfirm={() => go.dispatch(leaving)} onClose={() => setLeaving(undefined)} />
  );
}
