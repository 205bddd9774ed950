import { t } from 'i18next';
import type { StateEvent } from '../../../client/deskState';
import type { AppState } from '..';
import { selectOffer, selectSeat } from '../selectors';

/** What to tell the agent of an event that takes a ringing or live call off the screen. */
export function newsOf(event: StateEvent, before: AppState): string | null {
  const offer = selectOffer(before);
  if (event.name === 'offer.withdrawn' && event.data.id === offer?.id) {
    switch (event.data.reason) {
      case 'caller_left':
        return t('caller_left', { ns: 'errors' });
      case 'caller_disconnected':
        return t('queue.callerDisconnected', {
          ns: 'desk',
          name: offer.customerName,
        });
      case 'expired':
        return t('offer.missed', { ns: 'call', name: offer.customerName });
      case 'cancelled':
        return t('offer_withdrawn', { ns: 'errors' });
    }
  }
  const session = selectSeat(before)?.session;
  if (event.name === 'session.left' && event.data.sessionId === session?.id) {
    return t(`ended.${event.data.reason}`, {
      ns: 'call',
      name: session.partyName,
    });
  }
  return null;
}

/** An event as a line of the connection log: states and ids, never names. */
export function logLineOf(event: StateEvent): string {
  switch (event.name) {
    case 'snapshot': {
      const { me, seat, offer } = event.data;
      return `resynced: ${me?.status}${seat ? ', in a call' : ''}${
        offer ? ', ringing' : ''
      }`;
    }
    case 'agent.update': {
      const { status, statusReason } = event.data.me;
      return `status ${status}${statusReason ? ` (${statusReason})` : ''}`;
    }
    case 'offer':
      return `offer ${event.data.id} (${event.data.kind})`;
    case 'session.update': {
      const { id, state, participants } = event.data.seat.session;
      const connected = participants.filter(person => person.connected).length;
      return `session ${id} ${state}, ${connected} of ${participants.length} connected`;
    }
    case 'offer.withdrawn':
    case 'session.left':
      return `${event.name} (${event.data.reason})`;
    case 'visit.update':
      return event.name;
  }
}
