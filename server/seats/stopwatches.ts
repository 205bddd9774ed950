import { sql, type SqlBool } from 'kysely';
import { stopwatch } from '../desk/timers';
import { isPresent } from './queries';

// A call is open for as long as someone is seated in it.
const openCalls = sql`(select "sessionId" from seats where ${isPresent})`;
const isOpen = sql<SqlBool>`id in ${openCalls}`;
const isOfOpenCall = sql<SqlBool>`"sessionId" in ${openCalls}`;

/** A call's times are compared with one another, so until it ends they all move together. */
export const callStopwatches = [
  stopwatch('sessions', 'startedAt', isOpen),
  stopwatch('seats', 'joinedAt', isOfOpenCall),
  stopwatch('seats', 'lostAt', isOfOpenCall),
  stopwatch('seats', 'leftAt', isOfOpenCall),
  stopwatch('transfers', 'createdAt', isOfOpenCall),
  stopwatch('callRecords', 'startedAt', isOfOpenCall),
  stopwatch('callRecords', 'endedAt', isOfOpenCall),
  stopwatch('chatMessages', 'sentAt', isOfOpenCall),
  stopwatch('sharedItems', 'sharedAt', isOfOpenCall),
];
