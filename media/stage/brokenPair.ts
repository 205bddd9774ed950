import type { Person } from '../Mesh';

/** Two others who both reach this side but not each other, which no tile here would show. */
export function brokenPair(
  people: Person[],
): { one: string; other: string } | null {
  for (const { tile, cutOffFrom } of people) {
    const other = people.find(
      each =>
        each.tile.id !== tile.id &&
        each.tile.path === 'connected' &&
        cutOffFrom.includes(each.tile.id),
    );
    if (other) {
      return { one: tile.displayName, other: other.tile.displayName };
    }
  }
  return null;
}
