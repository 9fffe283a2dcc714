import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { screenPaths } from "../features/frame/paths.ts";
import type { ScreenParams } from "../features/frame/screens.ts";
import { useDestination } from "../features/sign-in/destination.ts";
import { publicScreens } from "./screens.ts";

const config = { screens: screenPaths };

export function stateFor(path: string): ReturnType<typeof getStateFromPath<ScreenParams>> {
  return getStateFromPath<ScreenParams>(path.replace(/#.*/, ""), config);
}

/** Signed out, any private URL leads to Sign in and is remembered for afterwards. */
export function linkingFor(signedIn: boolean): LinkingOptions<ScreenParams> {
  return {
    prefixes: ["workspacewiki://"],
    config,
    getStateFromPath(path) {
      const state = stateFor(path);
      const screen = state?.routes[0]?.name;
      if (signedIn || (screen && screen in publicScreens)) return state;
      if (screen && screen !== "Dashboard") useDestination.setState({ path: path.replace(/^\/*/, "/") });
      return { routes: [{ name: "SignIn" }] };
    },
  };
}
