import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface PickedFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true });
  return (assets ?? []).map(({ name, size = 0, uri }) => ({
    name,
    size,
    bytes: () => new File(uri).bytes(),
  }));
}

/** Opens the share sheet on phones, and downloads on the web. */
export async function handOutFile(name: string, content: ArrayBuffer): Promise<void> {
  const file = new File(Paths.cache, name);
  await file.write(new Uint8Array(content));
  await shareAsync(file.uri);
}
