import { sql, type SqlBool } from 'kysely';
import { stopwatch } from '../desk/timers';

const isOpen = sql<SqlBool>`"endedAt" is null`;
const isOfOpenCall = sql<SqlBool>`"sessionId" in (select id from sessions where ${isOpen})`;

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
