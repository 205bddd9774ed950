import type { JSX } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import type { VisitorPass } from '../../protocol/queue';

/** The last page is whole without it, so a script that does not load goes unmentioned. */
export function TakeawayOnDemand({
  pass,
}: {
  pass: VisitorPass;
}): JSX.Element | null {
  const [loaded, setLoaded] = useState<typeof import('./Takeaway')>();
  useEffect(() => {
    import('./Takeaway').then(setLoaded, () => {});
  }, []);
  return loaded ? <loaded.Takeaway pass={pass} /> : null;
}
