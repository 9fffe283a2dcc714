import { create } from "zustand";

const read = (): { fragment: URLSearchParams } => ({ fragment: new URLSearchParams(location.hash.slice(1)) });

// Read as the app loads, because navigation rewrites the URL without it.
const useStore = create(read);
window.addEventListener("popstate", () => location.hash && useStore.setState(read()));

export function useFragment(): URLSearchParams {
  return useStore((state) => state.fragment);
}
