import { type ReactNode, useState } from "react";
import { useUser } from "../../data/session.ts";
import { Initial } from "../../ui/Byline.tsx";
import { Menu } from "../../ui/Menu.tsx";
import { Touchable } from "../../ui/Touchable.tsx";
import { avatarPlaces, guestPlaces, placeIcons } from "./places.ts";
import { useGo } from "./screens.ts";

export function AvatarMenu(): ReactNode {
  const go = useGo();
  const { email, guest } = useUser();
  const [open, setOpen] = useState(false);
  const items = avatarPlaces
    .filter((place) => !guest || guestPlaces.includes(place))
    .map((place) => ({
      label: place,
      icon: placeIcons[place],
      onPress: () => go.navigate(place),
    }));
  return (
    <>
      <Touchable
        aria-label="Account, sharing and help"
        onPress={() => setOpen(true)}
        style={{ alignItems: "center" }}
      >
        <Initial name={email} size={32} />
      </Touchable>
      {open && <Menu title={email} items={items} onClose={() => setOpen(false)} />}
    </>
  );
}
