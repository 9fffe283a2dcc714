// The web app downloads these after its first screen. They are one chunk, because Metro moves
// whatever two chunks share into the first download.
export { AccountScreen } from "../features/account/AccountScreen.tsx";
export { ApprovalsScreen } from "../features/approvals/ApprovalsScreen.tsx";
export { ConnectionScreen } from "../features/connections/ConnectionScreen.tsx";
export { ConnectionsScreen } from "../features/connections/ConnectionsScreen.tsx";
export { ConsentScreen } from "../features/consent/ConsentScreen.tsx";
export { DocumentScreen } from "../features/document/DocumentScreen.tsx";
export { EditorScreen } from "../features/editor/EditorScreen.tsx";
export { HelpScreen } from "../features/help/HelpScreen.tsx";
export { HistoryScreen } from "../features/history/HistoryScreen.tsx";
export { InboxScreen } from "../features/inbox/InboxScreen.tsx";
export { InstructionsScreen } from "../features/instructions/InstructionsScreen.tsx";
export { MemoryScreen } from "../features/memory/MemoryScreen.tsx";
export { ModelScreen } from "../features/model/ModelScreen.tsx";
export { RunScreen } from "../features/runs/RunScreen.tsx";
export { GuestScreen } from "../features/sharing/SharedWithMe.tsx";
export { SharingScreen } from "../features/sharing/SharingScreen.tsx";
export { TaskScreen } from "../features/tasks/TaskScreen.tsx";
export { TasksScreen } from "../features/tasks/TasksScreen.tsx";
export { TrashScreen } from "../features/wiki/TrashScreen.tsx";
export { WikiScreen } from "../features/wiki/WikiScreen.tsx";
