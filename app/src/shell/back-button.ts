import { useNavigationState } from "@react-navigation/native";
import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";
import { type Place, parentOf } from "../features/frame/places.ts";
import type { ScreenName } from "../features/frame/screens.ts";
import { standaloneScreens } from "./screens.ts";

/** With no screen behind this one, Android's Back climbs to the Dashboard before it leaves the app. */
export function useBackButton(screen: ScreenName, open: (place: Place) => void): void {
  const isFirst = useNavigationState(({ index }) => index === 0);
  const climbs =
    Platform.OS === "android" && isFirst && screen !== "Dashboard" && !standaloneScreens.includes(screen);
  useEffect(() => {
    if (!climbs) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      open(parentOf(screen));
      return true;
    });
    return () => subscription.remove();
  }, [climbs, screen, open]);
}
