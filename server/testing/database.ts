import { randomBytes } from 'node:crypto';
import pg from 'pg';

async function administer(statement: string) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty PostgreSQL database under `npm run test:infra`; otherwise no URL, which means SQLite. */
export async function scratchDatabase() {
  if (!process.env.TEST_DATABASE_URL) {
    return { url: null, drop: async () => {} };
  }
  const name = `desk_${randomBytes(8).toString('hex')}`;
  await administer(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
