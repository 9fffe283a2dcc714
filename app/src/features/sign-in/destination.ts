import { create } from "zustand";

/** The path that somebody asked for before signing in, which opens once they have. */
export const useDestination = create<{ path: string | undefined }>(() => ({ path: undefined }));
