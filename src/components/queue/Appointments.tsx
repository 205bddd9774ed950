import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLinksInfiniteQuery } from '../../api/links';
import { useAppSelector, useNow, useServerEvent } from '../../hooks';
import { selectOnline } from '../../store/selectors';
import { space } from '../../theme';
import { factLine } from '../../utils/factLine';
import { formatTime } from '../../utils/formatTime';
import { Badge, Button, ErrorBanner, ListRow, Text } from '../kit';

/** The agent's own appointments to come. Without any, it takes no room. */
export function Appointments(): ReactElement {
  const { t } = useTranslation('caller', { keyPrefix: 'appointments' });
  const now = useNow();
  const online = useAppSelector(selectOnline);
  const query = useLinksInfiniteQuery('appointments');
  useServerEvent('appointments.changed', () => query.refetch());
  const coming = (query.data?.pages ?? [])
    .flatMap(page => page.items)
    .filter(({ expiresAt }) => expiresAt > now);
  if (coming.length === 0) {
    return (
      <ErrorBanner error={online && query.error} onRetry={query.refetch} />
    );
  }
  return (
    <View role="group" aria-label={t('title')}>
      <Text variant="rowTitle" role="heading" style={styles.title}>
        {t('title')}
      </Text>
      {coming.map(({ id, name, startsAt, skillName, checkedIn }) => (
        <ListRow
          key={id}
          icon="calendar-outline"
          title={name}
          subtitle={factLine([formatTime(startsAt ?? now, now), skillName])}
          trailing={
            checkedIn && (
              <Badge tone="good" icon="checkmark" label={t('checkedIn')} />
            )
          }
        />
      ))}
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t('more')}
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
          style={styles.more}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  more: { margin: space.lg },
});
