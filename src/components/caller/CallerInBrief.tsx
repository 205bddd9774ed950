import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallerBrief } from '../../../protocol/offers';
import { factLine } from '../../utils/factLine';
import { formatTime } from '../../utils/formatTime';
import { Text } from '../kit';

type Props = { brief: CallerBrief; now: number };

export function CallerInBrief({ brief, now }: Props): ReactElement {
  const { t } = useTranslation(['caller', 'records']);
  const { reference, appointmentAt, lastCall } = brief;
  const facts = [
    reference,
    appointmentAt !== null &&
      t('brief.appointment', { time: formatTime(appointmentAt, now) }),
    lastCall
      ? t('brief.lastCall', { time: formatTime(lastCall.startedAt, now) })
      : t('brief.firstCall'),
    lastCall?.outcome && t(`records:outcome.${lastCall.outcome}`),
  ];
  return (
    <Text variant="detail" color="label" numberOfLines={3}>
      {factLine(facts)}
    </Text>
  );
}
