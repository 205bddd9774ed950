import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Actions, at the right. */
  children?: ReactNode;
};

export function Header({
  title,
  subtitle,
  onBack,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, onBack && styles.withBack]}>
      {onBack && (
        <IconButton icon="chevron-back" label={t('back')} onPress={onBack} />
      )}
      <View style={styles.words}>
        <Text variant="title" role="heading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  withBack: { paddingLeft: space.xs, gap: space.xs },
  words: { flex: 1 },
});
