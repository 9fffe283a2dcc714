import {
  type CompiledQuery,
  type DatabaseConnection,
  DummyDriver,
  type IdentifierNode,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type QueryResult,
} from "kysely";
import type { Tables } from "./tables/index.ts";

export type Db = Kysely<Tables>;
export type RunQuery = (sql: string, parameters: readonly unknown[]) => Promise<QueryResult<unknown>>;

/** A Kysely whose queries all go to `runQuery`, inside a transaction that the caller holds. */
export function queryBuilder(runQuery: RunQuery): Db {
  return new Kysely<Tables>({
    dialect: {
      createAdapter: () => new PostgresAdapter(),
      createDriver: () => new LentDriver(runQuery),
      createIntrospector: (db) => new PostgresIntrospector(db),
      createQueryCompiler: () => new SnakeCaseCompiler(),
    },
  });
}

class LentDriver extends DummyDriver {
  readonly #connection: DatabaseConnection;

  constructor(runQuery: RunQuery) {
    super();
    this.#connection = {
      executeQuery: <Row>({ sql, parameters }: CompiledQuery) =>
        runQuery(sql, parameters) as Promise<QueryResult<Row>>,
      streamQuery() {
        throw new Error("Streaming would hold the connection: read in pages instead.");
      },
    };
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    return this.#connection;
  }
}

export const snakeCase = remembering((name) => name.replace(/[A-Z]/g, (upper) => `_${upper.toLowerCase()}`));
export const camelCase = remembering((name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase()));

/** Kysely's CamelCasePlugin copies the whole query tree; renaming while compiling costs nothing. */
class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override compileUnwrappedIdentifier(node: IdentifierNode): void {
    this.append(this.sanitizeIdentifier(snakeCase(node.name)));
  }
}

function remembering(rename: (name: string) => string): (name: string) => string {
  const renamed = new Map<string, string>();
  return (name) => {
    const result = renamed.get(name) ?? rename(name);
    renamed.set(name, result);
    return result;
  };
}
