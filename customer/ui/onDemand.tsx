import type { ComponentType, JSX } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { t } from '../strings';

/** A component whose script is fetched when it is first shown. A quiet one draws nothing until then, even if that fails. */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  { quiet = false } = {},
): (props: Props) => JSX.Element | null {
  return function OnDemand(props) {
    const [Loaded, setLoaded] = useState<ComponentType<Props> | 'failed'>();
    useEffect(() => {
      load().then(
        loaded => setLoaded(() => loaded),
        () => setLoaded('failed'),
      );
    }, []);
    if (quiet && typeof Loaded !== 'function') {
      return null;
    }
    if (Loaded === 'failed') {
      return <p class="note danger">{t('panelFailed')}</p>;
    }
    return Loaded ? <Loaded {...props} /> : <span class="spinner" />;
  };
}
