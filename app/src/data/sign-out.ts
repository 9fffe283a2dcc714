import { draftsPrefix } from "./drafts/store.ts";
import { signOut, useSession } from "./session.ts";
import { storedKeys } from "./storage";
import { removeAll } from "./stored-cache.ts";

/** Signing out by choice also removes unsent drafts, so warn of `unsentDraftCount` first. */
export async function signOutAndClearDevice(): Promise<void> {
  const { user } = useSession.getState();
  await signOut();
  // The cache goes with every sign-out: see DataProvider.
  if (user) await removeAll(await storedKeys(draftsPrefix(user.id)));
}
