import '@fontsource-variable/inter/wght.css';
import './ui/fonts.css';
import './ui/base.css';
import i18next from 'i18next';
import { render } from 'preact';
import { keepFocus } from '../client/focusKeeper.web';
import { ignoreStrayClicks } from '../client/strayClicks.web';
import { unloaded } from '../locales/en/unloaded';
import { readAddress } from './address';
import { App } from './App';
import { meetSite } from './embedded/site';
import { loadFirstLanguage } from './language';

const address = readAddress(location.href);

ignoreStrayClicks();
keepFocus();

// Drawing again in a new language keeps every component's state, and the call.
i18next.on('languageChanged', () =>
  render(<App address={address} />, document.body),
);

meetSite()
  .then(loadFirstLanguage)
  .catch(() =>
    render(
      <main class="sheet">
        <button class="button" onClick={() => location.reload()}>
          {unloaded}
        </button>
      </main>,
      document.body,
    ),
  );

// Invitation links differ only in their fragment, which loads no page by itself.
addEventListener('hashchange', () => location.reload());
