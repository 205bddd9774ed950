import type { VisitorPass } from '../../protocol/queue';

// The pass is kept in the history entry, which a reload finds and a new visit to the page does not.

type Kept = { pass: VisitorPass; until: number };

export function keepTakeaway(kept: Kept | null): void {
  history.replaceState(kept, '');
}

/** The pass of the last page that was reloaded, while its files can still be read. */
export function keptTakeaway(): VisitorPass | null {
  const kept: Kept | null = history.state;
  return kept && kept.until > Date.now() ? kept.pass : null;
}
