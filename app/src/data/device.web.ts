// In a browser the server is the page's own, and the refresh token is a cookie that scripts cannot see.

export function serverUrl(): string {
  return location.origin;
}

export function setServerUrl(): void {
  throw new Error("The web app cannot change its server.");
}

export function storedRefreshToken(): Promise<undefined> {
  return Promise.resolve(undefined);
}

export function storeRefreshToken(): Promise<void> {
  return Promise.resolve();
}
