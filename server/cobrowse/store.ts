import type { SiteRequest, Visited } from '../../protocol/cobrowse';
import { cobrowseLimits } from '../../protocol/cobrowse/place';
import { Refusal } from '../../protocol/errors';
import type { Db } from '../base/db/open';
import { allRows, type Param } from '../base/db/prepared';
import type { CobrowseRow } from '../schema/tables/cobrowse';
import type { OrgRow } from '../schema/tables/desk';
import { labelFor } from './hosts';

/** A row with its JSON read. */
export type Cobrowse = Omit<CobrowseRow, 'history' | 'request'> & {
  history: Visited[];
  request: SiteRequest | null;
};

export const listedSites = (org: OrgRow): string[] =>
  JSON.parse(org.cobrowseSites);

export const isListed = (org: OrgRow, origin: string): boolean =>
  listedSites(org).includes(origin);

export const showing = ({ history, position }: Cobrowse): Visited =>
  history[position]!;

export const siteShowing = (cobrowse: Cobrowse): string =>
  new URL(showing(cobrowse).url).origin;

export async function findCobrowse(
  db: Db,
  sessionId: string,
): Promise<Cobrowse | undefined> {
  const row = await db
    .selectFrom('cobrowses')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .executeTakeFirst();
  return (
    row && {
      ...row,
      history: JSON.parse(row.history),
      request: JSON.parse(row.request ?? 'null'),
    }
  );
}

export async function saveCobrowse(db: Db, cobrowse: Cobrowse): Promise<void> {
  const row = {
    ...cobrowse,
    history: JSON.stringify(cobrowse.history),
    request: cobrowse.request && JSON.stringify(cobrowse.request),
  };
  await db
    .insertInto('cobrowses')
    .values(row)
    .onConflict(conflict => conflict.column('sessionId').doUpdateSet(row))
    .execute();
}

export async function deleteCobrowse(db: Db, sessionId: string): Promise<void> {
  await db.deleteFrom('cobrowses').where('sessionId', '=', sessionId).execute();
}

export async function listOpened(db: Db, sessionId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('cobrowseOrigins')
    .select('origin')
    .where('sessionId', '=', sessionId)
    .execute();
  return rows.map(({ origin }) => origin);
}

/** Notes the site that is showing as opened, which is what lets the gateway serve it. */
export async function admitSite(db: Db, cobrowse: Cobrowse): Promise<void> {
  const { sessionId, secret } = cobrowse;
  const origin = siteShowing(cobrowse);
  const opened = await listOpened(db, sessionId);
  if (opened.includes(origin)) {
    return;
  }
  if (opened.length >= cobrowseLimits.sites) {
    throw new Refusal('cobrowse_too_many_sites');
  }
  await db
    .insertInto('cobrowseOrigins')
    .values({ label: labelFor(secret, origin), sessionId, origin })
    .execute();
}

export async function relabelSites(
  db: Db,
  { sessionId, secret }: Cobrowse,
): Promise<void> {
  for (const origin of await listOpened(db, sessionId)) {
    await db
      .updateTable('cobrowseOrigins')
      .set({ label: labelFor(secret, origin) })
      .where('sessionId', '=', sessionId)
      .where('origin', '=', origin)
      .execute();
  }
}

/** The site behind a gateway host, while the agent who was told that host is in the call. */
export function findLiveSite(
  db: Db,
  label: string,
): Promise<{ sessionId: string; origin: string } | undefined> {
  return db
    .selectFrom('cobrowseOrigins')
    .innerJoin('cobrowses', 'cobrowses.sessionId', 'cobrowseOrigins.sessionId')
    .select(['cobrowses.sessionId', 'origin'])
    .where('label', '=', label)
    .where('home', '=', 'agent')
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('seats')
          .select('seats.id')
          .whereRef('seats.sessionId', '=', 'cobrowses.sessionId')
          .whereRef('seats.id', '=', 'cobrowses.hostId')
          .where('leftAt', 'is', null),
      ),
    )
    .executeTakeFirst();
}

/** Those whose leader or host has no seat any more. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers it
function selectDeserted(db: Db) {
  return (
    db
      .selectFrom('cobrowses')
      .select(['sessionId', 'orgId'])
      // A join here would let SQLite start from every seat there has ever been.
      .where(({ eb, or, selectFrom }) =>
        or(
          (['cobrowses.leaderId', 'cobrowses.hostId'] as const).map(role =>
            eb(
              selectFrom('seats')
                .select('leftAt')
                .whereRef('seats.sessionId', '=', 'cobrowses.sessionId')
                .whereRef('seats.id', '=', role),
              'is not',
              null,
            ),
          ),
        ),
      )
  );
}

const listDesertedIn = allRows((db, sessionId: Param<string>) =>
  selectDeserted(db).where('cobrowses.sessionId', '=', sessionId),
);

/** In one session, as after every departure, or in all. */
export function listDeserted(
  db: Db,
  sessionId?: string,
): Promise<{ sessionId: string; orgId: string }[]> {
  return sessionId
    ? listDesertedIn(db, sessionId)
    : selectDeserted(db).execute();
}
