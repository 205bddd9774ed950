import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EarlierCall } from '../../../protocol/caller';
import { colors, space } from '../../theme';
import { factLine } from '../../utils/factLine';
import { formatTime } from '../../utils/formatTime';
import { Badge, Text } from '../kit';
import { OutcomeBadge } from '../records/OutcomeBadge';

type Props = { call: EarlierCall; now: number };

export function EarlierCallRow({ call, now }: Props): ReactElement {
  const { t } = useTranslation('caller');
  return (
    <View style={styles.call}>
      <Text variant="rowTitle">
        {factLine([formatTime(call.startedAt, now), call.skillName])}
      </Text>
      {call.records.map(({ agentId, agentName, outcome, notes }) => (
        <View key={agentId} style={styles.record}>
          <View style={styles.by}>
            <Text variant="label" color="secondary" style={styles.agent}>
              {agentName}
            </Text>
            {outcome ? (
              <OutcomeBadge outcome={outcome} />
            ) : (
              <Badge label={t('noWrapUp')} />
            )}
          </View>
          {notes ? (
            <Text variant="detail" selectable>
              {notes}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  call: {
    gap: space.xs,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  record: { gap: space.xs },
  by: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  agent: { flex: 1 },
});
