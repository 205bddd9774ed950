import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { openDatabase } from '../base/db/open';
import { migrations } from '../schema/migrations';

const TEMPLATE = 'desk_template';

async function administer(statement: string, url = postgresUrl()) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

const postgresUrl = () => process.env.TEST_DATABASE_URL;

/** Migrates one database, for `scratchDatabase` to clone. */
export async function createTemplate(url: string) {
  await administer(`create database ${TEMPLATE}`, url);
  const databaseUrl = new URL(TEMPLATE, url).href;
  const db = await openDatabase({ databaseUrl, dataDir: null }, migrations);
  await db.destroy();
}

async function cloneOf(template: string) {
  if (!postgresUrl()) {
    return { url: null, drop: async () => {} };
  }
  const name = `desk_${randomBytes(8).toString('hex')}`;
  await administer(`create database ${name} template ${template}`);
  return {
    url: new URL(name, postgresUrl()).href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

/** A migrated PostgreSQL database under `npm run test:infra`; otherwise no URL, which means SQLite. */
export const scratchDatabase = () => cloneOf(TEMPLATE);

/** The same, with no tables. */
export const emptyDatabase = () => cloneOf('template0');
