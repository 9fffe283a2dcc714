import { comparable, Id } from "@wiki/contract/fields";
import { type Folder, FolderName } from "@wiki/contract/folders";
import { limits } from "@wiki/contract/limits";
import { isLimitedToFolders, reachableFolders } from "../../core/access.ts";
import { AppError, found, invalidInput, notFound } from "../../core/errors.ts";
import { newId } from "../../core/ids.ts";
import type { Tx } from "../../core/transaction.ts";

const FIND_HINT = "Call list_documents to see the folders.";

/** The folders that an actor may reach. For a limited connection, its chosen folders are the top. */
export class FolderTree {
  readonly #tx: Tx;
  readonly #byId: Map<string, Folder>;

  static async load(tx: Tx): Promise<FolderTree> {
    const folders = await tx.db
      .selectFrom("folders")
      .select(["id", "name", "parentId", "createdAt", "updatedAt"])
      .where(reachableFolders(tx))
      .execute();
    return new FolderTree(tx, folders);
  }

  private constructor(tx: Tx, folders: Folder[]) {
    this.#tx = tx;
    this.#byId = new Map(folders.map((folder) => [folder.id, folder]));
  }

  all(): Folder[] {
    return [...this.#byId.values()];
  }

  childrenOf(parentId: string | null): Folder[] {
    return this.all().filter((folder) => (this.#parentOf(folder)?.id ?? null) === parentId);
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
      const name = FolderName.safeParse(segment);
      if (!name.success) throw new AppError("invalid", `folder: ${invalidInput(name.error).message}`);
      parentId = (await this.make(name.data, parentId)).id;
    }
    return parentId;
  }

  async make(name: string, parentId: string | null): Promise<Folder> {
    const tx = this.#tx;
    if (parentId) found(this.#byId.get(parentId), "folder");
    if (this.#childNamed(parentId, name)) {
      throw new AppError("conflict", "A folder with that name is already here. Choose another name.");
    }
    if (this.lineage(parentId).length >= limits.folderDepth) {
      throw new AppError("invalid", `Folders nest at most ${limits.folderDepth} deep.`);
    }
    const folder = { id: newId(), name, parentId, createdAt: tx.now, updatedAt: tx.now };
    await tx.db
      .insertInto("folders")
      .values({
        ...folder,
        ownerId: tx.userId,
        name: tx.seal(name),
        nameHash: tx.hash("folder", comparable(name)),
      })
      .execute();
    this.#byId.set(folder.id, folder);
    tx.hint("folders");
    return folder;
  }

  #walk(reference: string): { parentId: string | null; missing: string[] } {
    const id = Id.safeParse(reference.trim()).data;
    if (id) return { parentId: found(this.#byId.get(id), "folder", FIND_HINT).id, missing: [] };
    let parentId: string | null = null;
    const missing = reference.split("/").filter((segment) => segment.trim());
    for (let next = missing[0]; next !== undefined; next = missing[0]) {
      const child = this.#childNamed(parentId, next);
      if (!child) break;
      parentId = child.id;
      missing.shift();
    }
    return { parentId, missing };
  }

  #childNamed(parentId: string | null, name: string): Folder | undefined {
    return this.childrenOf(parentId).find((folder) => comparable(folder.name) === comparable(name));
  }

  #parentOf(folder: Folder): Folder | undefined {
    return folder.parentId ? this.#byId.get(folder.parentId) : undefined;
  }
}
