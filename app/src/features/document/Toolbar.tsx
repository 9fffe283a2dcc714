import Ellipsis from "lucide-react-native/icons/ellipsis";
import MessageSquare from "lucide-react-native/icons/message-square";
import Minus from "lucide-react-native/icons/minus";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { Button, IconButton } from "../../ui/Button.tsx";
import { Stack } from "../../ui/Stack.tsx";
import { Text } from "../../ui/Text.tsx";
import { space, useColors, useLayout } from "../../ui/theme.ts";
import { BackButton } from "../frame/BackButton.tsx";
import { ZOOM_STEPS } from "./zoom.ts";

interface ToolbarProps {
  zoom: number;
  onZoom(zoom: number): void;
  onEdit: (() => void) | undefined;
  onShare: (() => void) | undefined;
  openComments: number;
  onComments: (() => void) | undefined;
  onMenu: (() => void) | undefined;
}

export function Toolbar({
  zoom,
  onZoom,
  onEdit,
  onShare,
  openComments,
  onComments,
  onMenu,
}: ToolbarProps): ReactNode {
  const colors = useColors();
  const { wide } = useLayout();
  const smaller = ZOOM_STEPS.findLast((step) => step < zoom);
  const larger = ZOOM_STEPS.find((step) => step > zoom);
  return (
    <Stack
      row
      role="toolbar"
      aria-label="Page"
      style={{
        paddingLeft: space.l,
        paddingRight: space.xs,
        paddingVertical: wide ? space.s : 0,
        borderBottomWidth: 1,
        borderColor: colors.divider,
      }}
    >
      <BackButton />
      <Stack grow />
      <IconButton label="Zoom out" icon={Minus} disabled={!smaller} onPress={() => onZoom(smaller ?? zoom)} />
      <Text
        variant="detail"
        tone="secondary"
        aria-live="polite"
        maxFontSizeMultiplier={1.2}
        style={{ minWidth: 44, textAlign: "center" }}
      >
        {Math.round(zoom * 100)}%
      </Text>
      <IconButton label="Zoom in" icon={Plus} disabled={!larger} onPress={() => onZoom(larger ?? zoom)} />
      {onComments && (
        <IconButton label="Comments" icon={MessageSquare} count={openComments} onPress={onComments} />
      )}
      {onShare && wide && <Button kind="quiet" label="Share" onPress={onShare} />}
      {onEdit &&
        (wide ? (
          <Button kind="quiet" label="Edit" onPress={onEdit} />
        ) : (
          <IconButton label="Edit" icon={Pencil} onPress={onEdit} />
        ))}
      {onMenu && <IconButton label="More" icon={Ellipsis} onPress={onMenu} />}
    </Stack>
  );
}
