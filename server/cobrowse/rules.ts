import type { Visited } from '../../protocol/cobrowse';
import { cobrowseLimits } from '../../protocol/cobrowse/place';
import { randomToken } from '../base/secrets';
import type { Change } from '../desk/change';
import type { SeatRow } from '../schema/tables/calls';
import { type Cobrowse, showing } from './store';

/** A phone's, until the customer's page says what it has. */
const FIRST_VIEWPORT = { width: 390, height: 520 };

/** A name for a load that the host must make afresh. */
const newDocument = (): string => randomToken().slice(0, 8);

export function begin({ org }: Change, seat: SeatRow): Cobrowse {
  return {
    ...FIRST_VIEWPORT,
    sessionId: seat.sessionId,
    orgId: org.id,
    secret: randomToken(),
    leaderId: seat.id,
    hostId: seat.id,
    home: 'agent',
    consent: null,
    load: org.revision,
    reopened: 0,
    rev: org.revision,
    turn: org.revision,
    history: [],
    position: -1,
    paused: 0,
    request: null,
  };
}

/** Ends whatever the leader was in the middle of: their later reports are dropped. */
export function nextTurn({ org }: Change, cobrowse: Cobrowse): Cobrowse {
  return { ...cobrowse, turn: org.revision, request: null };
}

/** Makes the host show the entry of the history that is now current. */
function moved(change: Change, cobrowse: Cobrowse): Cobrowse {
  const { revision } = change.org;
  return nextTurn(change, {
    ...cobrowse,
    load: revision,
    paused: 0,
    reopened: 0,
  });
}

/** History as a browser keeps it. The address that is showing is never entered twice. */
export function visit(
  cobrowse: Cobrowse,
  visited: Visited,
  replace: boolean,
): Cobrowse {
  const { history, position } = cobrowse;
  // Nobody else steps back through where a customer has been.
  if (cobrowse.home !== 'agent') {
    return { ...cobrowse, history: [visited], position: 0 };
  }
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
  return moved(change, visit(cobrowse, visited, replace));
}

/** Back, reload or forward. At either end of the history nothing moves. */
export function step(change: Change, cobrowse: Cobrowse, by: number): Cobrowse {
  if (by === 0) {
    return load(change, cobrowse, showing(cobrowse).url, true);
  }
  const position = cobrowse.position + by;
  return cobrowse.history[position]
    ? moved(change, { ...cobrowse, position })
    : cobrowse;
}

export function reopen(change: Change, cobrowse: Cobrowse): Cobrowse {
  return { ...step(change, cobrowse, 0), reopened: 1 };
}

export function agentAmong(seated: SeatRow[]): SeatRow | undefined {
  const agents = seated.filter(({ kind }) => kind === 'agent');
  return agents.find(agent => !agent.releaseAt) ?? agents[0];
}
