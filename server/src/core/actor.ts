import type { Level } from "@wiki/contract/connections";

export interface Person {
  kind: "person";
  userId: string;
  /** Null when the server acts for the owner, as in a job. */
  sessionId: string | null;
  guest: boolean;
}

export interface Agent {
  kind: "agent";
  userId: string;
  connectionId: string;
  level: Level;
  /** The folders that it may reach, with all below them. Null reaches the whole wiki. */
  folderIds: readonly string[] | null;
  readsMemories: boolean;
}

export type Actor = Person | Agent;

/** Whom a token stands for, and until when that holds unless it is revoked. */
export interface Credential<Who extends Actor = Actor> {
  actor: Who;
  checkAgainAt: string;
}

/** The actor for work that the server does on an owner's behalf. */
export function onBehalfOf(userId: string): Person {
  return { kind: "person", userId, sessionId: null, guest: false };
}
