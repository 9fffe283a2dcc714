import type { ComponentType } from "react";
import { AccountScreen } from "../features/account/AccountScreen.tsx";
import { ApprovalsScreen } from "../features/approvals/ApprovalsScreen.tsx";
import { ConnectionScreen } from "../features/connections/ConnectionScreen.tsx";
import { ConnectionsScreen } from "../features/connections/ConnectionsScreen.tsx";
import { ConsentScreen } from "../features/consent/ConsentScreen.tsx";
import { DashboardScreen } from "../features/dashboard/DashboardScreen.tsx";
import { DocumentScreen } from "../features/document/DocumentScreen.tsx";
import { EditorScreen } from "../features/editor/EditorScreen.tsx";
import type { ScreenName, ScreenProps } from "../features/frame/screens.ts";
import { HelpScreen } from "../features/help/HelpScreen.tsx";
import { HistoryScreen } from "../features/history/HistoryScreen.tsx";
import { InboxScreen } from "../features/inbox/InboxScreen.tsx";
import { InstructionsScreen } from "../features/instructions/InstructionsScreen.tsx";
import { MemoryScreen } from "../features/memory/MemoryScreen.tsx";
import { ModelScreen } from "../features/model/ModelScreen.tsx";
import { RunScreen } from "../features/runs/RunScreen.tsx";
import { GuestScreen } from "../features/sharing/SharedWithMe.tsx";
import { SharingScreen } from "../features/sharing/SharingScreen.tsx";
import { MailboxScreen } from "../features/sign-in/MailboxScreen.tsx";
import { SignInScreen } from "../features/sign-in/SignInScreen.tsx";
import { TaskScreen } from "../features/tasks/TaskScreen.tsx";
import { TasksScreen } from "../features/tasks/TasksScreen.tsx";
import { TrashScreen } from "../features/wiki/TrashScreen.tsx";
import { WikiScreen } from "../features/wiki/WikiScreen.tsx";

export type Screens = { [Name in ScreenName]?: ComponentType<ScreenProps<Name>> };

export const publicScreens: Screens = { SignIn: SignInScreen, Mailbox: MailboxScreen };

/** Signing in leads to the first. */
export const privateScreens: Screens = {
  Dashboard: DashboardScreen,
  Editor: EditorScreen,
  Wiki: WikiScreen,
  Trash: TrashScreen,
  History: HistoryScreen,
  Approvals: ApprovalsScreen,
  Run: RunScreen,
  Tasks: TasksScreen,
  Task: TaskScreen,
  Model: ModelScreen,
  Inbox: InboxScreen,
  Help: HelpScreen,
  Instructions: InstructionsScreen,
  Memory: MemoryScreen,
  Document: DocumentScreen,
  Sharing: SharingScreen,
  Account: AccountScreen,
  Connections: ConnectionsScreen,
  Connection: ConnectionScreen,
  Consent: ConsentScreen,
};

/** A guest can only read and comment on what is shared with them. */
export const guestScreens: Screens = {
  Dashboard: GuestScreen,
  Wiki: GuestScreen,
  Help: HelpScreen,
  Document: DocumentScreen,
  Account: AccountScreen,
};

/** These fill the window, with no tabs or sidebar. */
export const standaloneScreens: readonly ScreenName[] = ["SignIn", "Mailbox", "Consent"];

/** On phones these hide the tabs. */
export const immersiveScreens: readonly ScreenName[] = ["Document", "Editor", "History"];
