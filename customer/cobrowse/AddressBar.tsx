import { arrowBack, arrowForward, lockClosed, refresh } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import type { Cobrowsing } from '../../client/cobrowse/cobrowsing';
import type { Shared } from '../../protocol/cobrowse';
import { Icon } from '../ui/Icon';
import { t } from './words';

type Props = { cobrowsing: Cobrowsing; shared: Shared; leading: boolean };

/** Always the site's own address, and never the gateway's. */
export function AddressBar({
  cobrowsing,
  shared,
  leading,
}: Props): JSX.Element {
  const [typed, setTyped] = useState<{ text: string; over: string }>();
  const url = leading && typed?.over === shared.url ? typed.text : shared.url;
  const steps = [
    { by: -1, label: t('back'), icon: arrowBack, can: shared.canGoBack },
    {
      by: 1,
      label: t('forward'),
      icon: arrowForward,
      can: shared.canGoForward,
    },
    { by: 0, label: t('reload'), icon: refresh, can: true },
  ] as const;

  async function submit(event: Event): Promise<void> {
    event.preventDefault();
    const field = (event.currentTarget as Element).querySelector('input');
    if (leading && (await cobrowsing.command('cobrowse.open', { url }))) {
      setTyped(undefined);
      field?.blur();
    }
  }

  return (
    <form class="cobrowse-bar" onSubmit={submit}>
      <label class="cobrowse-address">
        <Icon src={lockClosed} />
        <input
          aria-label={t('address')}
          value={url}
          readOnly={!leading}
          dir="ltr"
          inputMode="url"
          enterKeyHint="go"
          autocapitalize="none"
          autocomplete="off"
          spellcheck={false}
          onInput={({ currentTarget }) =>
            setTyped({ text: currentTarget.value, over: shared.url })
          }
          onBlur={() => setTyped(undefined)}
        />
      </label>
      {leading &&
        steps.map(({ by, label, icon, can }) => (
          <button
            key={by}
            type="button"
            class="icon-button"
            aria-label={label}
            disabled={!can}
            onClick={() => cobrowsing.command('cobrowse.step', { by })}
          >
            <Icon src={icon} />
          </button>
        ))}
    </form>
  );
}
