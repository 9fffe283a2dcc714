import {
  attachFile,
  attachmentLimits,
  FILE_TOO_LARGE_MESSAGE,
  imageTypeOf,
  linkTargetOf,
} from "@wiki/contract/attachments";
import { MB } from "@wiki/contract/limits";
import { useEffect, useEffectEvent, useState } from "react";
import { api } from "../../data/api.ts";
import type { PickedFile } from "../../data/files";
import { useNetwork } from "../../data/network.ts";
import { showToast } from "../../ui/Toasts.tsx";

interface Attaching {
  id: string;
  isOnServer: boolean;
  /** A new page has to exist before it can hold a file. */
  save(): void;
  insert(markdown: string): void;
}

/** Uploads files to a page, and writes a link to each where the cursor is. */
export function useAttach({ id, isOnServer, save, insert }: Attaching): (files: PickedFile[]) => void {
  const [waiting, setWaiting] = useState<PickedFile[]>([]);
  const upload = useEffectEvent(async (files: PickedFile[]) => {
    for (const file of files) {
      try {
        if (file.size > attachmentLimits.bytes) throw new Error(FILE_TOO_LARGE_MESSAGE);
        if (file.size > MB) showToast(`Attaching ${file.name}…`);
        const { name } = await api(attachFile, { id, name: nameFor(file), bytes: await file.bytes() });
        insert(`${imageTypeOf(name) ? "!" : ""}[${name.replace(/[[\]]/g, "\\$&")}](${linkTargetOf(name)})\n`);
      } catch (error) {
        showToast(`${file.name} was not attached. ${(error as Error).message}`);
      }
    }
  });
  useEffect(() => {
    if (!isOnServer || waiting.length === 0) return;
    setWaiting([]);
    void upload(waiting);
  }, [isOnServer, waiting]);
  return (files) => {
    if (files.length === 0) return;
    if (!useNetwork.getState().online) return showToast("Attaching a file needs a connection.");
    setWaiting((earlier) => [...earlier, ...files]);
    if (!isOnServer) save();
  };
}

/** Browsers call every pasted picture image.png, which other editors could not tell apart in an export. */
function nameFor({ name }: PickedFile): string {
  const moment = new Date().toISOString().slice(0, 19).replace(/\D/g, "");
  return name.replace(/^image(?=\.\w+$)/, `Image ${moment}`);
}
