import type { LossGrade } from './messages';
import { TICK_MS } from './Watchdog';

const LOSSY_FROM = 0.02;
const BAD_FROM = 0.05;
/** Loss comes and goes, and each change of the buffer stretches or hurries the speech. */
const RECOVERY_TICKS = 20_000 / TICK_MS;
/** The longest gap that a packet asked for again should still fill. */
const GAP_MS = 200;
/** Past this, people talk over each other. */
const LONGEST_WAIT_MS = 280;

/** Grades what arrives from one peer by its loss: down at once, and back up slowly. */
export class LineGrade {
  private sinceLossy = Infinity;
  private sinceBad = Infinity;

  get line(): LossGrade {
    if (this.sinceBad < RECOVERY_TICKS) {
      return 'bad';
    }
    return this.sinceLossy < RECOVERY_TICKS ? 'lossy' : 'clean';
  }

  tick(loss: number): void {
    this.sinceLossy = loss >= LOSSY_FROM ? 0 : this.sinceLossy + 1;
    this.sinceBad = loss >= BAD_FROM ? 0 : this.sinceBad + 1;
  }

  /** How long speech waits for lost packets before it plays. Null leaves that to the browser. */
  waitMs(roundTripMs: number): number | null {
    // On a longer path they would come too late anyway.
    return this.line === 'bad' && roundTripMs < LONGEST_WAIT_MS
      ? Math.min(Math.round(roundTripMs) + GAP_MS, LONGEST_WAIT_MS)
      : null;
  }
}
