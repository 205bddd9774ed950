import type { QueuePlace } from '../../protocol/queue';
import type { Transfer } from '../../protocol/sessions';
import { t } from '../strings';

export function placeLine(place: QueuePlace | null): string {
  if (!place) {
    return t('inQueue');
  }
  const { position } = place;
  return position === 1 ? t('next') : t('position', { position });
}

export function transferLine({ toAgentId, toName, warm }: Transfer): string {
  const target = toAgentId ? 'Agent' : 'Skill';
  return t(`transfer${warm ? 'With' : 'To'}${target}`, { name: toName });
}
