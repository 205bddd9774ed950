import { sql } from 'kysely';
import { Refusal } from '../../protocol/errors';
import type { Condition } from '../base/db/open';
import { type Walk, walkIndex } from '../base/db/slices';
import type { Context } from '../context';
import type { OrgRow } from '../schema/tables/desk';
import { runSteps } from './eraseCall';
import { eraseShutOut, shutOut } from './erasePerson';
import { anyIn, isKeptCall, isKeptCustomer } from './kept';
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

type Org = Pick<OrgRow, 'id' | 'retentionDays'>;

/** The last of its columns holds the id of what is erased. */
type Chore = Walk & {
  columns: [at: string, id: string];
  isDue: Condition;
  erase: (id: string) => Promise<void>;
};

/** An erasure that a crash cut off, or that a restore undid, is known by its entry in the audit list. */
function unfinishedErasures(context: Context, orgId: string): Chore {
  return {
    table: 'auditEntries',
    among: sql`"orgId" = ${orgId} and action = 'person.erased'`,
    columns: ['at', 'subjectId'],
    after: null,
    isDue: anyIn({
      customers: sql`id = "subjectId" and ${isKeptCustomer}`,
      contacts: sql`id = "subjectId"`,
    }),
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
      among: sql`"orgId" = ${org.id} and ${isKeptCall}`,
      columns: ['endedAt', 'id'],
      after: [before, ''],
      isDue: isCallDue(before),
      erase: id => runSteps(desk, org.id, eraseOldCall(id)),
    },
    {
      table: 'customers',
      among: sql`"orgId" = ${org.id} and ${isKeptCustomer}`,
      columns: ['createdAt', 'id'],
      after: [before, ''],
      isDue: isCustomerDue(before),
      erase: id => desk.run(org.id, change => eraseOldTraces(change, id)),
    },
  ];
}

async function work(
  { db }: Context,
  { isDue, erase, ...walk }: Chore,
  stopped?: AbortSignal,
): Promise<void> {
  for await (const slice of walkIndex(db, walk)) {
    // Not in the condition, where a planner might answer it by a join over whole tables.
    const rows = await db
      .selectFrom(walk.table)
      .select(sql.ref<string>(walk.columns[1]).as('id'))
      .select(sql`${isDue}`.as('due'))
      .where(slice)
      .execute();
    for (const { id, due } of rows) {
      if (stopped?.aborted) {
        return;
      }
      if (due) {
        await erase(id);
      }
    }
  }
}

const listOrgs = ({ db }: Context): Promise<Org[]> =>
  db.selectFrom('organisations').select(['id', 'retentionDays']).execute();

/** Comes before the server answers or sends anything, so that a restore shows nobody who was erased. */
export async function finishErasures(context: Context): Promise<void> {
  for (const { id } of await listOrgs(context)) {
    await work(context, unfinishedErasures(context, id));
  }
}

/**
 * Makes a pass for each organisation every hour, and once its period has changed. Every node does,
 * since erasing twice does no harm. Returns what stops it.
 */
export function sweepPersonalData(context: Context): () => Promise<void> {
  const { clock, log } = context;
  const stopping = new AbortController();
  const lastPasses = new Map<string, string>();

  async function sweep(): Promise<void> {
    for (const org of await listOrgs(context)) {
      const pass = `${Math.floor(clock.now() / PASS_MS)} ${org.retentionDays}`;
      if (lastPasses.get(org.id) !== pass) {
        // Set first, so that a pass that fails does not keep the next organisation waiting for ever.
        lastPasses.set(org.id, pass);
        for (const chore of [
          unfinishedErasures(context, org.id),
          ...(org.retentionDays ? retentionChores(context, org) : []),
        ]) {
          await work(context, chore, stopping.signal);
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
