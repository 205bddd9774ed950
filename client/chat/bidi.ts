const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** A Latin word, which keeps its own digits in order; or a number of seven digits or more. */
const WORD_OR_NUMBER =
  /[a-z][!-~]*|(\(?\+?\p{Nd}(?:[ \u00a0().\p{Pd}]{0,3}\p{Nd}){6,}(?![\p{Nd}a-z]))/giu;

/**
 * A message for drawing. In right-to-left text a number's groups would run from the right, so each
 * number is isolated, and forced left to right, which Arabic's own digits need as well.
 */
export function withNumbersInOrder(text: string): string {
  return RIGHT_TO_LEFT.test(text)
    ? text.replace(WORD_OR_NUMBER, (found, number?: string) =>
        number ? `\u2066\u202d${number}\u202c\u2069` : found,
      )
    : text;
}
