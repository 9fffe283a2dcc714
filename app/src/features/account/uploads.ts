import { MARKDOWN } from "@wiki/contract/transfer";
import type { PickedFile } from "../../data/files";

/** One import each. Loose pages go as one zip with the files chosen beside them, which their links may name. */
export function uploadsOf(files: PickedFile[]): PickedFile[] {
  const byName = new Map(files.map((file) => [file.name, file]));
  const loose = new Set([...byName.values()].filter(({ name }) => !/\.zip$/i.test(name)));
  const pages = [...loose].filter(({ name }) => MARKDOWN.test(name));
  if (pages.length === 0 || pages.length === loose.size) return files;
  return [zipOf([...loose]), ...files.filter((file) => !loose.has(file))];
}

function zipOf(files: PickedFile[]): PickedFile {
  return {
    name: `${files.length} files`,
    size: files.reduce((sum, { size }) => sum + size, 0),
    async bytes() {
      const { zipSync } = await import("fflate");
      const contents: Record<string, Uint8Array> = {};
      for (const file of files) contents[file.name] = await file.bytes();
      return zipSync(contents, { level: 0 });
    },
  };
}
