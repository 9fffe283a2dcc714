import BookOpen from "lucide-react-native/icons/book-open";
import Brain from "lucide-react-native/icons/brain";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CircleHelp from "lucide-react-native/icons/circle-question-mark";
import CircleUser from "lucide-react-native/icons/circle-user";
import Diamond from "lucide-react-native/icons/diamond";
import House from "lucide-react-native/icons/house";
import Inbox from "lucide-react-native/icons/inbox";
import Plug from "lucide-react-native/icons/plug";
import ScrollText from "lucide-react-native/icons/scroll-text";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Users from "lucide-react-native/icons/users";
import type { Glyph } from "../../ui/Icon.tsx";
import type { ScreenName } from "./screens.ts";

/** The screens that the tabs, the sidebar and the avatar lead to. */
export const placeIcons = {
  Dashboard: House,
  Wiki: BookOpen,
  Tasks: CalendarClock,
  Inbox,
  Approvals: ShieldCheck,
  Instructions: ScrollText,
  Memory: Brain,
  Connections: Plug,
  Account: CircleUser,
  Sharing: Users,
  Help: CircleHelp,
} satisfies Partial<Record<ScreenName, Glyph>>;

export type Place = keyof typeof placeIcons;

export interface PhoneTab {
  label: string;
  icon: Glyph;
  places: readonly [Place, ...Place[]];
}

export const phoneTabs: readonly PhoneTab[] = [
  { label: "Dashboard", icon: House, places: ["Dashboard"] },
  { label: "Wiki", icon: BookOpen, places: ["Wiki"] },
  { label: "Tasks", icon: CalendarClock, places: ["Tasks", "Inbox"] },
  { label: "Your AI", icon: Diamond, places: ["Instructions", "Memory", "Connections"] },
];

export const avatarPlaces: readonly Place[] = ["Account", "Sharing", "Help"];

export const guestPlaces: readonly Place[] = ["Wiki", "Account", "Help"];

const parents: Partial<Record<ScreenName, Place>> = {
  Trash: "Wiki",
  Document: "Wiki",
  Editor: "Wiki",
  History: "Wiki",
  Task: "Tasks",
  Run: "Tasks",
  Connection: "Connections",
  Model: "Account",
};

/** The place that a screen belongs to. */
export function placeOf(screen: ScreenName): Place {
  return screen in placeIcons ? (screen as Place) : (parents[screen] ?? "Dashboard");
}

/** Where Back leads from a screen that has none behind it. */
export function parentOf(screen: ScreenName): Place {
  return parents[screen] ?? "Dashboard";
}

export function phoneTabOf(screen: ScreenName): PhoneTab | undefined {
  return phoneTabs.find((tab) => tab.places.includes(screen as Place));
}
