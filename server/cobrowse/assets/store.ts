import type { Agent } from 'node:https';
import { LRUCache } from 'lru-cache';
import { siteOf } from '../../../protocol/cobrowse/place';
import type { AssetNews } from '../../../protocol/cobrowse/relay';
import { guardedAgent } from '../../base/http/outgoing';
import type { Context } from '../../context';
import { onEveryNode } from '../delivery';
import type { LivePages } from '../live';
import type { Relay } from '../relay';
import type { Committed } from '../views';
import { PageAssets, type Served } from './pageAssets';

const MOST_BYTES = 256 * 1024 * 1024;

/**
 * The stylesheets, pictures and fonts that mirrors name. Every node hears where they come from,
 * and fetches those that its own viewers ask for.
 */
export class AssetStore {
  readonly publish: (sessionId: string, news: AssetNews) => void;

  private readonly live: LivePages;
  private readonly relay: Relay;
  private readonly agents: { intranet: Agent; public: Agent };
  private readonly pages = new Map<string, PageAssets>();
  private readonly cache = new LRUCache<string, Served>({
    maxSize: MOST_BYTES,
    sizeCalculation: ({ body }) => body.length + 1024,
  });

  constructor({ hub, config }: Context, live: LivePages, relay: Relay) {
    this.live = live;
    this.relay = relay;
    this.agents = {
      intranet: guardedAgent(config.cobrowse),
      public: guardedAgent({ ...config.cobrowse, intranet: [] }),
    };
    this.publish = onEveryNode(hub, 'cobrowse.assets', (sessionId, news) => {
      const committed = live.committed(sessionId);
      if (committed) {
        // A page could otherwise name any address on the intranet, and a viewer read it.
        const { home, url } = committed.shared;
        this.pageOf(committed).receive(
          news,
          home === 'agent' ? siteOf(url) : null,
        );
      }
    });
    live.on('withdrawn', sessionId => {
      this.pages.get(sessionId)?.erase();
      this.pages.delete(sessionId);
    });
  }

  async get(sessionId: string, id: string): Promise<Served | null> {
    const committed = this.live.committed(sessionId);
    return committed && this.pageOf(committed).get(id);
  }

  close(): void {
    this.pages.forEach(page => page.erase());
    Object.values(this.agents).forEach(agent => agent.destroy());
  }

  private pageOf({ shared: { sessionId }, hosting }: Committed): PageAssets {
    const page =
      this.pages.get(sessionId) ??
      new PageAssets({
        salt: hosting.salt,
        cache: this.cache,
        agentFor: mayReachIntranet =>
          this.agents[mayReachIntranet ? 'intranet' : 'public'],
        askHost: id =>
          this.relay.pass(sessionId, { demand: { type: 'fetch', id } }),
        announce: (assets, traits) =>
          this.publish(sessionId, { type: 'assets', assets, traits }),
      });
    this.pages.set(sessionId, page);
    return page;
  }
}
