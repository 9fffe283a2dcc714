import { getAttachment } from "@wiki/contract/attachments";
import { api } from "../../data/api.ts";
import { handOutFile } from "../../data/files";
import { showToast } from "../../ui/Toasts.tsx";

export async function downloadAttachment(id: string, name: string): Promise<void> {
  try {
    await handOutFile(name, await api(getAttachment, { id, name }));
  } catch (error) {
    showToast((error as Error).message);
  }
}
