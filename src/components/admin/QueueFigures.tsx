import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../../client/duration';
import type { QueueStatistics } from '../../../protocol/skills';
import { useNow } from '../../hooks';
import { useQueueStatistics } from '../../hooks/useDirectory';
import { colors, space } from '../../theme';
import { Badge, PagedList, Text } from '../kit';

function QueueRow({
  queue,
  now,
}: {
  queue: QueueStatistics;
  now: number;
}): ReactElement {
  const { t } = useTranslation('directory');
  const since = queue.longestWaitingSince;
  const figures = [
    [t('queues.waiting'), queue.waiting],
    [
      t('queues.longestWait'),
      since === null ? t('queues.none') : formatDuration((now - since) / 1000),
    ],
    [t('queues.available'), queue.agentsAvailable],
    [t('queues.online'), queue.agentsOnline],
    [t('queues.abandoned'), queue.abandoned],
    [t('queues.expired'), queue.expired],
  ] as const;

  return (
    <View role="group" aria-label={queue.name} style={styles.row}>
      <View style={styles.name}>
        <Text variant="rowTitle" style={styles.title}>
          {queue.name}
        </Text>
        {!queue.active && <Badge label={t('skills.inactive')} />}
        {queue.waiting > 0 && queue.agentsOnline === 0 && (
          <Badge
            tone="warning"
            icon="warning-outline"
            label={t('queues.unstaffed')}
          />
        )}
      </View>
      <View style={styles.figures}>
        {figures.map(([label, value]) => (
          <View key={label} accessible style={styles.figure}>
            <Text variant="meta" color="secondary">
              {label}
            </Text>
            <Text variant="title" tabular>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function QueueFigures(): ReactElement {
  const { t } = useTranslation('directory');
  const now = useNow();
  return (
    <PagedList
      query={useQueueStatistics(now)}
      keyOf={({ skillId }) => skillId}
      renderRow={queue => <QueueRow queue={queue} now={now} />}
      empty={{
        icon: 'pricetags-outline',
        title: t('skills.empty'),
        hint: t('skills.emptyHint'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  name: {
    flexGrow: 2,
    flexBasis: 140,
    alignItems: 'flex-start',
    gap: space.xs,
  },
  title: { maxWidth: '100%' },
  figures: {
    flexGrow: 6,
    flexShrink: 1,
    flexBasis: 480,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.lg,
  },
  figure: { flexGrow: 1, gap: 2 },
});
