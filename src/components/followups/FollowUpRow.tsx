import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { formatAddress } from '../../../protocol/callAddress';
import type { FollowUp } from '../../../protocol/followUps';
import { useConnection, useMe, useNow } from '../../hooks';
import { factLine } from '../../utils/factLine';
import { formatTime } from '../../utils/formatTime';
import { Badge, Button, IconButton, ListRow } from '../kit';

const SIDE_BY_SIDE_FROM = 600;

type Props = {
  followUp: FollowUp;
  disabled: boolean;
  onCall: () => void;
  onDismiss: () => void;
};

function Due({ at }: { at: number }): ReactElement {
  const { t } = useTranslation('followUps');
  const now = useNow();
  const time = formatTime(at, now);
  return at <= now ? (
    <Badge tone="warning" icon="alarm" label={t('due', { time })} />
  ) : (
    <Badge icon="calendar" label={time} />
  );
}

export function FollowUpRow({
  followUp,
  disabled,
  onCall,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation('followUps');
  const me = useMe();
  const connection = useConnection();
  const narrow = useWindowDimensions().width < SIDE_BY_SIDE_FROM;
  const { name, cause, callAddress, lastAttemptAt, takenByName } = followUp;
  const facts = [
    t(`cause.${cause}`),
    followUp.agentId !== me.id && followUp.ownerName,
    followUp.verified && t('verified'),
    callAddress ? formatAddress(callAddress) : t('noAddress'),
  ];
  return (
    <ListRow
      title={name}
      subtitle={factLine(facts)}
      snippet={
        lastAttemptAt === null
          ? undefined
          : t('attempts', {
              count: followUp.attempts,
              time: formatTime(lastAttemptAt, connection.now()),
            })
      }
      stacked={narrow}
      trailing={
        takenByName ? (
          <Badge
            tone="good"
            icon="call"
            label={t('taken', { name: takenByName })}
          />
        ) : (
          <Due at={followUp.dueAt} />
        )
      }
      actions={
        !takenByName && (
          <>
            <Button
              variant="secondary"
              label={t('call')}
              accessibilityLabel={t('callNamed', { name })}
              disabled={disabled}
              onPress={onCall}
            />
            <IconButton
              icon="close"
              label={t('dismiss.named', { name })}
              onPress={onDismiss}
            />
          </>
        )
      }
    />
  );
}
