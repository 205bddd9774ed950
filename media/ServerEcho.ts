/** Big enough to be slowed by a narrow link, and to meet loss on a lossy one. */
const PADDING = 'x'.repeat(4000);
const TICKS_BETWEEN = 2;
const TICKS_UNTIL_LOST = 10;
const SAMPLES = { least: 3, most: 12 };

/** Times a signal that this client sends itself through the server: a measure of its own link alone. */
export class ServerEcho {
  private samples: number[] = [];
  private sentAt: number | null = null;
  private ticks = 0;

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
    this.ticks += 1;
    if (this.ticks >= TICKS_UNTIL_LOST) {
      this.samples = needed ? this.samples : [];
      this.sentAt = null;
    }
    if (needed && this.sentAt === null && this.ticks >= TICKS_BETWEEN) {
      this.ticks = 0;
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
