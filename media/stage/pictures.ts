import type { Scene } from '../MediaEngine';
import type { Person } from '../Mesh';
import type { VideoSource } from '../peer/messages';
import type { Shape } from './arrange';

export type Picture =
  | { key: string; source: VideoSource; person: Person }
  | { key: typeof SELF; source: 'self'; person?: never };

export const SELF = 'self';

export const keyOf = (source: VideoSource, id: string): string =>
  `${source} ${id}`;

/** The self-view comes last, so it is the first to go when room is short. */
export function picturesOf({ people, mode }: Scene): Picture[] {
  const others = people.flatMap(person => {
    const { id, sharingScreen } = person.tile;
    const sources: VideoSource[] = sharingScreen
      ? ['camera', 'screen']
      : ['camera'];
    return sources.map(source => ({ key: keyOf(source, id), person, source }));
  });
  return mode === 'idle' ? others : [...others, { key: SELF, source: SELF }];
}

/** A screen is always large, and so is what is `kept`. With neither, the speaker is. */
export function ranksOf(
  pictures: Picture[],
  kept: (string | null)[],
  speakerId: string | null,
): Shape['rank'][] {
  const ranks = pictures.map(({ key, source }): Shape['rank'] =>
    source === 'screen' ? 'screen' : kept.includes(key) ? 'large' : 'small',
  );
  if (ranks.length > 0 && !ranks.some(rank => rank !== 'small')) {
    const speaker = pictures.findIndex(
      ({ person }) => person?.tile.id === speakerId,
    );
    ranks[Math.max(speaker, 0)] = 'large';
  }
  return ranks;
}
