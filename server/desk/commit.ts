import { CompiledQuery } from 'kysely';
import { isDiskFull } from '../base/db/disk';
import type { Db } from '../base/db/open';
import { oneRow, type Param } from '../base/db/prepared';
import type { Services } from '../base/services';
import type { Config } from '../config';
import { Change, type Effect, type Exit } from './change';
import { storeHistory } from './history';
import type { Routing, Rules } from './rules';

export type Parts = Services & { config: Config };

export type Job = {
  command(change: Change): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
};

/** What is left to do once the transaction has committed. */
export type Outcome = { effects: Effect[]; exits: Exit[]; routing: Routing };

const SAVEPOINT = CompiledQuery.raw('savepoint command');
const BACK_TO_SAVEPOINT = CompiledQuery.raw('rollback to savepoint command');

/** The lock is that of the row, which this takes by using up some revisions. */
const lockOrganisation = oneRow(
  (db, id: Param<string>, revisions: Param<number>) =>
    db
      .updateTable('organisations')
      .set(eb => ({ revision: eb('revision', '+', revisions) }))
      .where('id', '=', id)
      .returningAll(),
);

/**
 * Runs an organisation's commands in one transaction, under its lock. One that fails is undone
 * alone. Routing, history and the reading of everyone's new state follow them all, once.
 */
export function commit(
  parts: Parts,
  rules: Rules,
  orgId: string,
  jobs: Job[],
): Promise<Outcome> {
  const { db, clock } = parts;
  const isShared = jobs.length > 1;
  return db.transaction().execute(async (tx: Db) => {
    const org = await lockOrganisation(tx, orgId, jobs.length + 1);
    let revision = org.revision - jobs.length - 1;
    const nextChange = (): Change =>
      new Change(tx, { ...org, revision: ++revision }, clock.now(), parts);

    const done: Change[] = [];
    const answers: Effect[] = [];
    const save = (): Promise<unknown> | false =>
      isShared && tx.executeQuery(SAVEPOINT);
    await save();
    for (const job of jobs) {
      const change = nextChange();
      try {
        const result = await job.command(change);
        await rules.settle(change);
        // Within the `try`, since this is where a write that was not waited for fails.
        await save();
        done.push(change);
        answers.push(() => job.resolve(result));
      } catch (error) {
        // A full disk has ended the whole transaction.
        if (!isShared || isDiskFull(error)) {
          throw error;
        }
        await tx.executeQuery(BACK_TO_SAVEPOINT);
        answers.push(() => job.reject(error));
      }
    }

    const all = nextChange();
    done.forEach(change => all.absorb(change));
    const routing = await rules.route(all);
    await storeHistory(all);
    const effects = [
      ...[...done, all].flatMap(each => [...each.preparations, ...each.events]),
      ...(await rules.announce(all)),
      ...answers,
    ];
    return { effects, exits: all.exits, routing };
  });
}
