import { getAttachment } from "@wiki/contract/attachments";
import { api } from "../../data/api.ts";
import { handOutFile } from "../../data/files";
import type { ApiError } from "../../data/send.ts";
import { showToast } from "../../ui/Toasts.tsx";

export async function downloadAttachment(id: string, name: string, ifMissing?: string): Promise<void> {
  try {
    await handOutFile(name, await api(getAttachment, { id, name }));
  } catch (error) {
    const { code, message } = error as ApiError;
    showToast((code === "not_found" && ifMissing) || message);
  }
}
