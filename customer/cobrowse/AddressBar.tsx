import { arrowBack, arrowForward, refresh } from 'ionicons/icons';
import type { JSX } from 'preact';
import { addressBarOf } from '../../client/cobrowse/addressBar';
import type { Cobrowsing } from '../../client/cobrowse/cobrowsing';
import { Icon } from '../ui/Icon';
import { t } from './strings';

const stepIcons = { back: arrowBack, forward: arrowForward, reload: refresh };

/** Always the site's own address, and never the gateway's. */
export function AddressBar({
  cobrowsing,
}: {
  cobrowsing: Cobrowsing;
}): JSX.Element {
  const { leading, sites } = cobrowsing.state;
  const { text, steps } = addressBarOf(cobrowsing.state);

  async function submit(event: Event): Promise<void> {
    event.preventDefault();
    const field = (event.currentTarget as Element).querySelector('input');
    if (leading && (await cobrowsing.openDraft())) {
      field?.blur();
    }
  }

  return (
    <form class="cobrowse-bar cobrowse-top" onSubmit={submit}>
      <input
        class="cobrowse-address"
        aria-label={t('address')}
        value={text}
        readOnly={!leading}
        list={leading && sites.length > 0 ? 'cobrowse-sites' : undefined}
        dir="ltr"
        inputMode="url"
        enterKeyHint="go"
        autocapitalize="none"
        autocomplete="off"
        spellcheck={false}
        onInput={({ currentTarget }) =>
          cobrowsing.setDraft(currentTarget.value)
        }
        onBlur={() => cobrowsing.setDraft(null)}
      />
      <datalist id="cobrowse-sites">
        {sites.map(site => (
          <option key={site} value={site} />
        ))}
      </datalist>
      {steps
        .filter(({ enabled }) => leading || enabled)
        .map(({ by, name, enabled }) => (
          <button
            key={name}
            type="button"
            class="icon-button"
            aria-label={t(name)}
            disabled={!enabled}
            onClick={() => cobrowsing.command('cobrowse.step', { by })}
          >
            <Icon src={stepIcons[name]} directional={by !== 0} />
          </button>
        ))}
    </form>
  );
}
