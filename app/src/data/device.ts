import * as SecureStore from "expo-secure-store";

const REFRESH_TOKEN = "refreshToken";
const SERVER_URL = "serverUrl";
// Background tasks run while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function serverUrl(): string {
  return SecureStore.getItem(SERVER_URL, options) ?? process.env.EXPO_PUBLIC_SERVER_URL ?? "";
}

export function setServerUrl(url: string): void {
  SecureStore.setItem(SERVER_URL, url, options);
}

export async function storedRefreshToken(): Promise<string | undefined> {
  return (await SecureStore.getItemAsync(REFRESH_TOKEN, options)) ?? undefined;
}

export function storeRefreshToken(token: string | undefined): Promise<void> {
  return token
    ? SecureStore.setItemAsync(REFRESH_TOKEN, token, options)
    : SecureStore.deleteItemAsync(REFRESH_TOKEN, options);
}
