import { createHmac } from 'node:crypto';
import type { Hosting, Personal, Shared } from '../../protocol/cobrowse';
import { ASSETS_PATH } from '../../protocol/cobrowse/relay';
import type { Config } from '../config';
import type { OrgRow } from '../schema/tables/desk';
import { gatewayOrigin, labelFor } from './hosts';
import { type Cobrowse, showing, siteShowing } from './store';

/** A co-browse as every node holds it in memory. */
export type Committed = { shared: Shared; hosting: Hosting; secret: string };

const derive = (secret: string, purpose: string): string =>
  createHmac('sha256', secret).update(purpose).digest('hex').slice(0, 32);

/** Lets one seat read the page's assets. A mirror's requests can carry no other credential. */
export function assetPass(
  secret: string,
  sessionId: string,
  seatId: string,
): string {
  return `${sessionId}.${derive(secret, `assets ${seatId}`)}`;
}

export function committedView(
  config: Config,
  org: OrgRow,
  cobrowse: Cobrowse,
): Committed {
  const { sessionId, rev, turn, leaderId, request } = cobrowse;
  const { hostId, home, consent, load } = cobrowse;
  const { history, position, width, height, secret } = cobrowse;
  const site = siteShowing(cobrowse);
  return {
    secret,
    shared: {
      sessionId,
      rev,
      turn,
      leaderId,
      request,
      hostId,
      home,
      consent,
      load,
      ...showing(cobrowse),
      viewport: { width, height },
      paused: cobrowse.paused === 1,
      reopened: cobrowse.reopened === 1,
      canGoBack: position > 0,
      canGoForward: position < history.length - 1,
    },
    hosting: {
      // An agent's browser never loads a site directly, so it is left with none of its cookies.
      frameOrigin:
        home === 'agent' ? gatewayOrigin(config, labelFor(secret, site)) : site,
      masked: JSON.parse(org.cobrowseMasks),
      salt: derive(secret, 'salt'),
    },
  };
}

export function personalView(
  { publicUrl }: Config,
  { shared, hosting, secret }: Committed,
  seatId: string,
): Personal {
  const pass = assetPass(secret, shared.sessionId, seatId);
  return {
    hosting: seatId === shared.hostId ? hosting : null,
    assetBase: `${publicUrl}${ASSETS_PATH}${pass}/`,
  };
}
