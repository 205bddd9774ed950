import type { delivery } from '../locales/en/delivery';
import type { BaseConfig } from './base/config';
import type { Reach } from './base/http/outgoing';

/** Everything that an operator can set. `server/cli/settings.ts` reads and checks it. */
export type Config = BaseConfig & {
  /** Where the built pages are. */
  distDir: string;
  /** The messages that carry a link, in each language but English. */
  translations: Record<string, typeof delivery>;
  relay: { urls: string[]; secret: string } | null;
  mail: { smtpUrl: string; from: string } | null;
  cobrowse: Reach & {
    /** Relayed sites are served at subdomains of this origin's host. */
    gatewayUrl: string | null;
  };
  /** Private addresses and ranges that event webhooks may reach. */
  webhookIntranet: string[];
  metricsToken: string | null;
  waitingPerAddress: number;
};
