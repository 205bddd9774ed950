import { customerAmong, type Home } from '../../protocol/cobrowse';
import { Refusal } from '../../protocol/errors';
import { randomToken } from '../base/secrets';
import type { Change } from '../desk/change';
import type { SeatRow } from '../schema/tables/calls';
import { agentAmong, nextTurn, reopen } from './rules';
import { type Cobrowse, isListed, siteShowing } from './store';

/** A new host gets a new key, so that the last one can read nothing more. */
function handTo(
  cobrowse: Cobrowse,
  hostId: string | null,
  home: Home,
): Cobrowse {
  if (cobrowse.hostId === hostId && cobrowse.home === home) {
    return cobrowse;
  }
  return {
    ...cobrowse,
    hostId,
    home,
    consent: null,
    secret: randomToken(),
    // A customer's page is never opened again for anyone else.
    ...(cobrowse.home !== 'agent' && { history: [], position: -1 }),
  };
}

type Opening = {
  site: string;
  /** What an agent asked for, if they chose. */
  home?: 'agent' | 'tab';
  /** The agent who typed the address. Without one, a hosting agent keeps the page. */
  openerId?: string;
};

/** Decides on whose device a site will be alive, and whether the customer must first agree. */
export function withHostFor(
  { org }: Change,
  cobrowse: Cobrowse,
  seated: SeatRow[],
  { site, home: chosen, openerId }: Opening,
): Cobrowse {
  const staysOnSite = cobrowse.position >= 0 && siteShowing(cobrowse) === site;
  const customer = isListed(org, site) ? customerAmong(seated) : undefined;
  const home =
    chosen ?? (staysOnSite ? cobrowse.home : customer ? 'frame' : 'agent');
  if (home === 'agent') {
    if (!site.startsWith('https:')) {
      throw new Refusal('url_not_https');
    }
    const present = cobrowse.home === 'agent' ? cobrowse.hostId : null;
    const hostId = openerId ?? present ?? agentAmong(seated)?.id ?? null;
    return handTo(cobrowse, hostId, home);
  }
  if (!customer) {
    throw new Refusal('forbidden');
  }
  const next = handTo(cobrowse, customer.id, home);
  const isAgreed = staysOnSite && next.consent === 'given';
  return { ...next, consent: isAgreed ? 'given' : 'asked' };
}

/** Gives the page and the lead to people who are there. Null when co-browsing cannot go on. */
export function withPeoplePresent(
  change: Change,
  cobrowse: Cobrowse,
  seated: SeatRow[],
): Cobrowse | null {
  const isSeated = (id: string | null): boolean =>
    seated.some(seat => seat.id === id);
  const agent = agentAmong(seated);
  // A customer who waits alone for the next agent leads meanwhile.
  const successor = agent ?? seated[0];
  if (!successor || (cobrowse.home !== 'agent' && !isSeated(cobrowse.hostId))) {
    return null;
  }
  const led = isSeated(cobrowse.leaderId)
    ? cobrowse
    : nextTurn(change, { ...cobrowse, leaderId: successor.id });
  const hostId = agent?.id ?? null;
  return isSeated(led.hostId) || led.hostId === hostId
    ? led
    : reopen(change, handTo(led, hostId, 'agent'));
}
