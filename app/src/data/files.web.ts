import { getDocumentAsync } from "expo-document-picker";
import type { PickedFile } from "./files.ts";

export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).flatMap(({ file }) => (file ? [file] : []));
}

export async function handOutFile(name: string, content: ArrayBuffer): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content], { type: "application/octet-stream" }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}
