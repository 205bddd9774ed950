import type { Booking, RecordFollowUp } from '../../protocol/followUps';
import { periods } from '../../protocol/limits';
import type { CallRecord } from '../../protocol/records';
import { assertActiveAgent } from '../agents/views';
import type { Db } from '../base/db/open';
import type { Change } from '../desk/change';
import { getActiveSkill } from '../queue/stays';
import type { FollowUpRow } from '../schema/tables/followUps';
import { findDialledFollowUp } from './attempts';
import { addFollowUp, closeFollowUp, updateFollowUp } from './rows';
import { readFollowUps } from './views';

// The follow-up that a wrap-up books. A record has one at most.

type Party = Pick<FollowUpRow, 'customerId' | 'callAddress' | 'language'>;

function findBooked(
  db: Db,
  { sessionId, agentId }: CallRecord,
): Promise<FollowUpRow | undefined> {
  return db
    .selectFrom('followUps')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .where('bookedBy', '=', agentId)
    .executeTakeFirst();
}

/** Whom a call was with, and the address that reached them, or else the organisation's for them. */
async function readParty(db: Db, record: CallRecord): Promise<Party> {
  const { returnsSessionId, ...party } = await db
    .selectFrom('sessions')
    .leftJoin('customers', 'customers.id', 'sessions.customerId')
    .leftJoin('visits', 'visits.id', 'sessions.requestId')
    .select(({ fn }) => [
      'sessions.customerId',
      'callAddress',
      'returnsSessionId',
      fn.coalesce('visits.language', 'customers.language').as('language'),
    ])
    .where('sessions.id', '=', record.sessionId)
    .executeTakeFirstOrThrow();
  const dialledId = returnsSessionId ?? record.sessionId;
  const earlier = await findDialledFollowUp(db, dialledId);
  // A contact is their owner's alone.
  const contact = await db
    .selectFrom('invitations')
    .innerJoin('sessions', 'sessions.id', 'invitations.sessionId')
    .innerJoin('contacts', 'contacts.id', 'invitations.contactId')
    .select('callAddress')
    .where('sessionId', '=', dialledId)
    .where('direction', '=', 'outbound')
    .where('ownerAgentId', '=', record.agentId)
    .where('invitations.arrival', '=', eb =>
      eb
        .selectFrom('invitations')
        .select(({ fn }) => fn.min('arrival').as('first'))
        .where('sessionId', '=', dialledId),
    )
    .executeTakeFirst();
  return {
    customerId: party.customerId,
    language: party.language ?? earlier?.language ?? null,
    callAddress:
      earlier?.callAddress ?? contact?.callAddress ?? party.callAddress,
  };
}

export async function readRecordFollowUp(
  db: Db,
  record: CallRecord,
): Promise<RecordFollowUp> {
  const row = await findBooked(db, record);
  const isBooked = row && row.closedAs !== 'cancelled';
  const [booked = null] = await readFollowUps(db, isBooked ? [row.id] : []);
  return {
    booked,
    callAddress: (row ?? (await readParty(db, record))).callAddress,
  };
}

async function findNamedOwner(
  change: Change,
  { agentId, skillId }: Booking,
): Promise<string | undefined> {
  if (skillId) {
    await getActiveSkill(change, skillId);
  } else if (agentId) {
    await assertActiveAgent(change, agentId);
  }
  return skillId ?? agentId;
}

/** Makes or changes a record's follow-up. One that was dealt with opens again only for a new time. */
export async function bookFollowUp(
  change: Change,
  record: CallRecord,
  booking: Booking = {},
): Promise<void> {
  const { tx, now } = change;
  const { dueAt, callAddress } = booking;
  const ownerId = await findNamedOwner(change, booking);
  const booked = await findBooked(tx, record);
  if (!booked) {
    const party = await readParty(tx, record);
    await addFollowUp(change, {
      ...party,
      name: record.partyName,
      callAddress: callAddress ?? party.callAddress,
      cause: 'wrapup',
      ownerId: ownerId ?? record.agentId,
      sessionId: record.sessionId,
      bookedBy: record.agentId,
      dueAt: dueAt ?? now + periods.followUp,
    });
    return;
  }
  const isDealtWith = booked.closedAs && booked.closedAs !== 'cancelled';
  if (!isDealtWith || (dueAt ?? booked.dueAt) !== booked.dueAt) {
    const open = { closedAt: null, closedAs: null };
    await updateFollowUp(change, booked, {
      ...open,
      dueAt,
      callAddress,
      ownerId,
    });
  }
}

/** The record's outcome is no longer Follow-up. */
export async function cancelBooking(
  change: Change,
  record: CallRecord,
): Promise<void> {
  const booked = await findBooked(change.tx, record);
  if (booked) {
    await closeFollowUp(change, booked, 'cancelled');
  }
}
