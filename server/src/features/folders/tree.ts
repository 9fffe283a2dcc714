import { comparable, cutTo, Id } from "@wiki/contract/fields";
import { type Folder, FolderName } from "@wiki/contract/folders";
import { limits } from "@wiki/contract/limits";
import { isLimitedToFolders } from "../../core/access.ts";
import { AppError, found, invalidInput, notFound } from "../../core/errors.ts";
import { newId } from "../../core/ids.ts";
import type { Tx } from "../../core/transaction.ts";
import type { Cipher } from "../../storage/sealing.ts";
import { type KnownFolders, knownFolders, noteFolderChange } from "./known.ts";

const FIND_HINT = "Call list_documents to see the folders.";

/** The folders that an actor may reach. For a limited connection, its chosen folders are the top. */
export class FolderTree {
  readonly #tx: Tx;
  #known: KnownFolders;

  static async load(tx: Tx): Promise<FolderTree> {
    return new FolderTree(tx, await knownFolders(tx));
  }

  private constructor(tx: Tx, known: KnownFolders) {
    this.#tx = tx;
    this.#known = known;
  }

  get #byId(): ReadonlyMap<string, Folder> {
    return this.#known.outline.byId;
  }

  all(): Folder[] {
    return [...this.#byId.values()];
  }

  get(id: string): Folder {
    return found(this.#byId.get(id), "folder");
  }

  childrenOf(parentId: string | null): Folder[] {
    return this.#known.outline.childrenOf(parentId);
  }

  /** From the top folder down to this one. */
  lineage(id: string | null): Folder[] {
    const folder = id ? this.#byId.get(id) : undefined;
    return folder ? [...this.lineage(folder.parentId), folder] : [];
  }

  pathOf(id: string | null): string {
    return this.lineage(id)
      .map((folder) => folder.name)
      .join("/");
  }

  /** The id of the folder at a path or with an id; null for the root. */
  find(reference: string): string | null {
    const { parentId, missing } = this.#walk(reference);
    if (missing.length > 0) throw notFound("folder", FIND_HINT);
    return parentId;
  }

  /** Like `find`, but makes the folders that are missing. */
  async findOrMake(reference: string): Promise<string | null> {
    let { parentId, missing } = this.#walk(reference);
    if (parentId === null && isLimitedToFolders(this.#tx)) {
      const allowed = this.childrenOf(null)
        .map((folder) => folder.name)
        .join(", ");
      throw new AppError("forbidden", `This connection may write only inside these folders: ${allowed}.`);
    }
    for (const segment of missing) {
      if (/^\.\.?$/.test(segment.trim()))
        throw new AppError("invalid", "folder: Give the whole path from the top, without . or ..");
      const name = FolderName.safeParse(segment);
      if (!name.success) throw new AppError("invalid", `folder: ${invalidInput(name.error).message}`);
      parentId = (await this.make(name.data, parentId)).id;
    }
    return parentId;
  }

  async make(name: string, parentId: string | null): Promise<Folder> {
    const tx = this.#tx;
    const folder = { id: newId(), name, parentId, createdAt: tx.now, updatedAt: tx.now };
    this.#requireRoomFor(folder, 1);
    if (this.#byId.size >= limits.folders)
      throw new AppError("invalid", `A wiki has at most ${limits.folders} folders. Use one that exists.`);
    await tx.db
      .insertInto("folders")
      .values({ ...folder, ownerId: tx.userId, ...storedName(tx, name) })
      .execute();
    return this.#takeIn(folder);
  }

  /** Renames a folder, moves it, or both. */
  async change(id: string, change: { name?: string; parentId?: string | null }): Promise<Folder> {
    const tx = this.#tx;
    const before = this.get(id);
    const { name = before.name, parentId = before.parentId } = change;
    const folder = { ...before, name, parentId, updatedAt: tx.now };
    this.#requireRoomFor(folder, parentId === before.parentId ? 1 : this.#heightOf(id));
    await tx.db
      .updateTable("folders")
      .set({ parentId, updatedAt: tx.now, ...storedName(tx, name) })
      .where("ownerId", "=", tx.userId)
      .where("id", "=", id)
      .execute();
    return this.#takeIn(folder);
  }

  /** The name itself, or else the first of "Name (2)", "Name (3)"… that no child of `parentId` has. */
  freeName(name: string, parentId: string | null): string {
    let free = name;
    for (let number = 2; this.#childNamed(parentId, free); number++)
      free = cutTo(name, limits.folderName, ` (${number})`);
    return free;
  }

  #requireRoomFor({ id, name, parentId }: Folder, height: number): void {
    if (parentId) this.get(parentId);
    const above = this.lineage(parentId);
    if (above.some((folder) => folder.id === id)) {
      throw new AppError("invalid", "A folder cannot move into itself. Choose another place.");
    }
    if ((this.#childNamed(parentId, name)?.id ?? id) !== id) {
      throw new AppError("conflict", "A folder with that name is already here. Choose another name.");
    }
    if (above.length + height > limits.folderDepth) {
      throw new AppError("invalid", `Folders nest at most ${limits.folderDepth} deep.`);
    }
  }

  #heightOf(id: string): number {
    return 1 + this.childrenOf(id).reduce((height, child) => Math.max(height, this.#heightOf(child.id)), 0);
  }

  async #takeIn(folder: Folder): Promise<Folder> {
    this.#known = await noteFolderChange(this.#tx, this.#known, this.#known.outline.with(folder));
    this.#tx.hint("folders");
    return folder;
  }

  #walk(reference: string): { parentId: string | null; missing: string[] } {
    const id = Id.safeParse(reference.trim()).data;
    if (id) return { parentId: found(this.#byId.get(id), "folder", FIND_HINT).id, missing: [] };
    let parentId: string | null = null;
    const missing = reference.split("/").filter((segment) => segment.trim());
    while (missing.length > 0) {
      // A name such as "Q3/Q4" takes up several segments, and the longest one wins.
      let span = Math.min(missing.length, limits.folderName / 2);
      let child: Folder | undefined;
      for (; span > 0; span--) {
        child = this.#childNamed(parentId, missing.slice(0, span).join("/"));
        if (child) break;
      }
      if (!child) break;
      parentId = child.id;
      missing.splice(0, span);
    }
    return { parentId, missing };
  }

  #childNamed(parentId: string | null, name: string): Folder | undefined {
    return this.#known.outline.childNamed(parentId, name);
  }
}

export function storedName(tx: Tx, name: string): { name: Cipher<string>; nameHash: string } {
  return { name: tx.seal(name), nameHash: tx.hash("folder", comparable(name)) };
}
