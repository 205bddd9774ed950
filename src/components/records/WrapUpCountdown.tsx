import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../../client/duration';
import { useMe, useNow } from '../../hooks';
import { Badge } from '../kit';

export function WrapUpCountdown({
  endsAt,
}: {
  endsAt: number;
}): ReactElement | null {
  const { t } = useTranslation('records');
  const { afterWrapUp } = useMe();
  const seconds = Math.round((endsAt - useNow()) / 1000);
  return seconds >= 0 ? (
    <Badge
      tabular
      tone="warning"
      icon="timer-outline"
      label={t(`wrapUp.countdown.${afterWrapUp}`, {
        time: formatDuration(seconds),
      })}
    />
  ) : null;
}
