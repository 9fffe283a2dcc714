import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
  StackActions,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ComponentType, type ReactNode, useMemo, useState } from "react";
import { useColorScheme } from "react-native";
import { useSession } from "../data/session.ts";
import { phoneTabOf } from "../features/frame/places.ts";
import type { ScreenName, ScreenParams } from "../features/frame/screens.ts";
import { takeDestination } from "../features/sign-in/destination.ts";
import { Magnifier } from "../ui/Magnifier";
import { useColors } from "../ui/theme.ts";
import { Chrome } from "./Chrome.tsx";
import { prefetchScreens } from "./later-screen";
import { linkingFor } from "./linking.ts";
import { OwnerTools } from "./OwnerTools.tsx";
import { guestScreens, privateScreens, publicScreens } from "./screens.ts";

const Stack = createNativeStackNavigator<ScreenParams>();

export function Navigation({ signedIn }: { signedIn: boolean }): ReactNode {
  const colors = useColors();
  const base = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const container = useNavigationContainerRef<ScreenParams>();
  const linking = useMemo(() => linkingFor(signedIn), [signedIn]);
  const [initialState] = useState(() => (signedIn ? takeDestination() : undefined));
  // Until then it ignores where it is sent, as by the notification that launched the app.
  const [ready, setReady] = useState(false);
  const guest = useSession((session) => session.user?.guest);
  const screens = signedIn ? { ...(guest ? guestScreens : privateScreens), ...publicScreens } : publicScreens;
  return (
    <NavigationContainer
      ref={container}
      onReady={() => {
        setReady(true);
        if (signedIn) prefetchScreens();
      }}
      linking={linking}
      initialState={initialState}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      documentTitle={{ formatter: (options, route) => `${options?.title ?? route?.name} · Workspace Wiki` }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => (
          <Magnifier subject={screenOf(state)} off={screenOf(state) === "Document"}>
            <Chrome
              screen={screenOf(state)}
              onOpen={(name) => container.resetRoot({ index: 0, routes: [{ name }] })}
            >
              {children}
              {ready && signedIn && !guest && (
                <OwnerTools
                  route={state.routes[state.index]}
                  onOpen={(name, params) => container.dispatch(StackActions.push(name, params))}
                />
              )}
            </Chrome>
          </Magnifier>
        )}
      >
        {(Object.entries(screens) as [ScreenName, ComponentType][]).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ animation: phoneTabOf(name) ? "none" : "default" }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function screenOf({ routes, index }: NavigationState): ScreenName {
  return routes[index]?.name as ScreenName;
}
