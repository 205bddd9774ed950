import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { Batches } from '../base/batches';
import type { SeatRow } from '../schema/tables/calls';
import type { Change, Effect } from './change';
import { commit, type Job, type Parts } from './commit';
import { Downtime } from './downtime';
import type { Rules } from './rules';

type DeskEvents = {
  /** Someone's seat ended, in a command that has committed on this node. */
  departure: [SeatRow];
  queueChanged: [orgId: string];
  /** A command that nobody will repeat has failed, so the database is behind the sockets. */
  outOfStep: [];
};

const COMMANDS_PER_COMMIT = 32;
/** Each answer from PostgreSQL waits for a turn to end, so a turn takes about as long as a short query. */
const EFFECTS_PER_TURN = 16;

/**
 * Runs every command that changes calls or status, one after another for each organisation.
 * Commands that had to wait share a commit, so a slow disk delays calls without limiting them.
 */
export class Desk extends EventEmitter<DeskEvents> {
  readonly nodeId = randomUUID();
  readonly rules: Rules;
  readonly downtime: Downtime;
  closing = false;

  private readonly parts: Parts;

  private readonly commands = new Batches<Job>(
    COMMANDS_PER_COMMIT,
    (orgId, jobs) => this.serve(orgId, jobs),
  );

  /** Sent a few at a time, so that the database works on the next commit meanwhile. */
  private readonly effects = new Batches<Effect>(
    EFFECTS_PER_TURN,
    async (_orgId, effects) => effects.forEach(effect => this.apply(effect)),
  );

  constructor(parts: Parts, rulesFor: (desk: Desk) => Rules) {
    super();
    this.parts = parts;
    this.rules = rulesFor(this);
    this.downtime = new Downtime(parts, this.rules, this.nodeId);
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

  /** For a command with no caller to hear of its failure. */
  runUnasked(
    orgId: string,
    command: (change: Change) => Promise<void>,
  ): Promise<void> {
    return this.run(orgId, command).catch((error: unknown) => {
      this.parts.log.error({ err: error, orgId }, 'a command was lost');
      this.emit('outOfStep');
    });
  }

  /** Resolves once every command asked for so far has finished. */
  async idle(): Promise<void> {
    await this.commands.idle();
    await this.effects.idle();
  }

  private async serve(orgId: string, jobs: Job[]): Promise<void> {
    try {
      await this.downtime.forgiveStall();
      const { effects, exits, routing } = await commit(
        this.parts,
        this.rules,
        orgId,
        jobs,
      );
      effects.push(
        ...exits.map(exit => () => this.emit('departure', exit.seat)),
      );
      if (routing === 'finished') {
        effects.push(() => this.emit('queueChanged', orgId));
      }
      // Events trail by one commit at most, or an offer could run out before it was sent.
      await this.effects.drained(orgId);
      effects.forEach(effect => this.effects.add(orgId, effect));
      if (routing === 'unfinished' && !this.closing) {
        void this.runUnasked(orgId, async change => change.reroute());
      }
    } catch (error) {
      jobs.forEach(job => job.reject(error));
    }
  }

  private apply(effect: Effect): void {
    try {
      effect(this.parts.hub);
    } catch (error) {
      this.parts.log.error({ err: error }, 'an event was not sent');
    }
  }
}
