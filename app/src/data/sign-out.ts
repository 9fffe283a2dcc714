import { signOut, useSession } from "./session.ts";
import { storedKeys } from "./storage";
import { removeAll } from "./stored-cache.ts";

/** Signing out by choice also removes unsent drafts, so warn of `unsentDraftCount` first. */
export async function signOutAndClearDevice(): Promise<void> {
  const { user } = useSession.getState();
  await signOut();
  if (user) await removeAll(await storedKeys(`${user.id}/`));
}
