import { NoticeKey } from "@wiki/contract/dashboard";
import type { Place } from "../frame/places.ts";

export const queueKeys = NoticeKey.options;

export const queues: Record<NoticeKey, { title: string; one: string; many: string; place: Place }> = {
  pendingApprovals: {
    title: "Approvals",
    one: "An action waits for your approval.",
    many: "Actions wait for your approval.",
    place: "Approvals",
  },
  pendingMemories: {
    title: "Pending memories",
    one: "A memory awaits review.",
    many: "Memories await review.",
    place: "Memory",
  },
  pendingSuggestions: {
    title: "Brief suggestions",
    one: "Your AI suggests a change.",
    many: "Your AI suggests changes.",
    place: "Instructions",
  },
};
