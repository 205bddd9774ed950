const SPEECH_LEVEL = 0.01;
/** How much louder than the present speaker someone must be. */
const MARGIN = 1.5;
const TICKS_TO_TAKE_OVER = 3;
/** Speech has gaps, which are no silence. */
const TICKS_TO_FALL_SILENT = 3;

/** Follows whoever talks, and is not moved by a cough or by two people talking at once. */
export class ActiveSpeaker {
  id: string | null = null;
  private claims = new Map<string, number>();
  private ticks = 0;
  private readonly lastHeard = new Map<string, number>();

  /** Whether someone is talking now. The active speaker stays so through silence. */
  isTalking(id: string): boolean {
    return (
      this.ticks - (this.lastHeard.get(id) ?? -Infinity) < TICKS_TO_FALL_SILENT
    );
  }

  /** `levels` holds everyone's loudness over the last tick, in the order they joined. */
  tick(levels: Map<string, number>): void {
    this.keepAmong([...levels.keys()]);
    this.ticks += 1;
    levels.forEach(
      (level, id) => level > SPEECH_LEVEL && this.lastHeard.set(id, this.ticks),
    );
    const toBeat = Math.max(
      SPEECH_LEVEL,
      MARGIN * (levels.get(this.id ?? '') ?? 0),
    );
    // A claim fades rather than ends, since speech has gaps.
    this.claims = new Map(
      [...levels].map(([id, level]) => [
        id,
        Math.max(0, (this.claims.get(id) ?? 0) + (level > toBeat ? 1 : -0.5)),
      ]),
    );
    const [winner] = [...levels]
      .filter(([id]) => (this.claims.get(id) ?? 0) >= TICKS_TO_TAKE_OVER)
      .sort(([, a], [, b]) => b - a);
    if (winner) {
      [this.id] = winner;
      this.claims.clear();
    }
  }

  keepAmong(ids: string[]): void {
    if (this.id === null || !ids.includes(this.id)) {
      this.id = ids[0] ?? null;
    }
  }
}
