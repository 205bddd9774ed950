import { isPermitted } from '../../protocol/cobrowse';
import { nowhere } from '../../protocol/cobrowse/place';
import { Refusal } from '../../protocol/errors';
import type { Input } from '../../protocol/events';
import { WebAddress } from '../../protocol/webAddress';
import { parseInput } from '../base/http/refusals';
import type { OrgRow } from '../schema/tables/desk';
import { listSeated } from '../seats/queries';
import type { Outcome, Situation } from './control';
import { withHostFor } from './hosting';
import { isOwnSite } from './hosts';
import { begin, load, step, visit } from './rules';
import {
  type Cobrowse,
  isListed,
  listOpened,
  showing,
  siteShowing,
} from './store';

export function assertLeads(
  { seat, current }: Situation<Cobrowse | undefined>,
  turn = current?.turn,
): void {
  if (current?.leaderId !== seat.id || current.turn !== turn) {
    throw new Refusal('cobrowse_not_leader');
  }
}

export function assertHosts(
  { seat, current }: Situation<Cobrowse | undefined>,
  turn = current?.turn,
): void {
  if (current?.hostId !== seat.id || !isPermitted(current)) {
    throw new Refusal('cobrowse_not_host');
  }
  if (current.turn !== turn) {
    throw new Refusal('cobrowse_not_leader');
  }
}

/** An https address as people type it; or one on a listed site, which on this machine may be http. */
function addressFrom(org: OrgRow, typed: string): URL {
  const plain = URL.parse(typed.trim().replace(/^(?!\w+:\/\/)/, 'http://'));
  return plain?.protocol === 'http:' && isListed(org, plain.origin)
    ? new URL(plain.origin + plain.pathname + plain.search + plain.hash)
    : new URL(parseInput(WebAddress, typed));
}

/**
 * An agent opens anything, and leads from then on. Others ask first, for a site that is new.
 * A link is reported by the page's host, and judged as the leader's doing.
 */
export async function open(
  situation: Situation<Cobrowse | undefined>,
  { url, home, turn, replace = false }: Input<'cobrowse.open'>,
): Promise<Outcome> {
  const { change, seat, current } = situation;
  const isLink = turn !== undefined;
  if (seat.kind !== 'agent' && (!current || home)) {
    throw new Refusal('cobrowse_agents_only');
  }
  if (isLink && current?.hostId === seat.id) {
    assertHosts(situation, turn);
  } else if (isLink || seat.kind !== 'agent') {
    assertLeads(situation, turn);
  }
  const address = addressFrom(change.org, url);
  const { href, origin: site } = address;
  if (isOwnSite(change.config, address)) {
    throw new Refusal('cobrowse_own_site');
  }
  const seated = await listSeated(change.tx, seat.sessionId);
  const leader =
    (isLink && seated.find(({ id }) => id === current?.leaderId)) || seat;
  const cobrowse = { ...(current ?? begin(change, seat)), leaderId: leader.id };
  const allowed =
    leader.kind === 'agent' ||
    isListed(change.org, site) ||
    (await listOpened(change.tx, seat.sessionId)).includes(site);
  if (!allowed) {
    const request = { url: href, replace, declined: false };
    return { next: { ...cobrowse, request } };
  }
  const openerId = !isLink && seat.kind === 'agent' ? seat.id : undefined;
  const hosted = withHostFor(change, cobrowse, seated, {
    site,
    home,
    openerId,
  });
  return {
    next: load(change, hosted, href, replace),
    place: nowhere,
    forEveryone: !isLink,
  };
}

/** The answer names its address, so that it cannot approve one that was asked for later. */
export async function answer(
  { change, seat, current }: Situation<Cobrowse>,
  { url, allow }: Input<'cobrowse.answer'>,
): Promise<Outcome> {
  const { request } = current;
  if (seat.kind !== 'agent') {
    throw new Refusal('cobrowse_agents_only');
  }
  if (request?.url !== url || request.declined) {
    return { next: current };
  }
  if (!allow) {
    return { next: { ...current, request: { ...request, declined: true } } };
  }
  const seated = await listSeated(change.tx, seat.sessionId);
  const site = new URL(url).origin;
  const hosted = withHostFor(change, current, seated, { site });
  return {
    next: load(change, hosted, url, request.replace),
    place: nowhere,
    forEveryone: true,
  };
}

/** Only the customer reloads their own page, since that loses what they have typed. */
export function stepThroughHistory(
  situation: Situation<Cobrowse>,
  { by }: Input<'cobrowse.step'>,
): Outcome {
  const { change, current } = situation;
  if (current.home === 'agent') {
    assertLeads(situation);
  } else {
    assertHosts(situation);
  }
  return { next: step(change, current, by) };
}

/** The page has moved by itself: within its site, or a customer's to another listed one. */
export function arrive(
  situation: Situation<Cobrowse>,
  { turn, url, document, replace, ...place }: Input<'cobrowse.state'>,
): Outcome {
  const { change, current } = situation;
  assertHosts(situation, turn);
  const { href, origin, pathname } = addressFrom(change.org, url);
  const isCustomers = current.home !== 'agent';
  if (
    origin !== siteShowing(current) &&
    !(isCustomers && isListed(change.org, origin))
  ) {
    throw new Refusal('forbidden');
  }
  const visited = { url: isCustomers ? origin + pathname : href, document };
  const request = current.request?.declined ? null : current.request;
  const reopened = replace ? current.reopened : 0;
  // Within one document, newer moves have been sent while this report waited.
  const inStride = !current.paused && document === showing(current).document;
  return {
    next: visit({ ...current, paused: 0, reopened, request }, visited, replace),
    place: inStride ? undefined : place,
  };
}
