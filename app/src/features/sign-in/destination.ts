import { create } from "zustand";
import { stateFor } from "../frame/state-for.ts";

/** The path that somebody asked for before signing in, which opens once they have. */
export const useDestination = create<{ path: string | undefined }>(() => ({ path: undefined }));

export function takeDestination(): ReturnType<typeof stateFor> {
  const { path } = useDestination.getState();
  useDestination.setState({ path: undefined });
  return path === undefined ? undefined : stateFor(path);
}
