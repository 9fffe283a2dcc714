import Bell from "lucide-react-native/icons/bell";
import { type ReactNode, useEffect, useState } from "react";
import { Row } from "../../ui/Row.tsx";
import { askPermission, type Permission, permission } from "./system";

/** The system is asked only after a press. */
export function NotificationsOffer(): ReactNode {
  const [state, setState] = useState<Permission>();
  useEffect(() => void permission().then(setState), []);
  if (state !== "undetermined") return null;
  return (
    <Row
      icon={Bell}
      title="Turn on notifications"
      detail="Hear when a run finishes or something waits for you"
      onPress={() => askPermission().then(setState)}
    />
  );
}
