import { addEventListener, getLinkingURL } from "expo-linking";
import { create } from "zustand";

const read = (url: string | null): URLSearchParams => new URLSearchParams(url?.split("#")[1]);

/** What follows the `#` of the link that opened the app. Secrets travel there, unseen by servers. */
export const useFragment = create(() => read(getLinkingURL()));
addEventListener("url", ({ url }) => useFragment.setState(read(url), true));

export function forgetFragment(): void {
  useFragment.setState(read(null), true);
}
