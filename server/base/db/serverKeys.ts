import { randomToken } from '../secrets';
import type { Db } from './open';

/** This installation's secret of that name. Of nodes that start together, the first one's stands. */
export async function serverKey(
  db: Db,
  name: string,
  generate: () => string = randomToken,
): Promise<string> {
  const { value } = await db
    .insertInto('serverKeys')
    .values({ name, value: generate() })
    .onConflict(row => row.column('name').doUpdateSet({ name }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
