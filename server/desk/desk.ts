import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { CompiledQuery } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/open';
import { oneRow } from '../db/prepared';
import type { ParticipantRow } from '../db/tables/desk';
import { acknowledgeOffers } from '../offers/acknowledge';
import { routeWaitingCalls } from '../routing/pass';
import { announcements } from './announce';
import { Change } from './change';
import { Lines } from './lines';
import { type Receipt, Ringer } from './ringer';

type DeskEvents = {
  /** Someone's seat ended, in a command that has committed on this node. */
  departure: [ParticipantRow];
  queueChanged: [orgId: string];
};

type Job = {
  command(change: Change): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
};

/** What is left to do for a command once its transaction has committed. */
type Conclusion = () => void;

const COMMANDS_PER_COMMIT = 32;
const ACKNOWLEDGEMENTS_PER_COMMAND = 1000;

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

/**
 * Runs every command that changes calls or status, one after another for each organisation.
 * Commands that had to wait share a commit, so a slow disk delays calls without limiting them.
 */
export class Desk extends EventEmitter<DeskEvents> {
  readonly nodeId = randomUUID();
  closing = false;

  private readonly parts: Omit<Context, 'desk'>;
  private readonly ringer: Ringer;

  private readonly commands = new Lines<Job>(
    COMMANDS_PER_COMMIT,
    (orgId, jobs) => this.commit(orgId, jobs),
  );

  private readonly acknowledgements = new Lines<Receipt>(
    ACKNOWLEDGEMENTS_PER_COMMAND,
    (orgId, offers) =>
      this.run(orgId, change => acknowledgeOffers(change, offers)).catch(
        (error: unknown) =>
          this.parts.log.error(
            { err: error },
            'acknowledgements were not stored',
          ),
      ),
  );

  constructor(parts: Omit<Context, 'desk'>) {
    super();
    this.parts = parts;
    this.ringer = new Ringer(parts, receipt => {
      if (!this.closing) {
        this.acknowledgements.add(receipt.orgId, receipt);
      }
    });
  }

  /** All or nothing: the command, then routing if it is called for. Events follow the commit. */
  run<Result>(
    orgId: string,
    command: (change: Change) => Promise<Result>,
  ): Promise<Result> {
    return new Promise((resolve, reject) =>
      this.commands.add(orgId, { command, resolve, reject }),
    );
  }

  /** Resolves once every command asked for so far has finished. */
  async idle(): Promise<void> {
    await this.acknowledgements.idle();
    await this.commands.idle();
  }

  private async commit(orgId: string, jobs: Job[]): Promise<void> {
    try {
      const conclusions = await this.parts.db
        .transaction()
        .execute(tx => this.performAll(tx, orgId, jobs));
      conclusions.forEach(conclude => conclude());
    } catch (error) {
      jobs.forEach(job => job.reject(error));
    }
  }

  private async performAll(
    tx: Db,
    orgId: string,
    jobs: Job[],
  ): Promise<Conclusion[]> {
    const { clock, config } = this.parts;
    const revisions = jobs.length + Number(jobs.length > 1);
    const org = await lockOrganisation(tx, orgId, revisions);
    let revision = org.revision - revisions;
    const nextChange = (): Change =>
      new Change(tx, { ...org, revision: ++revision }, clock.now(), config);
    return jobs.length > 1
      ? this.performTogether(nextChange, jobs)
      : [await this.performAlone(nextChange(), jobs[0] as Job)];
  }

  private async performAlone(change: Change, job: Job): Promise<Conclusion> {
    const result = await job.command(change);
    await routeWaitingCalls(change);
    return this.conclusionOf(change, () => job.resolve(result));
  }

  /** A command that fails is undone alone. One routing pass, with its own revision, follows them all. */
  private async performTogether(
    nextChange: () => Change,
    jobs: Job[],
  ): Promise<Conclusion[]> {
    const conclusions: Conclusion[] = [];
    const done: Change[] = [];
    for (const job of jobs) {
      const change = nextChange();
      await change.tx.executeQuery(SAVEPOINT);
      try {
        const result = await job.command(change);
        conclusions.push(
          await this.conclusionOf(change, () => job.resolve(result)),
        );
        done.push(change);
      } catch (error) {
        await change.tx.executeQuery(BACK_TO_SAVEPOINT);
        conclusions.push(() => job.reject(error));
      }
    }
    const pass = nextChange();
    done
      .filter(({ needsRouting }) => needsRouting)
      .forEach(({ moved }) => pass.reroute(...moved));
    await routeWaitingCalls(pass);
    return [...conclusions, await this.conclusionOf(pass)];
  }

  private async conclusionOf(
    change: Change,
    answer?: () => void,
  ): Promise<Conclusion> {
    const effects = await announcements(change, this.ringer);
    return () => {
      effects.forEach(effect => effect(this.parts.hub));
      change.departed.forEach(seat => this.emit('departure', seat));
      if (change.needsRouting) {
        this.emit('queueChanged', change.org.id);
      }
      answer?.();
    };
  }
}
