/** A phone has the app installed already. */
export function keepAppForOffline(): void {
  return;
}
