import { create } from "zustand";

const read = (): URLSearchParams => new URLSearchParams(location.hash.slice(1));

// Read as the app loads, because navigation rewrites the URL without it.
export const useFragment = create(read);
window.addEventListener("popstate", () => location.hash && useFragment.setState(read(), true));

export function forgetFragment(): void {
  history.replaceState(history.state, "", location.pathname + location.search);
  useFragment.setState(read(), true);
}
