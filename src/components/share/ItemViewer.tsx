import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { IconButton, Text } from '../kit';
import { ItemBody, type OpenItem } from './ItemBody';

type Props = {
  item: OpenItem;
  subtitle?: string;
  onTurn: (page: number, scroll?: number) => void;
  /** Told whether the item can be seen yet. */
  onDrawn?: (drawn: boolean) => void;
  /** The button that closes it. */
  children: ReactNode;
};

export function ItemViewer({
  item,
  subtitle,
  onTurn,
  onDrawn,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('share');
  const [pages, setPages] = useState(0);
  const page = Math.min(item.page, pages);
  useEffect(() => {
    onDrawn?.(pages > 0);
    return () => onDrawn?.(false);
  }, [onDrawn, pages]);
  return (
    <View style={styles.viewer}>
      <View style={styles.bar}>
        <View style={styles.words}>
          <Text variant="rowTitle" numberOfLines={1}>
            {item.title}
          </Text>
          {subtitle ? (
            <Text variant="meta" color="secondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {item.type === 'link' && (
          <IconButton
            icon="open-outline"
            label={t('viewer.inBrowser')}
            onPress={() => Linking.openURL(item.url)}
          />
        )}
        {children}
      </View>
      <View style={styles.body}>
        <ItemBody item={item} onLoad={setPages} onTurn={onTurn} />
      </View>
      {pages > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-back"
            label={t('viewer.previous')}
            disabled={page === 1}
            onPress={() => onTurn(page - 1)}
          />
          <Text variant="detail" tabular aria-live="polite">
            {t('viewer.page', { page, pages })}
          </Text>
          <IconButton
            icon="chevron-forward"
            label={t('viewer.next')}
            disabled={page === pages}
            onPress={() => onTurn(page + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  body: {
    flex: 1,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
