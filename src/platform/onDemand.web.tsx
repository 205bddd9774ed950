import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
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

/** A component whose script is fetched when it is first drawn. Suspense would show its spinner for 300 ms at least. */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let loaded: ComponentType<Props> | undefined;
  return function OnDemand(props) {
    const [Loaded, setLoaded] = useState(() => loaded);
    useEffect(() => {
      void load()
        .catch(() => NotLoaded)
        .then(component => setLoaded(() => (loaded = component)));
    }, []);
    return Loaded ? <Loaded {...props} /> : <Loading />;
  };
}
