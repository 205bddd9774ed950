import { nowhere } from '../../protocol/cobrowsePlace';
import { Refusal } from '../../protocol/errors';
import type { Input } from '../../protocol/events';
import type { Outcome, Situation } from './control';
import { isOwnSite } from './hosts';
import { begin, load, visit } from './rules';
import { type Cobrowse, isListed, listOpened, showing } from './store';

export function assertLeads(
  { seat, current }: Situation<Cobrowse | undefined>,
  turn = current?.turn,
): void {
  if (current?.leaderId !== seat.id || current.turn !== turn) {
    throw new Refusal('cobrowse_not_leader');
  }
}

/** An agent opens anything, and leads from then on. Others ask first, for a site that is new. */
export async function open(
  situation: Situation<Cobrowse | undefined>,
  { url, turn, replace = false }: Input<'cobrowse.open'>,
): Promise<Outcome> {
  const { change, seat, current } = situation;
  const isAgent = seat.kind === 'agent';
  if (!current && !isAgent) {
    throw new Refusal('cobrowse_agents_only');
  }
  if (!isAgent || turn !== undefined) {
    assertLeads(situation, turn);
  }
  const address = new URL(url);
  if (isOwnSite(change.config, address)) {
    throw new Refusal('cobrowse_own_site');
  }
  const cobrowse = { ...(current ?? begin(change, seat)), leaderId: seat.id };
  const allowed =
    isAgent ||
    isListed(change.org, address.origin) ||
    (await listOpened(change.tx, seat.sessionId)).includes(address.origin);
  return allowed
    ? { next: load(change, cobrowse, url, replace), place: nowhere }
    : { next: { ...cobrowse, request: { url, replace, declined: false } } };
}

/** The answer names its address, so that it cannot approve one that was asked for later. */
export function answer(
  { change, seat, current }: Situation<Cobrowse>,
  { url, allow }: Input<'cobrowse.answer'>,
): Outcome {
  const { request } = current;
  if (seat.kind !== 'agent') {
    throw new Refusal('cobrowse_agents_only');
  }
  if (request?.url !== url || request.declined) {
    return { next: current };
  }
  return allow
    ? { next: load(change, current, url, request.replace), place: nowhere }
    : { next: { ...current, request: { ...request, declined: true } } };
}

/** The leader's page has moved by itself, which it may do only within its site. */
export function arrive(
  situation: Situation<Cobrowse>,
  { turn, url, document, replace, ...place }: Input<'cobrowse.state'>,
): Outcome {
  const { current } = situation;
  assertLeads(situation, turn);
  if (new URL(url).origin !== new URL(showing(current).url).origin) {
    throw new Refusal('forbidden');
  }
  const request = current.request?.declined ? null : current.request;
  // A page that rewrites its address as it scrolls has sent newer moves while this one waited.
  const inStride =
    replace && !current.paused && document === showing(current).document;
  return {
    next: visit({ ...current, paused: 0, request }, { url, document }, replace),
    place: inStride ? undefined : place,
  };
}
