import AsyncStorage from "@react-native-async-storage/async-storage";
import { refresh, type SignedIn, signOut as signOutRoute, type User } from "@wiki/contract/auth";
import { create } from "zustand";
import { serverUrl, setServerUrl, storedRefreshToken, storeRefreshToken } from "./device";
import { ApiError, send } from "./send.ts";
import { listenToAsyncStorage } from "./tabs";

const USER_KEY = "user";

interface Session {
  /** Undefined until the device has been read, and null when nobody is signed in. */
  user: User | null | undefined;
  /** The address of the account whose session the server ended. */
  endedFor?: string;
}

export const useSession = create<Session>(() => ({ user: undefined }));

let accessToken: string | undefined;
let renewal: Promise<string> | undefined;

/** For screens behind Sign in. */
export function useUser(): User {
  return useSession((session) => session.user) as User;
}

/** Trusts what the device remembers, so that the app opens without a network. */
export async function restoreSession(): Promise<void> {
  const stored = await AsyncStorage.getItem(USER_KEY);
  useSession.setState({ user: stored ? JSON.parse(stored) : null });
}

export async function beginSession({ user, refreshToken, ...signedIn }: SignedIn): Promise<void> {
  await Promise.all([storeRefreshToken(refreshToken), AsyncStorage.setItem(USER_KEY, JSON.stringify(user))]);
  accessToken = signedIn.accessToken;
  useSession.setState({ user });
}

/** A mailed link opens in a new tab, and the one that asked for it then follows. Returns a way to stop. */
export function followSignInElsewhere(): () => void {
  return listenToAsyncStorage(
    (key) => key === USER_KEY && !useSession.getState().user && void restoreSession(),
  );
}

/** Points a phone at another server, if `firstCall` succeeds there. */
export async function moveToServer<Reply>(url: string, firstCall: () => Promise<Reply>): Promise<Reply> {
  const before = serverUrl();
  if (url === before) return firstCall();
  // This account's tokens and drafts must never reach another server.
  if (useSession.getState().user)
    throw new ApiError("forbidden", `You are signed in at ${new URL(before).host}. Sign out there first.`);
  setServerUrl(url);
  return firstCall().catch((error) => {
    setServerUrl(before);
    throw error;
  });
}

/** Needs the server, because only it can end a browser's session. */
export async function signOut(): Promise<void> {
  await send(signOutRoute, { refreshToken: await storedRefreshToken() });
  await forgetSession();
}

export async function forgetSession(endedFor?: string): Promise<void> {
  accessToken = undefined;
  useSession.setState({ user: null, endedFor });
  await Promise.all([storeRefreshToken(undefined), AsyncStorage.removeItem(USER_KEY)]);
}

/** The access token. Pass one that was just refused to get a new one. */
export async function getAccessToken(refused?: string): Promise<string> {
  if (accessToken && accessToken !== refused) return accessToken;
  renewal ??= renew().finally(() => {
    renewal = undefined;
  });
  return renewal;
}

async function renew(): Promise<string> {
  const expected = useSession.getState().user;
  try {
    const signedIn = await send(refresh, { refreshToken: await storedRefreshToken() });
    await beginSession(signedIn);
    // Another tab signed in as somebody else: this request must not be made in their name.
    if (signedIn.user.id !== expected?.id)
      throw new ApiError("unauthenticated", "Another account is signed in now.");
    return signedIn.accessToken;
  } catch (error) {
    if (error instanceof ApiError && error.code === "session_ended")
      await forgetSession(useSession.getState().user?.email ?? useSession.getState().endedFor);
    throw error;
  }
}
