import type { ComponentType } from "react";
import { DashboardScreen } from "../features/dashboard/DashboardScreen.tsx";
import type { ScreenName, ScreenProps } from "../features/frame/screens.ts";
import { MailboxScreen } from "../features/sign-in/MailboxScreen.tsx";
import { SignInScreen } from "../features/sign-in/SignInScreen.tsx";
import { laterScreen } from "./later-screen";

export type Screens = { [Name in ScreenName]?: ComponentType<ScreenProps<Name>> };

export const publicScreens: Screens = { SignIn: SignInScreen, Mailbox: MailboxScreen };

/** Signing in leads to the first. */
export const privateScreens: Screens = {
  Dashboard: DashboardScreen,
  Editor: laterScreen((later) => later.EditorScreen),
  Wiki: laterScreen((later) => later.WikiScreen),
  Trash: laterScreen((later) => later.TrashScreen),
  History: laterScreen((later) => later.HistoryScreen),
  Approvals: laterScreen((later) => later.ApprovalsScreen),
  Run: laterScreen((later) => later.RunScreen),
  Tasks: laterScreen((later) => later.TasksScreen),
  Task: laterScreen((later) => later.TaskScreen),
  Model: laterScreen((later) => later.ModelScreen),
  Inbox: laterScreen((later) => later.InboxScreen),
  Help: laterScreen((later) => later.HelpScreen),
  Instructions: laterScreen((later) => later.InstructionsScreen),
  Memory: laterScreen((later) => later.MemoryScreen),
  Document: laterScreen((later) => later.DocumentScreen),
  Sharing: laterScreen((later) => later.SharingScreen),
  Account: laterScreen((later) => later.AccountScreen),
  Connections: laterScreen((later) => later.ConnectionsScreen),
  Connection: laterScreen((later) => later.ConnectionScreen),
  Consent: laterScreen((later) => later.ConsentScreen),
};

/** A guest can only read and comment on what is shared with them. */
export const guestScreens: Screens = {
  Dashboard: laterScreen((later) => later.GuestScreen),
  Wiki: laterScreen((later) => later.GuestScreen),
  Help: laterScreen((later) => later.HelpScreen),
  Document: laterScreen((later) => later.DocumentScreen),
  Account: laterScreen((later) => later.AccountScreen),
};

/** These fill the window, with no tabs or sidebar. */
export const standaloneScreens: readonly ScreenName[] = ["SignIn", "Mailbox", "Consent"];

/** On phones these hide the tabs. */
export const immersiveScreens: readonly ScreenName[] = ["Document", "Editor", "History"];
