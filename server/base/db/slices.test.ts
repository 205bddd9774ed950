import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startServer } from '../../testing/setup';
import { findInSlices } from './slices';

test('a walk lets other work in, and stops once its caller has left', async () => {
  const { db } = await startServer();
  const keys = Array.from({ length: 3000 }, (_, n) => `key ${n}`);
  await db
    .insertInto('serverKeys')
    .values(keys.map(name => ({ name, value: '' })))
    .execute();
  const find = (callerLeft: AbortSignal) =>
    findInSlices(
      db,
      db.selectFrom('serverKeys').select('name').where('name', '=', 'key 0'),
      {
        table: 'serverKeys',
        among: sql.lit(true),
        columns: ['name'],
        after: null,
      },
      1,
      callerLeft,
    );
  const caller = new AbortController();
  expect(await find(caller.signal)).toEqual([{ name: 'key 0' }]);

  setImmediate(() => caller.abort());

  await expect(find(caller.signal)).rejects.toMatchObject({
    code: 'unreachable',
  });
});
