import { useLinkingURL } from "expo-linking";
import { useMemo } from "react";

/** What follows the `#` of the link that opened the app. Secrets travel there, unseen by servers. */
export function useFragment(): URLSearchParams {
  const url = useLinkingURL();
  return useMemo(() => new URLSearchParams(url?.split("#")[1]), [url]);
}
