import { checkmarkCircleOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import type { VisitorPass } from '../../protocol/queue';
import { t } from '../strings';
import { Message } from '../ui/Message';
import { Sheet } from '../ui/Sheet';
import { useProfile } from '../ui/useProfile';
import { Takeaway } from './Takeaway';

type Props = { pass: VisitorPass; slug: string; onStartAgain: () => void };

/** The last page after a reload. It opens no socket, which could undo an End that the server has yet to hear of. */
export function ReloadedEnding({
  pass,
  slug,
  onStartAgain,
}: Props): JSX.Element {
  return (
    <Sheet organisation={useProfile(slug)?.name}>
      <Message
        icon={checkmarkCircleOutline}
        title={t('completedTitle')}
        text={t('completedText')}
      >
        <Takeaway pass={pass} />
        <button class="button" onClick={() => onStartAgain()}>
          {t('newCall')}
        </button>
      </Message>
    </Sheet>
  );
}
