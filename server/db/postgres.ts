import { CompiledQuery, type Dialect, PostgresDialect } from 'kysely';
import pg from 'pg';
import { statementNames } from './prepared';

/** Kysely sends every query as new text. Given a name, a prepared one is planned once for each connection. */
function nameStatements(client: pg.PoolClient): void {
  const query = client.query.bind(client);
  Object.assign(client, {
    query: (text: string, values: unknown[]) =>
      query({ name: statementNames.get(text), text, values }),
  });
}

export function postgresDialect(connectionString: string): Dialect {
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // A lost connection fails its own query, and the pool replaces it. Unheard, it ends the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  pool.on('connect', nameStatements);
  return new PostgresDialect({
    pool,
    // A node that loses power in a transaction would keep its organisation locked for hours.
    async onCreateConnection(connection) {
      await connection.executeQuery(
        CompiledQuery.raw("set idle_in_transaction_session_timeout = '15s'"),
      );
    },
  });
}
