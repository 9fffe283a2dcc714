import { StackActions } from "@react-navigation/native";
import { getServerInfo } from "@wiki/contract/server";
import { useCallback } from "react";
import { Linking } from "react-native";
import { serverUrl } from "../../data/device";
import { useRead } from "../../data/queries.ts";
import { useGo } from "../frame/screens.ts";
import { stateFor } from "../frame/state-for.ts";

/** Follows a web link. Agents link to pages by their URLs, and a browser opened for one may not be signed in. */
export function useOpenAddress(): (url: string) => void {
  const go = useGo();
  const publicUrl = useRead(getServerInfo, {}).data?.publicUrl;
  return useCallback(
    (url) => {
      const own = [publicUrl, serverUrl()].find((origin) => origin && url.startsWith(`${origin}/`));
      const route = own ? stateFor(url.slice(own.length))?.routes[0] : undefined;
      if (route && go.getState().routeNames.some((name) => name === route.name))
        go.dispatch(StackActions.push(route.name, route.params));
      else void Linking.openURL(url);
    },
    [go, publicUrl],
  );
}
