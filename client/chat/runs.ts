/** A run of a message. With `url`, it is a link whose text is the address itself. */
export type Run = { text: string; url?: string };

/** Marks that are unseen could make an address read as another, so they end it. */
const ADDRESS = /\b((?:https?:\/\/|www\.)[^\s<>"“”«»\\\p{C}]+)/iu;
const ENDS_A_SENTENCE = `.,;:!?'’…،؛؟。`;
const OPENERS: Record<string, string> = { ')': '(', ']': '[' };

function withoutPunctuation(found: string): string {
  const lastOf = (end: number): string => found[end - 1]!;
  const isTrailing = (mark: string): boolean =>
    ENDS_A_SENTENCE.includes(mark) ||
    (mark in OPENERS && !found.includes(OPENERS[mark]!));
  let end = found.length;
  while (isTrailing(lastOf(end))) {
    end -= 1;
  }
  return found.slice(0, end);
}

/** `https://bank.example@elsewhere` leads elsewhere, so it stays text. */
const HOST = /^https?:\/\/[^/?#@]+(?:[/?#]|$)/i;

/** Only http and https addresses become links. */
export function runsOf(message: string): Run[] {
  return message
    .split(ADDRESS)
    .flatMap((found, index): Run[] => {
      const text = index % 2 === 1 ? withoutPunctuation(found) : '';
      const url = /^www\./i.test(text) ? `https://${text}` : text;
      return HOST.test(url)
        ? [{ text, url }, { text: found.slice(text.length) }]
        : [{ text: found }];
    })
    .filter(({ text }) => text);
}
