import { type ComponentType, lazy, type ReactElement, Suspense } from 'react';
import { Refusal } from '../../protocol/errors';
import { LoadFailed, Loading } from '../components/kit';

/**
 * A browser remembers a failed import, and an upgraded server has other files, so only a reload
 * helps. It waits for a server that answers, since offline it would close the workstation.
 */
function reload(): void {
  fetch(location.pathname, { method: 'HEAD' }).then(
    ({ ok }) => ok && location.reload(),
    () => {},
  );
}

function NotLoaded(): ReactElement {
  return <LoadFailed error={new Refusal('unreachable')} onRetry={reload} />;
}

/** A component whose script is fetched when it is first drawn. */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const Loaded = lazy<ComponentType<Props>>(async () => ({
    default: await load().catch(() => NotLoaded),
  }));
  return function OnDemand(props) {
    return (
      <Suspense fallback={<Loading />}>
        <Loaded {...props} />
      </Suspense>
    );
  };
}
