import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

interface Preferences {
  singleKeyShortcuts: boolean;
  autoSave: boolean;
}

/** This device's choices. Change one with `usePreferences.setState`. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ singleKeyShortcuts: true, autoSave: true }), {
    name: "preferences",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
