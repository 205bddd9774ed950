import { CompiledQuery } from 'kysely';
import { expect, test, vi } from 'vitest';
import { startServer } from '../testing/setup';
import { listLiveCalls } from './liveCalls';

test('the live calls are found without reading past seats', async ({
  skip,
}) => {
  const { db, org, config } = await startServer();
  skip(config.databaseUrl !== null, 'PostgreSQL reads any small table whole');
  const queries = vi.spyOn(db.getExecutor(), 'executeQuery');
  await listLiveCalls(db, org.id, { limit: 50 });
  const [{ sql, parameters }] = queries.mock.calls[0]!;

  const { rows } = await db.executeQuery(
    CompiledQuery.raw(`explain query plan ${sql}`, [...parameters]),
  );
  expect(JSON.stringify(rows)).toContain('one_seat_per_person');
});
