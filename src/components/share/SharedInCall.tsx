import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { deleteShared, useSharedQuery } from '../../api/content';
import { useMe } from '../../hooks';
import { ItemViewer } from '../../platform/deferred';
import { colors, radius, space } from '../../theme';
import { Button, ErrorBanner, Text } from '../kit';
import { Deletion } from './Deletion';
import { SharedRow } from './ItemRows';

type Props = { sessionId: string };

const VIEWER_HEIGHT = 560;

/** What a past call shared, for Call Detail. It draws nothing if there was nothing. */
export function SharedInCall({ sessionId }: Props): ReactElement {
  const { t } = useTranslation(['share', 'common']);
  const { role } = useMe();
  const { currentData: items = [], error, refetch } = useSharedQuery(sessionId);
  const [open, setOpen] = useState<{ id: string; page: number } | null>(null);

  if (items.length === 0) {
    return <ErrorBanner error={error} onRetry={refetch} />;
  }
  return (
    <View style={styles.section}>
      <Text variant="label" color="label" role="heading">
        {t('sharedInCall')}
      </Text>
      <View style={styles.card}>
        {items.map(item =>
          item.id === open?.id ? (
            <View key={item.id} style={styles.viewer}>
              <ItemViewer
                item={{ ...item, ...open }}
                onTurn={page => setOpen({ id: item.id, page })}
              >
                <Button
                  variant="secondary"
                  label={t('common:close')}
                  onPress={() => setOpen(null)}
                />
              </ItemViewer>
            </View>
          ) : (
            <SharedRow
              key={item.id}
              item={item}
              onOpen={() => setOpen({ id: item.id, page: 1 })}
            >
              {role === 'supervisor' && !item.contentId && (
                <Deletion
                  title={item.title}
                  message={t('deleteSharedMessage')}
                  remove={() => deleteShared(item.id)}
                />
              )}
            </SharedRow>
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs },
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
  },
  viewer: {
    height: VIEWER_HEIGHT,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
});
