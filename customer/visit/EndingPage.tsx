import {
  checkmarkCircleOutline,
  alertCircleOutline,
  copyOutline,
  exitOutline,
  timeOutline,
} from 'ionicons/icons';
import type { JSX } from 'preact';
import { PLACE_KEPT_MINUTES } from '../call/wording';
import { CallMeBack } from '../callback';
import { t } from '../strings';
import { TakeawayOnDemand } from '../takeaway';
import { ActionButton } from '../ui/ActionButton';
import { Message } from '../ui/Message';
import { Sheet } from '../ui/Sheet';
import { canResume, type Ending } from './state';
import type { VisitClient } from './VisitClient';

type Props = {
  client: VisitClient;
  ending: Ending;
  isGuest: boolean;
  /** Back to the first page: a customer's details, or a guest's invitation. */
  onStartAgain: (name?: string) => void;
};

const icons: Record<Ending, string> = {
  completed: checkmarkCircleOutline,
  left: checkmarkCircleOutline,
  left_queue: exitOutline,
  callback: checkmarkCircleOutline,
  removed: exitOutline,
  turned_away: exitOutline,
  expired: timeOutline,
  place_lost: timeOutline,
  unknown: timeOutline,
  agent_lost: alertCircleOutline,
  connection_lost: alertCircleOutline,
  elsewhere: copyOutline,
};

export function EndingPage({
  client,
  ending,
  isGuest,
  onStartAgain,
}: Props): JSX.Element {
  const { visit } = client.state.desk;
  const resumable = canResume(client.state);
  const dropped = icons[ending] === alertCircleOutline;
  const canStartAgain = isGuest
    ? ending === 'left' || ending === 'unknown'
    : ending !== 'elsewhere';
  const hint = ending === 'agent_lost' ? 'reconnectHint' : 'rejoinHint';
  return (
    <Sheet organisation={visit?.organisationName}>
      <Message
        icon={icons[ending]}
        title={t(`${ending}Title`)}
        text={t(`${ending}Text`, { count: PLACE_KEPT_MINUTES })}
      >
        {(ending === 'completed' || ending === 'left' || dropped) && (
          <TakeawayOnDemand pass={client.pass} />
        )}
        {ending === 'expired' && <CallMeBack client={client} prominent />}
        {resumable && (
          <ActionButton
            label={t(ending === 'elsewhere' ? 'continueHere' : 'reconnect')}
            act={() => client.resume()}
          />
        )}
        {canStartAgain && (
          <button
            class="button"
            onClick={() => onStartAgain(visit?.displayName)}
          >
            {t(isGuest ? 'joinAgain' : 'newCall')}
          </button>
        )}
        <p class="hint">
          {visit?.canReconnect && `${t(hint)} `}
          {dropped && !resumable && isGuest && `${t('askForLink')} `}
          {t('devicesOff')}
        </p>
      </Message>
    </Sheet>
  );
}
