import type { Visited } from '../../protocol/cobrowse';
import { cobrowseLimits } from '../../protocol/cobrowsePlace';
import { randomToken } from '../base/secrets';
import type { Change } from '../desk/change';
import type { SeatRow } from '../schema/tables/calls';
import { type Cobrowse, isListed, showing } from './store';

/** A phone's, until the customer's page says what it has. */
const FIRST_VIEWPORT = { width: 390, height: 520 };

/** A name for a load that everyone must make afresh. */
const newDocument = (): string => randomToken().slice(0, 8);

export function begin({ org }: Change, seat: SeatRow): Cobrowse {
  return {
    ...FIRST_VIEWPORT,
    sessionId: seat.sessionId,
    orgId: org.id,
    secret: randomToken(),
    leaderId: seat.id,
    rev: org.revision,
    turn: org.revision,
    history: [],
    position: -1,
    paused: 0,
    request: null,
  };
}

/** Ends whatever the leader's page was in the middle of: its later reports are dropped. */
export function nextTurn({ org }: Change, cobrowse: Cobrowse): Cobrowse {
  return { ...cobrowse, turn: org.revision, paused: 0, request: null };
}

/** History as a browser keeps it. The address that is showing is never entered twice. */
export function visit(
  cobrowse: Cobrowse,
  visited: Visited,
  replace: boolean,
): Cobrowse {
  const { history, position } = cobrowse;
  if (position >= 0 && (replace || showing(cobrowse).url === visited.url)) {
    return { ...cobrowse, history: history.with(position, visited) };
  }
  const entries = [...history.slice(0, position + 1), visited].slice(
    -cobrowseLimits.history,
  );
  return { ...cobrowse, history: entries, position: entries.length - 1 };
}

export function load(
  change: Change,
  cobrowse: Cobrowse,
  url: string,
  replace: boolean,
): Cobrowse {
  const visited = { url, document: newDocument() };
  return nextTurn(change, visit(cobrowse, visited, replace));
}

/** Back, reload or forward. At either end of the history nothing moves. */
export function step(change: Change, cobrowse: Cobrowse, by: number): Cobrowse {
  if (by === 0) {
    return load(change, cobrowse, showing(cobrowse).url, true);
  }
  const position = cobrowse.position + by;
  return cobrowse.history[position]
    ? nextTurn(change, { ...cobrowse, position })
    : cobrowse;
}

/** A relayed page is loaded again at its new host. A listed site is framed directly, and stays. */
export function withNewSecret(change: Change, cobrowse: Cobrowse): Cobrowse {
  const next = { ...cobrowse, secret: randomToken() };
  const { origin } = new URL(showing(cobrowse).url);
  return isListed(change.org, origin) ? next : step(change, next, 0);
}

/** An agent; or the customer, while they wait alone for the next one. */
export function successor(seated: SeatRow[]): SeatRow | undefined {
  const agents = seated.filter(({ kind }) => kind === 'agent');
  return agents.find(agent => !agent.releaseAt) ?? agents[0] ?? seated[0];
}
