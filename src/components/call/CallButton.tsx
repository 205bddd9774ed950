import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Icon, type IconName, Text, Touchable } from '../kit';

const MOST_SHOWN = 99;

type Props = {
  icon: IconName;
  caption: string;
  /** Where the caption is short for it. */
  label?: string;
  look?: 'plain' | 'on' | 'hangUp';
  expanded?: boolean;
  badge?: number | boolean;
  disabled?: boolean;
  onPress: () => void;
};

export function CallButton({
  icon,
  caption,
  label = caption,
  look = 'plain',
  expanded,
  badge,
  disabled,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-expanded={expanded}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    >
      <View style={[styles.disc, styles[look]]}>
        <Icon name={icon} size={22} color={look === 'on' ? 'ink' : 'onInk'} />
      </View>
      <Text
        variant="meta"
        color="onInkSecondary"
        numberOfLines={2}
        style={styles.caption}
      >
        {caption}
      </Text>
      {badge === true && <View style={styles.dot} />}
      {typeof badge === 'number' && badge > 0 && (
        <View style={styles.count}>
          <Text variant="badge" color="onInk">
            {Math.min(badge, MOST_SHOWN)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    // Seven fit a row in a window as narrow as a phone. A long caption takes more.
    minWidth: 53,
    maxWidth: 76,
    alignItems: 'center',
    gap: space.xs,
  },
  disc: {
    width: 48,
    height: 48,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: { backgroundColor: colors.onInkRaised },
  on: { backgroundColor: colors.surface },
  // A handset on its side is the sign for hanging up.
  hangUp: { backgroundColor: colors.danger, transform: [{ rotate: '135deg' }] },
  caption: { textAlign: 'center' },
  dot: {
    position: 'absolute',
    top: 0,
    left: '50%',
    marginLeft: 12,
    width: 12,
    height: 12,
    borderRadius: radius.full,
    backgroundColor: colors.onInkGood,
  },
  count: {
    position: 'absolute',
    top: -4,
    left: '50%',
    marginLeft: 10,
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    alignItems: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.danger,
  },
});
