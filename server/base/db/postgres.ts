import { type Dialect, PostgresDialect } from 'kysely';
import pg from 'pg';
import { BEGINS, pipelined } from './pipeline';
import { driverUrl } from './postgresUrl';
import { statementNames } from './prepared';

/** A node that loses power in a transaction would keep its organisation locked for hours. */
const IDLE_LIMIT = "idle_in_transaction_session_timeout = '15s'";

/** A pooler such as PgBouncer greets its client with a made-up process id. */
export async function isPooled(client: pg.ClientBase): Promise<boolean> {
  const { rows } = await client.query('select pg_backend_pid() as id');
  return rows[0].id !== Reflect.get(client, 'processID');
}

/** Kysely sends every query as new text. Given a name, a prepared one is planned once for each connection. */
function namedQuery(text: string, values: unknown[]): pg.QueryConfig {
  return { name: statementNames.get(text), text, values };
}

/** A pooler may give each transaction another session, so nothing is left in one: no name and no setting. */
function pooledQuery(text: string, values: unknown[]): pg.QueryConfig {
  const begins = BEGINS.test(text);
  return { text: begins ? `${text}; set local ${IDLE_LIMIT}` : text, values };
}

async function setUp(client: pg.ClientBase): Promise<void> {
  // A lost connection fails its own query, and the pool replaces it. Unheard, it ends the process.
  client.on('error', () => {});
  const pooled = await isPooled(client);
  if (!pooled) {
    await client.query(`set ${IDLE_LIMIT}`);
  }
  const query = client.query.bind(client);
  const shape = pooled ? pooledQuery : namedQuery;
  Object.assign(client, {
    query: pipelined((text, values) => query(shape(text, values))),
  });
}

export function postgresDialect(databaseUrl: string): Dialect {
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  return new PostgresDialect({
    pool: async () =>
      new pg.Pool({
        connectionString: await driverUrl(databaseUrl),
        connectionTimeoutMillis: 5000,
        pipeline: true,
        onConnect: setUp,
      }).on('error', () => {}),
  });
}
