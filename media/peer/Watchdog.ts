import type { PathState } from '../../protocol/media';

/** Everything is counted in ticks rather than by the clock, which jumps when a device sleeps. */
export const TICK_MS = 500;

const TICKS = {
  stalled: 3,
  inDoubt: 3,
  stalledInDoubt: 2,
  routesDropped: 10,
  repeat: 2,
  restart: 10,
  startOver: 40,
  neverConnected: 24,
  lost: 60,
};

export type Remedy = 'repeat' | 'restartIce' | 'startOver';

/** Notices a dead path seconds before the browser does, and says what to try next. */
export class Watchdog {
  private silentTicks = 0;
  private ticksSinceRestart = 0;
  private ticksInDoubt = 0;
  private everHeard = false;

  get path(): PathState {
    if (
      this.silentTicks >= (this.everHeard ? TICKS.lost : TICKS.neverConnected)
    ) {
      return 'failed';
    }
    if (!this.everHeard) {
      return 'connecting';
    }
    return this.silentTicks >= TICKS.stalled ? 'reconnecting' : 'connected';
  }

  heard(): void {
    this.everHeard = true;
    this.silentTicks = 0;
  }

  /**
   * The socket has been replaced, so a silent path may mean a new address. After a short outage an
   * ICE restart goes on trying the dead routes for seconds, and a new connection is surer.
   */
  socketReturned(peerCanAnswer: boolean): Remedy | null {
    if (this.path === 'connecting') {
      return 'repeat';
    }
    if (this.silentTicks >= TICKS.routesDropped) {
      this.restarted();
      return 'restartIce';
    }
    this.ticksInDoubt = peerCanAnswer ? TICKS.inDoubt : 0;
    return null;
  }

  /** A new attempt has begun, and needs time before the next. */
  restarted(): void {
    this.ticksSinceRestart = 0;
    this.ticksInDoubt = 0;
  }

  heardTick(): void {
    this.ticksSinceRestart += 1;
    this.ticksInDoubt -= 1;
  }

  silentTick(): Remedy | null {
    this.silentTicks += 1;
    this.ticksSinceRestart += 1;
    const hasMoved =
      this.ticksInDoubt > 0 && this.silentTicks >= TICKS.stalledInDoubt;
    this.ticksInDoubt -= 1;
    if (hasMoved || this.silentTicks % TICKS.startOver === 0) {
      this.restarted();
      return 'startOver';
    }
    if (this.path === 'connected') {
      return null;
    }
    const justStalled =
      this.everHeard &&
      this.silentTicks === TICKS.stalled &&
      this.ticksSinceRestart >= TICKS.stalled;
    if (justStalled || this.ticksSinceRestart >= TICKS.restart) {
      this.restarted();
      return 'restartIce';
    }
    return this.silentTicks % TICKS.repeat === 0 ? 'repeat' : null;
  }
}
