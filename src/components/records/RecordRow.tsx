import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatDuration } from '../../../client/duration';
import { tidyLine } from '../../../protocol/names';
import type { CallRecord } from '../../../protocol/records';
import { useConnection } from '../../hooks';
import { useUnsent } from '../../hooks/useDraft';
import type { Draft, Save } from '../../store/notes';
import { space } from '../../theme';
import { factLine } from '../../utils/factLine';
import { formatTime } from '../../utils/formatTime';
import { shownName } from '../../utils/shownName';
import { Badge, ListRow, Text } from '../kit';
import { OutcomeBadge } from './OutcomeBadge';

const SNIPPET_LENGTH = 200;
const SIDE_BY_SIDE_FROM = 600;

type BadgeProps = { record: CallRecord; queued?: Save; draft?: Draft };

/** Where a record stands: what this device still holds of it comes before what the server has. */
export function RecordBadge({
  record,
  queued,
  draft,
}: BadgeProps): ReactElement {
  const { t } = useTranslation('records');
  if (queued) {
    return queued.refusal ? (
      <Badge tone="danger" icon="alert-circle" label={t('recent.notSaved')} />
    ) : (
      <Badge tone="warning" icon="cloud-upload" label={t('willSync')} />
    );
  }
  if (record.outcome) {
    return draft &&
      (draft.notes !== record.notes ||
        draft.outcome !== record.outcome ||
        draft.followUp) ? (
      <Badge tone="warning" icon="create" label={t('recent.draft')} />
    ) : (
      <OutcomeBadge outcome={record.outcome} />
    );
  }
  return record.answered ? (
    <Badge tone="warning" icon="create" label={t('recent.needsWrapUp')} />
  ) : (
    <Badge
      label={t(
        record.direction === 'inbound' ? 'recent.missed' : 'recent.noAnswer',
      )}
    />
  );
}

type Props = { record: CallRecord; isOwn: boolean };

function Row({ record, isOwn }: Props): ReactElement {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const connection = useConnection();
  const narrow = useWindowDimensions().width < SIDE_BY_SIDE_FROM;
  const { queued, draft } = useUnsent(record);
  const facts = [
    t(`direction.${record.direction}`),
    record.skillName,
    formatTime(record.startedAt, connection.now()),
    !isOwn && record.agentName,
  ];
  return (
    <ListRow
      icon={record.direction === 'inbound' ? 'arrow-down' : 'arrow-up'}
      title={shownName(record.partyName)}
      subtitle={factLine(facts)}
      snippet={tidyLine(
        (draft ?? queued ?? record).notes.slice(0, SNIPPET_LENGTH),
      )}
      onPress={() => navigation.navigate('CallDetail', { record })}
      stacked={narrow}
      trailing={
        <View style={styles.trailing}>
          <RecordBadge record={record} queued={queued} draft={draft} />
          <Text
            variant="detail"
            color="secondary"
            tabular
            style={styles.duration}
          >
            {formatDuration(record.durationSec)}
          </Text>
        </View>
      }
    />
  );
}

export const RecordRow = memo(Row);

const styles = StyleSheet.create({
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
  },
  duration: { minWidth: 44, textAlign: 'right' },
});
