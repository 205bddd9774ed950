import type { Participant } from '../protocol/sessions';

export const namesOf = (people: Participant[]): string =>
  people.map(({ displayName }) => displayName).join(', ');
