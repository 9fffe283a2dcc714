import type { LinkingOptions } from "@react-navigation/native";
import { APP_SCHEME, screenPaths } from "../features/frame/paths.ts";
import type { ScreenParams } from "../features/frame/screens.ts";
import { stateFor } from "../features/frame/state-for.ts";
import { useDestination } from "../features/sign-in/destination.ts";
import { publicScreens } from "./screens.ts";

/** Signed out, any private URL leads to Sign in and is remembered for afterwards. */
export function linkingFor(signedIn: boolean): LinkingOptions<ScreenParams> {
  return {
    prefixes: [APP_SCHEME],
    config: { screens: screenPaths },
    getStateFromPath(path) {
      const state = stateFor(path);
      const screen = state?.routes[0]?.name;
      if (signedIn || (screen && screen in publicScreens)) return state;
      if (screen && screen !== "Dashboard") useDestination.setState({ path: path.replace(/^\/*/, "/") });
      return { routes: [{ name: "SignIn" }] };
    },
  };
}
