import { create } from "zustand";

/** Online means that our own server last answered. What the system believes is not proof. */
export const useNetwork = create<{ online: boolean }>(() => ({ online: true }));

export function useOnline(): boolean {
  return useNetwork((network) => network.online);
}
