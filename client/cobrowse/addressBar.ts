import type { Input } from '../../protocol/events';
import type { CobrowseView } from './view';

type Step = {
  by: Input<'cobrowse.step'>['by'];
  name: 'back' | 'forward' | 'reload';
  enabled: boolean;
};

/** What the address bar shows and allows, in either panel. */
export function addressBarOf({ shared, leading, hosts, draft }: CobrowseView): {
  text: string;
  steps: Step[];
} {
  const text = draft ?? shared?.url ?? '';
  if (!shared) {
    return { text, steps: [] };
  }
  // A customer's page has no shared history, and only they can reload it.
  if (shared.home !== 'agent') {
    return {
      text,
      steps: hosts ? [{ by: 0, name: 'reload', enabled: true }] : [],
    };
  }
  return {
    text,
    steps: [
      { by: -1, name: 'back', enabled: leading && shared.canGoBack },
      { by: 1, name: 'forward', enabled: leading && shared.canGoForward },
      { by: 0, name: 'reload', enabled: leading },
    ],
  };
}

/** A site as people name it. */
export const siteName = (url: string): string => new URL(url).host;
