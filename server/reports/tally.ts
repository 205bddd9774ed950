import type { Figures } from '../../protocol/reports';
import type { EventSum, RecordSum, WrapUpSum } from './sums';

class Mean {
  count = 0;
  private sum = 0;

  add(count: number, sum: number): void {
    this.count += count;
    this.sum += sum;
  }

  /** Rounded to whole parts of a unit: 100 gives hundredths. */
  value(parts = 1): number | null {
    return this.count
      ? Math.round((this.sum * parts) / this.count) / parts
      : null;
  }
}

/** What is known so far of one skill, one agent, one hour or the whole. */
export class Tally {
  private readonly events = new Map<EventSum['kind'], number>();
  private readonly outcomes = {
    resolved: 0,
    followup: 0,
    escalated: 0,
    dropped: 0,
  };
  private readonly wait = new Mean();
  private readonly talk = new Mean();
  private readonly hold = new Mean();
  private readonly wrapUp = new Mean();
  private readonly rating = new Mean();
  private prompt = 0;

  addEvents({ kind, count, timed, amount, prompt = 0 }: EventSum): void {
    this.events.set(kind, this.countOf(kind) + count);
    if (kind === 'answered') {
      this.wait.add(timed, amount);
      this.prompt += prompt;
    } else if (kind === 'resumed') {
      this.hold.add(count, amount);
    } else if (kind === 'rated') {
      this.rating.add(count, amount);
    }
  }

  addRecords({ outcome, count, seconds }: RecordSum): void {
    this.talk.add(count, seconds * 1000);
    if (outcome) {
      this.outcomes[outcome] += count;
    }
  }

  addWrapUps({ count, ms }: WrapUpSum): void {
    this.wrapUp.add(count, ms);
  }

  private countOf(kind: EventSum['kind']): number {
    return this.events.get(kind) ?? 0;
  }

  figures(): Figures {
    const endings = {
      answered: this.countOf('answered'),
      abandoned: this.countOf('abandoned'),
      deferred: this.countOf('deferred'),
      expired: this.countOf('expired'),
      removed: this.countOf('removed'),
    };
    return {
      offered: Object.values(endings).reduce((sum, count) => sum + count),
      ...endings,
      answeredWithin20s: this.prompt,
      missed: this.countOf('missed'),
      calledBack: this.countOf('callback_reached'),
      handled: this.talk.count,
      holds: this.hold.count,
      transfers: this.countOf('transferred'),
      ratings: this.rating.count,
      outcomes: this.outcomes,
      averageWaitMs: this.wait.value(),
      averageTalkMs: this.talk.value(),
      averageHoldMs: this.hold.value(),
      averageWrapUpMs: this.wrapUp.value(),
      averageRating: this.rating.value(100),
    };
  }
}
