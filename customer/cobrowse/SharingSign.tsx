import { createPortal, type JSX } from 'preact';
import { t } from './strings';

type Props = { text: string; onStop: () => void };

/** Says who sees the customer's page while its panel is closed, so it is drawn with the call's status. */
export function SharingSign({ text, onStop }: Props): JSX.Element {
  return createPortal(
    <p class="with-buttons sharing">
      <span>{text}</span>
      <button
        class="button danger"
        aria-label={t('stopLabel')}
        onClick={onStop}
      >
        {t('stop')}
      </button>
    </p>,
    document.querySelector('.call-status')!,
  );
}
