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
import { Nothing, onDemand } from '../ui/onDemand';

const DeviceMenu = onDemand(
  async () => (await import('./DeviceMenu')).DeviceMenu,
  {
    Pending: Nothing,
    Failed: ({ onClose }) => (
      <button class="note danger" aria-live="assertive" onClick={onClose}>
        {t('panelFailed')}
      </button>
    ),
  },
);

export function DeviceMenuButton({
  name,
}: {
  name: DeviceMenuName;
}): JSX.Element | null {
  const kinds = choosable(useMediaState(engine), DEVICE_MENUS[name]);
  const [open, setOpen] = useState(false);
  const label = t(`devices.choose.${name}`);

  return kinds.length === 0 ? null : (
    <span class="device-menu-place">
      <button
        class="icon-button"
        aria-label={label}
        aria-haspopup="dialog"
        onClick={() => setOpen(true)}
      >
        <Icon src={chevronUp} />
      </button>
      {open && (
        <DeviceMenu
          label={label}
          kinds={kinds}
          onClose={() => setOpen(false)}
        />
      )}
    </span>
  );
}
