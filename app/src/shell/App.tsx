import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { DataProvider } from "../data/DataProvider.tsx";
import { restoreSession, useSession } from "../data/session.ts";
import { useFontsReady } from "../ui/load-fonts";
import { showToast, Toasts } from "../ui/Toasts.tsx";
import { Navigation } from "./Navigation.tsx";
import { Recovery } from "./Recovery.tsx";

export function App(): ReactNode {
  const fontsReady = useFontsReady();
  const user = useSession((session) => session.user);
  useEffect(() => void restoreSession(), []);
  if (!fontsReady || user === undefined) return null;
  return (
    <SafeAreaProvider>
      <StatusBar />
      <DataProvider key={user?.id} userId={user?.id} onMessage={showToast}>
        <Recovery>
          <Navigation signedIn={user !== null} />
        </Recovery>
      </DataProvider>
      <Toasts />
    </SafeAreaProvider>
  );
}
