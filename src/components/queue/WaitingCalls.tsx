import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CallRequest } from '../../../protocol/queue';
import { useQueueInfiniteQuery } from '../../api/desk';
import { useAppSelector } from '../../hooks';
import { space } from '../../theme';
import { factLine } from '../../utils/factLine';
import { Clock } from '../Clock';
import { Badge, EmptyState, ListRow, PagedList, Text } from '../kit';

type RowProps = { request: CallRequest; actions?: ReactNode };

export function WaitingRow({ request, actions }: RowProps): ReactElement {
  const { t } = useTranslation(['desk', 'call']);
  const { channel, priority } = request;
  const facts = [
    request.skillName,
    t(`call:channel.${channel}`),
    priority === 0 && t('queue.priority.normal'),
  ];
  return (
    <ListRow
      icon={channel === 'web' ? 'globe-outline' : 'phone-portrait-outline'}
      title={request.customerName}
      subtitle={factLine(facts)}
      actions={actions}
      trailing={
        <>
          {request.state === 'offered' && (
            <Badge tone="good" icon="call" label={t('queue.ringing')} />
          )}
          {request.disconnected && (
            <Badge
              icon="cloud-offline-outline"
              label={t('queue.disconnected')}
            />
          )}
          {priority > 0 && (
            <Badge
              tone="warning"
              icon="flag"
              label={t('queue.priority.raised', { priority })}
            />
          )}
          <Clock
            since={request.queuedAt ?? request.createdAt}
            variant="rowTitle"
            style={styles.wait}
          />
        </>
      }
    />
  );
}

export function WaitingCalls(): ReactElement {
  const { t } = useTranslation('desk');
  const query = useQueueInfiniteQuery();
  // A queue that is no longer live would show callers who have gone.
  const stale = useAppSelector(
    state => state.desk.link.status === 'reconnecting',
  );
  return (
    <View style={styles.pane}>
      <Text variant="rowTitle" role="heading" style={styles.title}>
        {t('queue.title')}
      </Text>
      {stale ? (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('queue.offline')}
          hint={t('queue.offlineHint')}
        />
      ) : (
        <PagedList
          query={query}
          keyOf={request => request.id}
          renderRow={request => <WaitingRow request={request} />}
          empty={{
            icon: 'people-outline',
            title: t('queue.empty'),
            hint: t('queue.emptyHint'),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  title: { padding: space.lg, paddingBottom: space.sm },
  wait: { minWidth: 48, textAlign: 'right' },
});
