import { LEFT_OUT } from "../server/src/storage/backup/write.ts";

/** Every row that a backup must carry, in a form that is the same on both engines and under any master key. */
export async function wholeDatabase(workspace) {
  const tables = await workspace.sql(
    "select tablename as name from pg_tables where schemaname = 'public' order by 1",
  );
  const contents = {};
  for (const { name } of tables.filter(({ name }) => !LEFT_OUT.includes(name))) {
    const results = await workspace.sql(`select (to_jsonb(t) - 'wrapped_key')::text as row from ${name} t`);
    const inUtc = (row) =>
      row.replace(/\d{4}-\d\d-\d\dT[\d:.]+[+-]\d\d:\d\d/g, (time) => new Date(time).toISOString());
    contents[name] = results.map(({ row }) => inUtc(row)).sort();
  }
  return contents;
}
