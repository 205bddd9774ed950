import type { Chunk } from '../../protocol/cobrowse/mirror';

/** Each chunk counts for this much more than its size, so that many small ones are a backlog too. */
const OVERHEAD = 4000;
/** Little enough that the call's own messages are not held up behind the page. */
const MOST_IN_FLIGHT = 128_000;
const MOST_BACKLOG = 400_000;

const weigh = (chunks: Chunk[]): number =>
  chunks.reduce((sum, { data }) => sum + data.length + OVERHEAD, 0);

const isSnapshot = ({ kind }: Chunk): boolean => kind === 'snapshot';

type Ends = {
  send(chunk: Chunk, acknowledged: () => void): void;
  askForSnapshot(): void;
};

/** Paces one viewer's mirror. One that falls behind is sent a fresh snapshot, never a backlog. */
export class ChunkOutlet {
  private readonly ends: Ends;
  private queue: Chunk[] = [];
  private readonly inFlight = new Set<Chunk>();
  private stream: string | null = null;
  /** The part that comes next in the snapshot being passed on; null between snapshots. */
  private nextPart: number | null = null;
  private behind = true;
  private asked = false;

  constructor(ends: Ends) {
    this.ends = ends;
  }

  /** The viewer says that it needs a snapshot, which it goes on saying while one is on its way. */
  catchUp(): void {
    if (![...this.inFlight, ...this.queue].some(isSnapshot)) {
      this.fallBehind();
      this.flush();
    }
  }

  offer(chunk: Chunk): void {
    if (isSnapshot(chunk)) {
      this.offerSnapshot(chunk);
    } else if (!this.behind && chunk.stream === this.stream) {
      this.queue.push(chunk);
      if (weigh(this.queue.filter(each => !isSnapshot(each))) > MOST_BACKLOG) {
        this.fallBehind();
      }
    }
    this.flush();
  }

  private offerSnapshot(chunk: Chunk): void {
    if (chunk.part === 0) {
      // Starting another too soon would keep a slow viewer from ever finishing one.
      const isWanted = this.behind && this.queue.length === 0;
      if (chunk.stream === this.stream && !isWanted) {
        return;
      }
      this.queue = [];
      this.stream = chunk.stream;
      this.behind = false;
      this.nextPart = 0;
    }
    if (chunk.stream === this.stream && chunk.part === this.nextPart) {
      this.nextPart = chunk.part + 1 < chunk.parts ? chunk.part + 1 : null;
      this.queue.push(chunk);
    }
  }

  private fallBehind(): void {
    this.queue = this.queue.filter(isSnapshot);
    this.behind = true;
    this.asked = false;
  }

  private flush(): void {
    while (this.queue[0] && weigh([...this.inFlight]) < MOST_IN_FLIGHT) {
      const chunk = this.queue.shift()!;
      this.inFlight.add(chunk);
      this.ends.send(chunk, () => {
        this.inFlight.delete(chunk);
        this.flush();
      });
    }
    if (this.behind && !this.asked && this.inFlight.size === 0) {
      this.asked = true;
      this.ends.askForSnapshot();
    }
  }
}
