import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Outcome } from '../../../protocol/records';
import type { Tone } from '../../theme';
import { Badge } from '../kit';

const tones: Record<Outcome, Tone> = {
  resolved: 'good',
  followup: 'neutral',
  escalated: 'neutral',
  dropped: 'danger',
};

export function OutcomeBadge({ outcome }: { outcome: Outcome }): ReactElement {
  const { t } = useTranslation('records');
  return <Badge tone={tones[outcome]} label={t(`outcome.${outcome}`)} />;
}
