import { isPermitted } from '../../protocol/cobrowse';
import type { Db } from '../base/db/open';
import { type Cobrowse, showing } from './store';

const PAGES_PER_CALL = 200;

/** Keeps the address that is showing for the call's story. A query, a fragment or a path's parameter can hold a secret. */
export async function notePage(db: Db, cobrowse: Cobrowse): Promise<void> {
  if (!isPermitted(cobrowse)) {
    return;
  }
  const { sessionId, rev: arrival } = cobrowse;
  const { origin, pathname } = new URL(showing(cobrowse).url);
  const url = origin + pathname.replace(/;[^/]*/g, '');
  const noted = await db
    .selectFrom('browsedPages')
    .select('url')
    .where('sessionId', '=', sessionId)
    .execute();
  if (noted.length < PAGES_PER_CALL && noted.every(page => page.url !== url)) {
    await db
      .insertInto('browsedPages')
      .values({ sessionId, arrival, url })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}
