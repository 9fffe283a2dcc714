import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";

/** Every screen and its parameters. They appear in URLs, so they are strings and never content. */
export type ScreenParams = {
  SignIn: undefined;
  Mailbox: undefined;
  Dashboard: undefined;
  Wiki: { tab?: string; folderId?: string } | undefined;
  Trash: undefined;
  Document: { id: string; heading?: string; commentId?: string };
  Editor: { id: string; line?: string; folderId?: string; isNew?: "true" };
  History: { id: string; from?: string; to?: string };
  Instructions: { tab?: string } | undefined;
  Memory: { tab?: string; id?: string } | undefined;
  Connections: undefined;
  Connection: { id: string };
  Consent: { id: string };
  Tasks: { tab?: string } | undefined;
  Task: { id: string; folderId?: string };
  Run: { id: string };
  Model: undefined;
  Inbox: undefined;
  Approvals: { tab?: string } | undefined;
  Sharing: undefined;
  Account: undefined;
  Help: { tab?: string } | undefined;
};

export type ScreenName = keyof ScreenParams;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<ScreenParams, Name>;

export function useGo(): NativeStackNavigationProp<ScreenParams> {
  return useNavigation();
}
