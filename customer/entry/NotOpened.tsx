import { alertCircleOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { t } from '../strings';
import { Message } from '../ui/Message';
import { Sheet } from '../ui/Sheet';

type Props = { title?: string; text: string; onRetry?: () => void };

export function NotOpened({
  title = t('cannotOpen'),
  text,
  onRetry,
}: Props): JSX.Element {
  return (
    <Sheet>
      <Message icon={alertCircleOutline} title={title} text={text}>
        {onRetry && (
          <button class="button primary" onClick={onRetry}>
            {t('tryAgain')}
          </button>
        )}
      </Message>
    </Sheet>
  );
}
