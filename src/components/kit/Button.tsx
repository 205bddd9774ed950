import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { colors, radius, sizes, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const labelColors = {
  primary: 'onInk',
  secondary: 'ink',
  good: 'onInk',
  danger: 'onInk',
  text: 'ink',
  dangerText: 'dangerText',
} as const;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof labelColors;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** For a label that is not enough alone, such as "Call" on each row of a list. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  accessibilityLabel = label,
  style,
}: Props): ReactElement {
  const color = labelColors[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text variant="rowTitle" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.ink },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  good: { backgroundColor: colors.good },
  danger: { backgroundColor: colors.danger },
  text: { paddingHorizontal: space.sm },
  dangerText: { paddingHorizontal: space.sm },
});
