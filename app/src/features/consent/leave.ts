import { Linking } from "react-native";

export function leaveFor(url: string): Promise<unknown> {
  return Linking.openURL(url);
}
