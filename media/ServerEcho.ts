/** Big enough to be slowed by a narrow link, and to meet loss on a lossy one. */
const PADDING = 'x'.repeat(4000);
const SAMPLES = { least: 3, settled: 8, most: 12 };
/** Once the picture is clear, echoes are rare: they cost the link, and the verdict should not waver. */
const TICKS = { atFirst: 1, onceSettled: 4, untilLost: 20, untilForgotten: 6 };

/** Times a signal that this client sends itself through the server: a measure of its own link alone. */
export class ServerEcho {
  private samples: number[] = [];
  private sentAt: number | null = null;
  private ticksSinceSent = 0;
  private calmTicks = 0;

  constructor(
    private readonly sendToSelf: (data: Record<string, unknown>) => void,
  ) {}

  get meanMs(): number | null {
    const { samples } = this;
    return samples.length < SAMPLES.least
      ? null
      : Math.round(samples.reduce((sum, each) => sum + each) / samples.length);
  }

  tick(needed: boolean): void {
    this.ticksSinceSent += 1;
    this.calmTicks = needed ? 0 : this.calmTicks + 1;
    if (this.ticksSinceSent >= TICKS.untilLost) {
      this.sentAt = null;
    }
    // The next trouble may be someone else's.
    if (this.calmTicks >= TICKS.untilForgotten) {
      this.samples = [];
    }
    const pause =
      this.samples.length < SAMPLES.settled ? TICKS.atFirst : TICKS.onceSettled;
    if (needed && this.sentAt === null && this.ticksSinceSent >= pause) {
      this.ticksSinceSent = 0;
      this.sentAt = performance.now();
      this.sendToSelf({ sentAt: this.sentAt, padding: PADDING });
    }
  }

  receive({ sentAt }: Record<string, unknown>): void {
    if (this.sentAt !== null && sentAt === this.sentAt) {
      this.samples = [
        ...this.samples.slice(1 - SAMPLES.most),
        performance.now() - this.sentAt,
      ];
      this.sentAt = null;
    }
  }
}
