import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Icon } from "../../ui/Icon.tsx";
import { Badge } from "../../ui/Notice.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Text } from "../../ui/Text.tsx";
import { Touchable } from "../../ui/Touchable.tsx";
import { space } from "../../ui/theme.ts";

interface EntryProps {
  title: string;
  byline: ReactNode;
  badge?: string;
  open: boolean;
  onToggle(): void;
  children: ReactNode;
}

/** A row of the history that opens in place. */
export function Entry({ title, byline, badge, open, onToggle, children }: EntryProps): ReactNode {
  return (
    <Stack>
      <Touchable
        aria-expanded={open}
        onPress={onToggle}
        style={{ marginHorizontal: -space.s, padding: space.s }}
      >
        <Stack row gap="m">
          <Icon glyph={open ? ChevronDown : ChevronRight} size={18} />
          <Stack grow>
            <Text variant={open ? "strong" : "row"}>{title}</Text>
            {byline}
          </Stack>
          {badge && <Badge label={badge} />}
        </Stack>
      </Touchable>
      {open && (
        <Stack gap="m" style={{ paddingTop: space.xs, paddingBottom: space.l }}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}
