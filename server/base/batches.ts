import { setImmediate as nextTurn } from 'node:timers/promises';

type Backlog<Job> = { waiting: Job[]; drained: Promise<void> };

/** One backlog for each key, served in order. Whatever gathers during a turn is served together in the next. */
export class Batches<Job> {
  private readonly backlogs = new Map<string, Backlog<Job>>();
  private readonly mostAtOnce: number;
  private readonly serve: (key: string, jobs: Job[]) => Promise<void>;

  /** `serve` must not reject. */
  constructor(
    mostAtOnce: number,
    serve: (key: string, jobs: Job[]) => Promise<void>,
  ) {
    this.mostAtOnce = mostAtOnce;
    this.serve = serve;
  }

  add(key: string, job: Job): void {
    const backlog = this.backlogs.get(key);
    if (backlog) {
      backlog.waiting.push(job);
    } else {
      const waiting = [job];
      this.backlogs.set(key, {
        waiting,
        drained: Promise.resolve().then(() => this.drain(key, waiting)),
      });
    }
  }

  async drained(key: string): Promise<void> {
    await this.backlogs.get(key)?.drained;
  }

  async idle(): Promise<void> {
    await Promise.all(
      [...this.backlogs.values()].map(({ drained }) => drained),
    );
  }

  private async drain(key: string, waiting: Job[]): Promise<void> {
    while (waiting.length > 0) {
      await this.serve(key, waiting.splice(0, this.mostAtOnce));
      // SQLite's queries never yield, so a long backlog would otherwise starve sockets and timers.
      await nextTurn();
    }
    this.backlogs.delete(key);
  }
}
