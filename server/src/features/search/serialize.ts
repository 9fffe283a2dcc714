import { setImmediate as letOthersIn } from "node:timers/promises";
import type { TextIndex } from "./text-index.ts";

const POSTINGS_AT_A_TIME = 20_000;

type Terms = Iterable<[term: string, fields: Map<number, Map<number, number>>]>;

/**
 * The JSON that `MiniSearch.loadJSON` reads. MiniSearch's own `toJSON` stalls the server for seconds
 * on a large wiki, so its terms, which it keeps in `_index`, are written here a few at a time.
 */
export async function serialize(index: TextIndex): Promise<string> {
  const terms = [...(index as unknown as { _index: Terms })._index];
  const rest = JSON.stringify({
    ...index.toJSON.call(Object.create(index, { _index: { value: [] } })),
    index: undefined,
  });
  const entries: string[] = [];
  let postings = 0;
  for (const [term, fields] of terms) {
    const written = [...fields].map(([field, counts]) => {
      postings += counts.size;
      return `"${field}":{${Array.from(counts, ([id, count]) => `"${id}":${count}`).join()}}`;
    });
    entries.push(`[${JSON.stringify(term)},{${written.join()}}]`);
    if (postings < POSTINGS_AT_A_TIME) continue;
    postings = 0;
    await letOthersIn();
  }
  return `{"index":[${entries.join()}],${rest.slice(1)}`;
}
