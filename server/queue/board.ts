import type { Context } from '../context';
import { CountsFeed } from './countsFeed';
import { FORECAST_MS } from './estimates';
import { PlacesFeed } from './placesFeed';

const TICK_MS = 200;
const BETWEEN_NODES = 'queue.changed';

/** Tells this node's own sockets what has changed. It resolves to how many ticks to rest. */
type Feed = { publish(orgId: string): Promise<number> };

/** Runs a feed for each organisation whose queue has changed, with changes coalesced. */
class Rounds {
  private readonly feed: Feed;
  private readonly changed = new Set<string>();
  private readonly restUntilTick = new Map<string, number>();
  private tick = 0;

  constructor(feed: Feed) {
    this.feed = feed;
  }

  note(orgId: string): void {
    this.changed.add(orgId);
  }

  async run(): Promise<void> {
    this.tick += 1;
    for (const orgId of [...this.changed]) {
      if (this.tick >= (this.restUntilTick.get(orgId) ?? 0)) {
        this.changed.delete(orgId);
        const rest = await this.feed.publish(orgId).catch((error: unknown) => {
          this.changed.add(orgId);
          throw error;
        });
        this.restUntilTick.set(orgId, this.tick + rest);
      }
    }
  }
}

/** Keeps agents told of the queue's counts, and customers of their places. Returns what stops it. */
export function runQueueBoard(context: Context): () => Promise<void> {
  const { clock, desk, hub, log } = context;
  const places = new PlacesFeed(context);
  const placeRounds = new Rounds(places);
  const feeds = [new Rounds(new CountsFeed(context)), placeRounds];
  let ticks = 0;
  const changedHere = new Set<string>();
  const note = (orgId: string): void => feeds.forEach(feed => feed.note(orgId));
  desk.on('queueChanged', orgId => changedHere.add(orgId));
  hub.io.on(BETWEEN_NODES, note);

  return clock.repeat(TICK_MS, async () => {
    for (const orgId of changedHere) {
      note(orgId);
      if (hub.clustered) {
        hub.io.serverSideEmit(BETWEEN_NODES, orgId);
      }
    }
    changedHere.clear();
    ticks += 1;
    if (ticks % (FORECAST_MS / TICK_MS) === 0) {
      places.queueing.forEach(orgId => placeRounds.note(orgId));
    }
    try {
      for (const feed of feeds) {
        await feed.run();
      }
    } catch (error) {
      // The timekeeper reports a database that does not answer.
      log.debug({ err: error }, 'the queue was not published');
    }
  });
}
