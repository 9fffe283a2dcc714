import type { ReactNode } from "react";
import { Button } from "./Button.tsx";
import { Problem } from "./Notice.tsx";
import { Sheet } from "./Sheet.tsx";
import { Text } from "./Text.tsx";

interface ConfirmProps {
  title: string;
  /** What will happen. */
  message: string;
  verb: string;
  /** The state of the action that confirming starts. */
  action?: { isPending: boolean; error: Error | null };
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
}

/** Asks before something that cannot be taken back. */
export function Confirm({
  title,
  message,
  verb,
  action,
  onConfirm,
  onClose,
  children,
}: ConfirmProps): ReactNode {
  const footer = (
    <>
      <Button label="Cancel" onPress={onClose} />
      <Button label={verb} kind="filled" danger busy={action?.isPending} onPress={onConfirm} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer} width={440}>
      <Text>{message}</Text>
      {children}
      <Problem error={action?.error} />
    </Sheet>
  );
}
