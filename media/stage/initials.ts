import { isVisible } from '../../protocol/names';

/** The first character of each of two words, as a reader counts them: with its marks, or a whole emoji. */
export function initialsOf(name: string): string {
  const characters = new Intl.Segmenter();
  return name
    .split(/\s+/)
    .filter(isVisible)
    .slice(0, 2)
    .map(
      word =>
        [...characters.segment(word)].find(({ segment }) => isVisible(segment))
          ?.segment,
    )
    .join('')
    .toUpperCase();
}
