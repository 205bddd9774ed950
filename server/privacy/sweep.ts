import { setImmediate as nextTurn } from 'node:timers/promises';
import { type Expression, sql, type SqlBool } from 'kysely';
import { Refusal } from '../../protocol/errors';
import type { Context } from '../context';
import type { OrgRow } from '../schema/tables/desk';
import { runSteps } from './eraseCall';
import { eraseShutOut, shutOut } from './erasePerson';
import { isKeptCall, isKeptCustomer } from './kept';
import { findIdentity } from './person';
import {
  cutoffOf,
  eraseOldCall,
  eraseOldTraces,
  isCallDue,
  isCustomerDue,
} from './retention';

const CHECK_MS = 60_000;
const PASS_MS = 60 * 60_000;
const SLICE_ROWS = 200;

type Org = Pick<OrgRow, 'id' | 'retentionDays'>;
type Key = { at: number; id: string };

/** A walk along one index of an organisation's rows. */
type Chore = {
  table: string;
  key: [at: string, id: string];
  among: Expression<SqlBool>;
  isDue: Expression<SqlBool>;
  erase: (id: string) => Promise<void>;
};

/** An erasure that a crash cut off, or that a restore undid, is known by its entry in the audit list. */
function unfinishedErasures(context: Context, orgId: string): Chore {
  return {
    table: 'auditEntries',
    key: ['at', 'subjectId'],
    among: sql`action = 'person.erased'`,
    isDue: sql`exists (select 1 from customers where id = "subjectId" and ${isKeptCustomer})
      or exists (select 1 from contacts where id = "subjectId")`,
    async erase(id) {
      const person = await findIdentity(context.db, orgId, id);
      try {
        if (person) {
          await context.desk.run(orgId, change => shutOut(change, person));
          await eraseShutOut(context, orgId, person);
        }
      } catch (error) {
        // Someone who is in a call is left for the next pass.
        if (!(error instanceof Refusal)) {
          throw error;
        }
      }
    },
  };
}

function retentionChores({ desk, clock }: Context, org: Org): Chore[] {
  const before = cutoffOf(org, clock.now());
  return [
    {
      table: 'sessions',
      key: ['endedAt', 'id'],
      among: sql`${isKeptCall} and "endedAt" < ${before}`,
      isDue: isCallDue(before),
      erase: id => runSteps(desk, org.id, eraseOldCall(id)),
    },
    {
      table: 'customers',
      key: ['createdAt', 'id'],
      among: sql`${isKeptCustomer} and "createdAt" < ${before}`,
      isDue: isCustomerDue(before),
      erase: id => desk.run(org.id, change => eraseOldTraces(change, id)),
    },
  ];
}

async function work(
  { db }: Context,
  orgId: string,
  { table, key, among, isDue, erase }: Chore,
  stopped: AbortSignal,
): Promise<void> {
  const [at, id] = key.map(column => sql.ref(column));
  let last: Key | undefined = { at: -1, id: '' };
  while (last && !stopped.aborted) {
    const { rows }: { rows: (Key & { due: boolean })[] } = await sql<never>`
      select ${at} as at, ${id} as id, ${isDue} as due from ${sql.table(table)}
      where "orgId" = ${orgId} and ${among} and (${at}, ${id}) > (${last.at}, ${
      last.id
    })
      order by ${at}, ${id} limit ${sql.lit(SLICE_ROWS)}`.execute(db);
    for (const row of rows) {
      if (row.due && !stopped.aborted) {
        await erase(row.id);
      }
    }
    last = rows[SLICE_ROWS - 1];
    await nextTurn();
  }
}

/**
 * Makes a pass for each organisation every hour, and once its period has changed. Every node does,
 * since erasing twice does no harm. Returns what stops it.
 */
export function sweepPersonalData(context: Context): () => Promise<void> {
  const { db, clock, log } = context;
  const stopping = new AbortController();
  const lastPasses = new Map<string, string>();

  async function sweep(): Promise<void> {
    const orgs = await db
      .selectFrom('organisations')
      .select(['id', 'retentionDays'])
      .execute();
    for (const org of orgs) {
      const pass = `${Math.floor(clock.now() / PASS_MS)} ${org.retentionDays}`;
      if (lastPasses.get(org.id) !== pass) {
        // Set first, so that a pass that fails does not keep the next organisation waiting for ever.
        lastPasses.set(org.id, pass);
        for (const chore of [
          unfinishedErasures(context, org.id),
          ...(org.retentionDays ? retentionChores(context, org) : []),
        ]) {
          await work(context, org.id, chore, stopping.signal);
        }
      }
    }
  }

  const stop = clock.repeat(CHECK_MS, () =>
    sweep().catch((error: unknown) =>
      log.error({ err: error }, 'old personal data was not erased'),
    ),
  );
  return () => {
    stopping.abort();
    return stop();
  };
}
