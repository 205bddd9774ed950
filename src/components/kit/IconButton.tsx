import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outlined' | 'filled';
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  disabled,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.plain, styles[variant]]}
    >
      <Icon
        name={icon}
        size={22}
        color={variant === 'filled' ? 'onInk' : 'ink'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plain: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { borderWidth: 1, borderColor: colors.inputBorder },
  filled: { backgroundColor: colors.ink },
});
