import type { Seat } from './events';
import type { Participant } from './sessions';

type Person = Pick<Participant, 'id' | 'kind' | 'place'>;

export type HoldCommands = {
  /** This device sends nothing that the hold of this revision forbids. */
  'hold.confirm': { input: { rev: number }; output: void };
};

export function placeOf({ id, session }: Seat): Participant['place'] {
  return session.participants.find(each => each.id === id)?.place ?? 'main';
}

export function onHoldAmong<Each extends Person>(people: Each[]): Each[] {
  return people.filter(
    ({ place, kind }) => place === 'main' && kind !== 'agent',
  );
}

/** Only a guest goes aside, and only while someone else stays on hold. */
export function mayBringAside(
  people: Person[],
  requestId: string | null,
  guest: Person,
): boolean {
  return (
    people.some(({ place }) => place === 'aside') &&
    guest.kind === 'contact' &&
    guest.place === 'main' &&
    guest.id !== requestId &&
    onHoldAmong(people).length > 1
  );
}

/** The colleagues aside who came after this agent, who may let them go. `people` is in the order they joined. */
export function consultedBy(
  people: Participant[],
  agentId: string,
): Participant[] {
  return people
    .slice(people.findIndex(({ id }) => id === agentId) + 1)
    .filter(
      ({ kind, place, supervising }) =>
        kind === 'agent' && place === 'aside' && !supervising,
    );
}
