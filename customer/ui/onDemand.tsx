import type { ComponentType, JSX } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { t } from '../strings';

type StandIns<Props> = {
  Pending?: ComponentType<Props>;
  Failed?: ComponentType<Props>;
};

export const Nothing = (): null => null;
const Spinner = (): JSX.Element => <span class="spinner" />;

/** A browser remembers a failed import, so only a reload helps. */
export const AskToReload = (): JSX.Element => (
  <p class="note danger">{t('panelFailed')}</p>
);

/** A component whose script is fetched when it is first shown. */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  { Pending = Spinner, Failed = AskToReload }: StandIns<Props> = {},
): ComponentType<Props> {
  return function OnDemand(props: Props) {
    const [Shown, setShown] = useState(() => Pending);
    useEffect(() => {
      void load()
        .catch(() => Failed)
        .then(component => setShown(() => component));
    }, []);
    return <Shown {...props} />;
  };
}
