import type { JSX } from 'preact';
import type { Visit } from '../../protocol/visits';
import { t } from '../strings';
import { Title } from '../ui/Title';
import type { VisitState } from '../visit/state';
import { PLACE_KEPT_MINUTES, placeLine } from './wording';

type Props = { visit: Visit; state: VisitState };

export function Waiting({ visit, state }: Props): JSX.Element {
  const { place, link } = state;
  const topic = visit.skillName ?? '';
  const offline = link.status !== 'online';
  return (
    <div class="intro" role="status">
      <p class="eyebrow">
        <span class="pulse" />
        {t('waitingAs', { name: visit.displayName, topic })}
      </p>
      <Title text={visit.ringing ? t('ringing') : placeLine(place)} />
      <p class="lead">{t('waitingText')}</p>
      {offline && (
        <p class="note">{t('placeKept', { count: PLACE_KEPT_MINUTES })}</p>
      )}
      {!offline && place?.agentsOnline === false && (
        <p class="note">{t('nobodyOnline', { topic })}</p>
      )}
    </div>
  );
}
