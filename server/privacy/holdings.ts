import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Db } from '../base/db/open';
import type { SessionRow } from '../schema/tables/calls';
import { isKeptVisit } from './kept';
import { type Identity, listCallsOf, listVisitIds } from './person';

// What an export tells a person. Each column is named, so that nothing new gets in unnoticed.

/** An upload. `path` is how the data refers to it, and its place in a zip. */
export type HeldFile = {
  id: string;
  path: string;
  mediaType: string;
  size: number;
};
export type Holdings = { data: object; files: HeldFile[] };

type Reading = { db: Db; visitIds: string[]; files: HeldFile[] };

/** Of what passed in a call, that which these seats sent. */
async function readExchange(
  { db, visitIds, files }: Reading,
  sessionId: string,
  agentSeatIds: string[],
): Promise<object> {
  const chat = await db
    .selectFrom('chatMessages')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .orderBy('rev')
    .execute();
  const shared = await db
    .selectFrom('sharedItems')
    .leftJoin('files', 'files.id', 'fileId')
    .selectAll('sharedItems')
    .select(['mediaType', 'size'])
    .where('sessionId', '=', sessionId)
    .orderBy('arrival')
    .execute();
  const senders = new Set([...visitIds, ...agentSeatIds]);

  function attach(item: (typeof shared)[number]): string | undefined {
    const { fileId: id, contentId, mediaType, size } = item;
    if (!id || !mediaType || !size || contentId) {
      return undefined;
    }
    const path = `files/${files.length + 1}.${mediaType.split('/')[1]}`;
    files.push({ id, path, mediaType, size });
    return path;
  }

  return {
    chat: chat
      .filter(({ senderId, aside }) =>
        aside ? visitIds.includes(senderId) : senders.has(senderId),
      )
      .map(({ senderName, text, sentAt }) => ({ senderName, text, sentAt })),
    shared: shared
      .filter(({ sharedBy }) => senders.has(sharedBy))
      .map(item => ({
        title: item.title,
        sharedByName: item.sharedByName,
        sharedAt: item.sharedAt,
        url: item.url ?? undefined,
        file: attach(item),
      })),
  };
}

/** Without what its guests said or sent, which is theirs. */
async function readOwnCall(
  reading: Reading,
  { id, direction, skillName, startedAt, endedAt, rating }: SessionRow,
): Promise<object> {
  const { db } = reading;
  const agentSeats = await db
    .selectFrom('seats')
    .select('id')
    .where('sessionId', '=', id)
    .where('kind', '=', 'agent')
    .execute();
  const records = await db
    .selectFrom('callRecords')
    .innerJoin('agents', 'agents.id', 'agentId')
    .select(['displayName as agentName', 'outcome', 'notes'])
    .where('sessionId', '=', id)
    .orderBy('startedAt')
    .execute();
  const transfers = await db
    .selectFrom('transfers')
    .select(['createdAt', 'fromName', 'toName', 'note'])
    .where('sessionId', '=', id)
    .orderBy('arrival')
    .execute();
  const pages = await db
    .selectFrom('browsedPages')
    .select('url')
    .where('sessionId', '=', id)
    .orderBy('arrival')
    .execute();
  const seatIds = agentSeats.map(seat => seat.id);
  return {
    ...{ id, direction, skillName, startedAt, endedAt, rating },
    ...{ records, transfers, pages: pages.map(({ url }) => url) },
    ...(await readExchange(reading, id, seatIds)),
  };
}

/** The call is someone else's, so only what the guest did in it. */
async function readGuestCall(
  reading: Reading,
  { id, startedAt }: SessionRow,
): Promise<object> {
  const seats = await reading.db
    .selectFrom('seats')
    .select(['userId', 'joinedAt', 'leftAt'])
    .where('sessionId', '=', id)
    .orderBy('arrival')
    .execute();
  return {
    asGuest: true,
    startedAt,
    present: seats
      .filter(({ userId }) => reading.visitIds.includes(userId))
      .map(({ joinedAt, leftAt }) => ({ joinedAt, leftAt })),
    ...(await readExchange(reading, id, [])),
  };
}

async function readCustomer(
  db: Db,
  id: string,
  files: HeldFile[],
): Promise<object> {
  const { details, ...customer } = await db
    .selectFrom('customers')
    .select(['id', 'name', 'reference', 'callAddress', 'language'])
    .select(['details', 'createdAt'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const visits = await db
    .selectFrom('visits')
    .leftJoin('requests', 'requests.id', 'visits.id')
    .select(['displayName as name', 'language', 'ending'])
    .select(['createdAt', 'channel', 'pageUrl'])
    .where('customerId', '=', id)
    .where(isKeptVisit)
    .orderBy('createdAt')
    .execute();
  const links = await db
    .selectFrom('links')
    .select(['createdAt', 'startsAt', 'expiresAt', 'usedAt', 'revokedAt'])
    .where('customerId', '=', id)
    .orderBy('createdAt')
    .execute();
  const followUps = await db
    .selectFrom('followUps')
    .select(['name', 'callAddress', 'language', 'cause'])
    .select(['createdAt', 'dueAt', 'closedAt', 'closedAs'])
    .where('customerId', '=', id)
    .orderBy('createdAt')
    .execute();
  const reading = { db, files, visitIds: await listVisitIds(db, id) };
  const calls = [];
  for (const call of await listCallsOf(db, id)) {
    const read = call.customerId === id ? readOwnCall : readGuestCall;
    calls.push(await read(reading, call));
    await nextTurn();
  }
  return {
    ...customer,
    details: JSON.parse(details) as unknown,
    ...{ visits, links, followUps, calls },
  };
}

export async function readHoldings(
  db: Db,
  { contact, customerIds }: Identity,
): Promise<Holdings> {
  const files: HeldFile[] = [];
  const customers = [];
  for (const id of customerIds) {
    customers.push(await readCustomer(db, id, files));
  }
  if (!contact) {
    return { data: { customer: customers[0] }, files };
  }
  const { name, organisation, callAddress, email, notes, createdAt } = contact;
  const entry = { name, organisation, callAddress, email, notes, createdAt };
  return { data: { contact: entry, customers }, files };
}
