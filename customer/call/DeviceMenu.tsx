import './deviceMenu.css';
import type { JSX } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import { rowsOf } from '../../client/deviceMenu';
import { useMediaState } from '../../media/stage/useMediaState';
import type { DeviceKind } from '../../protocol/media';
import { engine } from '../engine';
import { t } from '../strings';

type Props = { label: string; kinds: DeviceKind[]; onClose: () => void };

export function DeviceMenu({ label, kinds, onClose }: Props): JSX.Element {
  const { devices } = useMediaState(engine);
  const dialog = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => dialog.current?.showModal(), []);
  return (
    <dialog
      ref={dialog}
      class="device-menu"
      aria-label={label}
      onClose={onClose}
      // Only a tap on the backdrop has the dialog itself as its target.
      onClick={({ target, currentTarget }) =>
        target === currentTarget && currentTarget.close()
      }
    >
      <form method="dialog">
        {kinds.map(kind => (
          <fieldset key={kind}>
            <legend>{t(`devices.${kind}`)}</legend>
            {rowsOf(kind, devices[kind], t('devices.default')).map(row => (
              <label key={row.id}>
                <input
                  type="radio"
                  name={kind}
                  checked={row.id === devices[kind].current}
                  onChange={() => engine.chooseDevice(kind, row.id)}
                />
                <bdi>{row.label}</bdi>
              </label>
            ))}
          </fieldset>
        ))}
        <button class="button">{t('close')}</button>
      </form>
    </dialog>
  );
}
