import { CompiledQuery } from 'kysely';
import type { Db } from '../base/db/open';
import { oneRow } from '../base/db/prepared';
import type { Context } from '../context';
import { routeWaitingCalls, type Routing } from '../routing/pass';
import { Change, type Effect } from './change';

export type Job = {
  command(change: Change): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
};

/** What is left to do once the transaction has committed. */
export type Outcome = { effects: Effect[]; routing: Routing };

type Announce = (change: Change) => Promise<Effect[]>;

const SAVEPOINT = CompiledQuery.raw('savepoint command');
const BACK_TO_SAVEPOINT = CompiledQuery.raw('rollback to savepoint command');

/** The lock is that of the row, which this takes by using up some revisions. */
const lockOrganisation = oneRow((db, id: string, revisions: number) =>
  db
    .updateTable('organisations')
    .set(eb => ({ revision: eb('revision', '+', revisions) }))
    .where('id', '=', id)
    .returningAll(),
);

async function performAlone(
  job: Job,
  change: Change,
  announce: Announce,
): Promise<Outcome> {
  const result = await job.command(change);
  const routing = await routeWaitingCalls(change);
  const effects = [...(await announce(change)), () => job.resolve(result)];
  return { effects, routing };
}

/** A command that fails is undone alone. One routing pass, with its own revision, follows them all. */
async function performTogether(
  jobs: Job[],
  nextChange: () => Change,
  announce: Announce,
): Promise<Outcome> {
  const news: Effect[][] = [];
  const answers: Effect[] = [];
  const moves: string[][] = [];
  for (const job of jobs) {
    const change = nextChange();
    await change.tx.executeQuery(SAVEPOINT);
    try {
      const result = await job.command(change);
      news.push(await announce(change));
      answers.push(() => job.resolve(result));
      if (change.needsRouting) {
        moves.push(change.moved);
      }
    } catch (error) {
      await change.tx.executeQuery(BACK_TO_SAVEPOINT);
      answers.push(() => job.reject(error));
    }
  }
  const pass = nextChange();
  moves.forEach(agentIds => pass.reroute(...agentIds));
  const routing = await routeWaitingCalls(pass);
  news.push(await announce(pass));
  return { effects: [...news.flat(), ...answers], routing };
}

/** Runs an organisation's commands in one transaction, under its lock. */
export function commit(
  { db, clock, config }: Pick<Context, 'db' | 'clock' | 'config'>,
  orgId: string,
  jobs: Job[],
  announce: Announce,
): Promise<Outcome> {
  const onlyJob = jobs.length === 1 ? jobs[0] : undefined;
  const revisions = onlyJob ? 1 : jobs.length + 1;
  return db.transaction().execute(async (tx: Db) => {
    const org = await lockOrganisation(tx, orgId, revisions);
    let revision = org.revision - revisions;
    const nextChange = (): Change =>
      new Change(tx, { ...org, revision: ++revision }, clock.now(), config);
    return onlyJob
      ? performAlone(onlyJob, nextChange(), announce)
      : performTogether(jobs, nextChange, announce);
  });
}
