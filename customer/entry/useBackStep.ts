import { useLayoutEffect } from 'preact/hooks';
import { site } from '../embedded/site';

const LATER_STEP = 'later step';

/**
 * Gives a step its own history entry while it is `showing`, so that the browser's Back leads to the
 * step before and not off the site. Returns what the page's own Back button does.
 * In a frame the history is the site's, and is left alone.
 */
export function useBackStep(showing: boolean, onBack: () => void): () => void {
  useLayoutEffect(() => {
    if (!showing || site) {
      return undefined;
    }
    if (history.state !== LATER_STEP) {
      history.pushState(LATER_STEP, '');
    }
    addEventListener('popstate', onBack);
    return () => removeEventListener('popstate', onBack);
  }, [showing, onBack]);
  return site ? onBack : () => history.back();
}
