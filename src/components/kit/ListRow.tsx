import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  subtitle?: string;
  /** A third line, such as the start of a note. */
  snippet?: string;
  icon?: IconName;
  /** Facts at the end of the row, which are part of what is tapped. */
  trailing?: ReactNode;
  /** For a narrow window: `trailing` goes below the words, and the title wraps. */
  stacked?: boolean;
  /** Buttons, which stand outside what is tapped. */
  actions?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
};

export function ListRow({
  title,
  subtitle,
  snippet,
  icon,
  trailing,
  stacked,
  actions,
  onPress,
  disabled,
}: Props): ReactElement {
  const content = (
    <>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={18} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="rowTitle" numberOfLines={stacked ? undefined : 1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" color="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {snippet ? (
          <Text variant="label" color="label" numberOfLines={1}>
            {snippet}
          </Text>
        ) : null}
        {stacked && <View style={styles.below}>{trailing}</View>}
      </View>
      {!stacked && trailing}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} disabled={disabled} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  content: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  icon: {
    width: 36,
    height: 36,
    borderRadius: radius.full,
    backgroundColor: colors.divider,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1, gap: 2 },
  below: { marginTop: space.xs },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.lg,
  },
});
