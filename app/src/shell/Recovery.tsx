import { Component, type ReactNode } from "react";
import { Button } from "../ui/Button.tsx";
import { Stack } from "../ui/Stack.tsx";
import { Empty } from "../ui/States.tsx";
import { useColors } from "../ui/theme.ts";

/** Without it a screen that throws leaves a blank window. The save queue lives above it and keeps going. */
export class Recovery extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return <Failed onRetry={() => this.setState({ failed: false })} />;
  }
}

function Failed({ onRetry }: { onRetry(): void }): ReactNode {
  return (
    <Stack grow role="alert" justify="center" padding="l" style={{ backgroundColor: useColors().page }}>
      <Empty text="Something went wrong on this screen.">
        <Button kind="filled" label="Try again" onPress={onRetry} />
      </Empty>
    </Stack>
  );
}
