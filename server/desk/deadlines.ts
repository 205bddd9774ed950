import { type Selectable, sql } from 'kysely';
import { agentLost } from '../agents/presence';
import { endWrapUp } from '../agents/status';
import type { Db } from '../base/db/open';
import type { Tables } from '../base/db/tables';
import { offerUnacknowledged } from '../offers/acknowledge';
import { offerExpired } from '../offers/refuse';
import { releaseHold } from '../routing/requests';
import { endInvitation, endTransfer } from '../sessions/asks';
import { settleSession } from '../sessions/leave';
import { endWait, releaseSeat, requestExpired } from '../visitors/leave';
import type { Change } from './change';

type Deadline = {
  table: string;
  column: string;
  meet: (change: Change, row: never) => Promise<void>;
};

function deadline<Table extends keyof Tables>(
  table: Table,
  column: keyof Tables[Table] & string,
  meet: (change: Change, row: Selectable<Tables[Table]>) => Promise<void>,
): Deadline {
  return { table, column, meet };
}

/** Every timer is a column, so it survives a restart. Each handler clears its own. */
export const deadlines: Deadline[] = [
  deadline('requests', 'expiresAt', requestExpired),
  deadline('visitors', 'placeLostAt', (change, { id }) =>
    endWait(change, id, 'place_lost'),
  ),
  deadline('participants', 'releaseAt', releaseSeat),
  deadline('transfers', 'expiresAt', (change, transfer) =>
    endTransfer(change, transfer, 'expired'),
  ),
  deadline('invitations', 'expiresAt', async (change, invitation) => {
    await endInvitation(change, invitation, 'expired');
    await settleSession(change, invitation.sessionId);
  }),
  deadline('offers', 'acknowledgeBy', offerUnacknowledged),
  deadline('offers', 'expiresAt', offerExpired),
  deadline('requests', 'heldUntil', releaseHold),
  deadline('agents', 'offlineAt', agentLost),
  deadline('agents', 'wrapUpEndsAt', endWrapUp),
];

export type Due = { kind: number; id: string; orgId: string };

const BATCH = 500;

/** What has fallen due, oldest first. */
export async function findDue(db: Db, now: number): Promise<Due[]> {
  const selects = deadlines.map(
    ({ table, column }, kind) =>
      sql`select ${sql.lit(kind)} as kind, id, "orgId", ${sql.ref(
        column,
      )} as "dueAt"
          from ${sql.table(table)} where ${sql.ref(column)} <= ${now}`,
  );
  const { rows } = await sql<Due>`${sql.join(selects, sql` union all `)}
    order by "dueAt", kind limit ${sql.lit(BATCH)}`.execute(db);
  return rows;
}

/** Acts on a deadline, unless something since has cleared or moved it. */
export async function meetDeadline(
  change: Change,
  { kind, id }: Due,
): Promise<void> {
  const { table, column, meet } = deadlines[kind] as Deadline;
  // By id alone: given the time too, PostgreSQL would search everything that is due.
  const { rows } = await sql<Record<string, number | null>>`
    select * from ${sql.table(table)} where id = ${id}`.execute(change.tx);
  for (const row of rows) {
    if ((row[column] ?? Infinity) <= change.now) {
      await meet(change, row as never);
    }
  }
}

/** Moves every deadline later, so that time without a server counts against nobody. */
export async function postponeDeadlines(tx: Db, byMs: number): Promise<void> {
  // Takes every organisation's lock, or this could deadlock with a command on another node.
  await tx
    .updateTable('organisations')
    .set(eb => ({ revision: eb('revision', '+', 1) }))
    .execute();
  for (const { table, column } of deadlines) {
    const due = sql.ref(column);
    await sql`update ${sql.table(
      table,
    )} set ${due} = ${due} + ${byMs} where ${due} is not null`.execute(tx);
  }
}
