import { chevronUp } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import {
  choosable,
  DEVICE_MENUS,
  type DeviceMenuName,
} from '../../client/deviceMenu';
import { useMediaState } from '../../media/stage/useMediaState';
import { engine } from '../engine';
import { t } from '../strings';
import { Icon } from '../ui/Icon';

type Loaded = typeof import('./DeviceMenu');

export function DeviceMenuButton({
  name,
}: {
  name: DeviceMenuName;
}): JSX.Element | null {
  const kinds = choosable(useMediaState(engine), DEVICE_MENUS[name]);
  const [menu, setMenu] = useState<Loaded | 'failed' | null>(null);
  const label = t(`devices.choose.${name}`);
  const close = (): void => setMenu(null);
  return kinds.length === 0 ? null : (
    <span class="device-menu-place">
      <button
        class="icon-button"
        aria-label={label}
        aria-haspopup="dialog"
        onClick={() =>
          import('./DeviceMenu').then(
            ({ DeviceMenu }) => setMenu({ DeviceMenu }),
            () => setMenu('failed'),
          )
        }
      >
        <Icon src={chevronUp} />
      </button>
      {menu === 'failed' ? (
        <button class="note danger" aria-live="assertive" onClick={close}>
          {t('panelFailed')}
        </button>
      ) : (
        menu && <menu.DeviceMenu label={label} kinds={kinds} onClose={close} />
      )}
    </span>
  );
}
