import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Outcome } from '../../../protocol/records';
import type { Tone } from '../../theme';
import { Badge, type IconName } from '../kit';

const looks: Record<Outcome, { tone: Tone; icon?: IconName }> = {
  resolved: { tone: 'good' },
  followup: { tone: 'neutral', icon: 'calendar' },
  escalated: { tone: 'warning', icon: 'arrow-up-circle' },
  dropped: { tone: 'danger' },
};

export function OutcomeBadge({ outcome }: { outcome: Outcome }): ReactElement {
  const { t } = useTranslation('records');
  return <Badge {...looks[outcome]} label={t(`outcome.${outcome}`)} />;
}
