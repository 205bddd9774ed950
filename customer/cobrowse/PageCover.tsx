import {
  cloudOfflineOutline,
  eyeOffOutline,
  eyeOutline,
  hourglassOutline,
} from 'ionicons/icons';
import type { JSX } from 'preact';
import type { Cover } from '../../client/cobrowse/wording';
import { Icon } from '../ui/Icon';
import { t } from './strings';

type Props = { cover: Cover; onAnswer: (agree: boolean) => void };

const icons = {
  failed: cloudOfflineOutline,
  private: eyeOffOutline,
  declined: eyeOffOutline,
  waiting: hourglassOutline,
  question: eyeOutline,
};

/** Why there is no page to see; or the question that must be answered before there is one. */
export function PageCover({ cover, onAnswer }: Props): JSX.Element {
  return (
    <div class="cobrowse-cover" role="alert">
      <Icon src={icons[cover.kind]} />
      <strong>{cover.title}</strong>
      <p>{cover.hint}</p>
      {cover.kind === 'question' && (
        <div class="cobrowse-answers">
          <button class="button" onClick={() => onAnswer(false)}>
            {t('consentDecline')}
          </button>
          <button class="button primary" onClick={() => onAnswer(true)}>
            {t('consentAgree')}
          </button>
        </div>
      )}
    </div>
  );
}
