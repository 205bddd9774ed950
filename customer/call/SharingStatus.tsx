import type { JSX } from 'preact';
import { useMediaState } from '../../media/stage/useMediaState';
import { engine } from '../engine';
import type { PanelSet } from '../panels/usePanels';
import { t } from '../strings';

/** That this person's screen is shared, and that something waits behind the chat. */
export function SharingStatus({
  panels: { missed, choose },
}: {
  panels: PanelSet;
}): JSX.Element {
  const { screen } = useMediaState(engine);
  return (
    <>
      {screen && (
        <p class="with-buttons sharing">
          <span>{t('sharingScreen')}</span>
          <button
            class="button danger"
            onClick={() => engine.shareScreen(null)}
          >
            {t('stopSharing')}
          </button>
        </p>
      )}
      {missed && (
        <p class="with-buttons">
          <span>{t('somethingShown')}</span>
          <button class="button" onClick={() => choose(missed)}>
            {t('look')}
          </button>
        </p>
      )}
    </>
  );
}
