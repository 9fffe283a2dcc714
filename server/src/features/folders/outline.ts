import { comparable } from "@wiki/contract/fields";
import type { Folder } from "@wiki/contract/folders";

const BYTES_A_FOLDER = 500;

/** Folders by id and by name. One whose parent is not among them is at the top. It never changes, so requests share it. */
export class Outline {
  readonly byId: ReadonlyMap<string, Folder>;
  /** Each parent's children, by their comparable names. Only at the top can several have one name. */
  readonly #children: ReadonlyMap<string | null, ReadonlyMap<string, Folder[]>>;

  static of(folders: Folder[]): Outline {
    const byId = new Map(folders.map((folder) => [folder.id, folder]));
    const byParent = Map.groupBy(folders, ({ parentId }) =>
      parentId && byId.has(parentId) ? parentId : null,
    );
    const byName = (children: Folder[]): Map<string, Folder[]> =>
      Map.groupBy(children, ({ name }) => comparable(name));
    return new Outline(
      byId,
      new Map([...byParent].map(([parentId, children]) => [parentId, byName(children)])),
    );
  }

  private constructor(
    byId: Outline["byId"],
    children: ReadonlyMap<string | null, ReadonlyMap<string, Folder[]>>,
  ) {
    this.byId = byId;
    this.#children = children;
  }

  get weight(): number {
    return this.byId.size * BYTES_A_FOLDER;
  }

  childrenOf(parentId: string | null): Folder[] {
    return [...(this.#children.get(parentId)?.values() ?? [])].flat();
  }

  childNamed(parentId: string | null, name: string): Folder | undefined {
    return this.#children.get(parentId)?.get(comparable(name))?.[0];
  }

  /** With this folder added, renamed or moved. Its parent must be here, or else be the root. */
  with(folder: Folder): Outline {
    const children = new Map(this.#children);
    const siblingsUnder = (parentId: string | null): Map<string, Folder[]> => {
      const siblings = new Map(children.get(parentId));
      children.set(parentId, siblings);
      return siblings;
    };
    const before = this.byId.get(folder.id);
    if (before) siblingsUnder(before.parentId).delete(comparable(before.name));
    siblingsUnder(folder.parentId).set(comparable(folder.name), [folder]);
    return new Outline(new Map(this.byId).set(folder.id, folder), children);
  }
}
