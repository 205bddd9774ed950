import type { Me } from '../../protocol/agents';
import type { Seat } from '../../protocol/events';
import type { Offer } from '../../protocol/offers';
import type { CallRecord } from '../../protocol/records';

const ice = { iceServers: [], iceTransportPolicy: 'all' as const };
const carmen = {
  id: 'carmen',
  kind: 'customer' as const,
  displayName: 'Carmen Ruiz',
  connected: true,
  place: 'main' as const,
};

export const ada: Me = {
  id: 'ada',
  orgId: 'clinic',
  displayName: 'Ada Okafor',
  email: 'ada@example.com',
  role: 'agent',
  status: 'available',
  statusReason: null,
  maxConcurrent: 1,
  missedInRow: 0,
  lastStatusAt: 0,
  afterWrapUp: 'available',
  wrapUp: null,
  skills: [{ skillId: 'billing', name: 'Billing', level: 3 }],
  organisation: {
    id: 'clinic',
    slug: 'clinic',
    name: 'Riverside Clinic',
    offerSeconds: 20,
    wrapUpSeconds: 120,
  },
};

export function offerAt(now: number, change: Partial<Offer> = {}): Offer {
  return {
    id: 'offer-1',
    kind: 'call',
    createdAt: now,
    expiresAt: now + 20_000,
    customerName: carmen.displayName,
    skillName: 'Billing',
    channel: 'mobile',
    fromName: null,
    note: null,
    warm: false,
    room: {
      name: 'room',
      selfId: 'seat',
      peers: [carmen],
      place: 'ringing',
      ice,
    },
    ...change,
  };
}

export function seatAt(now: number, sessionId = 'call-1'): Seat {
  const self = {
    id: 'seat',
    kind: 'agent' as const,
    displayName: ada.displayName,
    connected: true,
    place: 'main' as const,
  };
  return {
    id: self.id,
    ice,
    rung: [],
    session: {
      id: sessionId,
      orgId: ada.orgId,
      roomName: 'room',
      direction: 'inbound',
      requestId: 'request',
      state: 'live',
      startedAt: now,
      endedAt: null,
      partyName: carmen.displayName,
      skillName: 'Billing',
      participants: [carmen, self].map(person => ({
        ...person,
        refId: null,
        joinedAt: now,
      })),
      knownCustomer: false,
      seatsTaken: 2,
      invitations: [],
      transfer: null,
      hold: null,
      partyLeft: false,
      helpAsked: false,
    },
  };
}

export function record(change: Partial<CallRecord> = {}): CallRecord {
  return {
    sessionId: 'call-1',
    agentId: ada.id,
    agentName: ada.displayName,
    direction: 'inbound',
    partyName: carmen.displayName,
    skillName: 'Billing',
    startedAt: Date.now(),
    durationSec: 3675,
    answered: true,
    dropped: false,
    outcome: 'resolved',
    notes: 'Refund sent.',
    savedAt: Date.now(),
    version: 1,
    ...change,
  };
}
