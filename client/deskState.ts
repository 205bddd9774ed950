import type { Snapshot, StateEvents } from '../protocol/events';
import { placeOf } from '../protocol/hold';
import { ringingPeer } from '../protocol/ringing';
import type { Room } from '../protocol/rooms';

type Part = keyof Snapshot;

/** What the server last said of this client, with the revision each part dates from. */
export type DeskState = Snapshot & { revs: Record<Part, number> };

export type StateEvent = {
  [Name in keyof StateEvents]: { name: Name; data: StateEvents[Name] };
}[keyof StateEvents];

export const stateEventNames: readonly (keyof StateEvents)[] = [
  'snapshot',
  'agent.update',
  'visit.update',
  'offer',
  'offer.withdrawn',
  'session.update',
  'session.left',
];

export const emptyDeskState: DeskState = {
  me: null,
  visit: null,
  offer: null,
  seat: null,
  revs: { me: 0, visit: 0, offer: 0, seat: 0 },
};

function partsSetBy(event: StateEvent): Partial<Snapshot> {
  switch (event.name) {
    case 'snapshot': {
      const { me, visit, offer, seat } = event.data;
      return { me, visit, offer, seat };
    }
    case 'agent.update':
      return { me: event.data.me };
    case 'visit.update':
      return { visit: event.data.visit };
    case 'offer':
      return { offer: event.data };
    case 'offer.withdrawn':
      return { offer: null };
    case 'session.update':
      return { seat: event.data.seat };
    case 'session.left':
      return { seat: null };
  }
}

/** Applies an event to each part that is not already newer. */
export function applyStateEvent(
  state: DeskState,
  event: StateEvent,
): DeskState {
  const { rev } = event.data;
  let next = state;
  for (const [part, value] of Object.entries(partsSetBy(event))) {
    if (rev >= state.revs[part as Part]) {
      next = { ...next, [part]: value, revs: { ...next.revs, [part]: rev } };
    }
  }
  return next;
}

/**
 * The room to be in now. On Accept the server sends the seat before it withdraws the
 * offer, so this goes from ringing to live without passing through null.
 */
export function roomOf({ seat, offer, visit }: Snapshot): Room | null {
  if (!seat) {
    return offer?.room ?? visit?.ringing ?? null;
  }
  return {
    name: seat.session.roomName,
    selfId: seat.id,
    peers: [
      ...seat.session.participants.filter(({ id }) => id !== seat.id),
      ...seat.rung.map(id => ringingPeer({ id, kind: 'agent' })),
    ],
    place: placeOf(seat),
    ice: seat.ice,
  };
}
