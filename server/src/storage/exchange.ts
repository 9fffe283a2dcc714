import pg from "pg";

export interface Statement {
  text: string;
  values?: readonly unknown[];
  /** A change of role discards a plan, so each role prepares its own. */
  role?: string;
}

export interface Answer {
  fields: pg.FieldDef[];
  /** Each value is Postgres's text for it. */
  rows: (string | null)[][];
  /** Such as `UPDATE 3`. */
  tag: string;
}

const MOST_PREPARED = 1000;
const { prepareValue } = (pg as unknown as { utils: { prepareValue(value: unknown): unknown } }).utils;
const namesByRole = new Map<string | undefined, Map<string, string>>();
const preparedOn = new WeakMap<pg.Connection, Map<string, pg.FieldDef[]>>();
let named = 0;

/**
 * Runs prepared statements in one round trip, where pg would make one each. Outside a transaction
 * they form one of their own.
 */
export function exchange(client: pg.PoolClient, statements: readonly Statement[]): Promise<Answer[]> {
  // Before anything is sent, so that a value which cannot be sent leaves no exchange half begun.
  const values = statements.map((statement) => statement.values?.map((value) => prepareValue(value)));
  const names = statements.map(nameOf);
  const answers: Answer[] = [];
  let prepared: Map<string, pg.FieldDef[]>;
  let described: pg.FieldDef[] | undefined;
  let rows: Answer["rows"] = [];

  return new Promise((resolve, reject) => {
    client.query({
      submit(connection: pg.Connection): void {
        prepared = preparedOn.get(connection) ?? new Map();
        preparedOn.set(connection, prepared);
        connection.stream.cork();
        for (const [index, { text }] of statements.entries()) {
          const name = names[index] as string;
          if (!prepared.has(name)) {
            // It may be there already, from a try that failed after parsing.
            connection.close({ type: "S", name }, true);
            connection.parse({ name, text, types: [] }, true);
            connection.describe({ type: "S", name }, true);
          }
          connection.bind({ statement: name, values: values[index] as string[] }, true);
          connection.execute({}, true);
        }
        connection.sync();
        connection.stream.uncork();
      },
      handleRowDescription({ fields }: { fields: pg.FieldDef[] }): void {
        described = fields;
      },
      handleDataRow: ({ fields }: { fields: Answer["rows"][number] }) => rows.push(fields),
      handleCommandComplete({ text: tag }: { text: string }): void {
        const name = names[answers.length] as string;
        const fields = described ?? prepared.get(name) ?? [];
        if (name) prepared.set(name, fields);
        answers.push({ fields, rows, tag });
        described = undefined;
        rows = [];
      },
      handleError: (error: Error) => reject(Object.assign(error, { answers })),
      handleReadyForQuery: () => resolve(answers),
    } as pg.Submittable);
  });
}

/** Past the limit a statement has no name, and is planned each time. */
function nameOf({ text, role }: Statement): string {
  let names = namesByRole.get(role);
  if (!names) {
    names = new Map();
    namesByRole.set(role, names);
  }
  if (!names.has(text) && named < MOST_PREPARED) names.set(text, `s${named++}`);
  return names.get(text) ?? "";
}
