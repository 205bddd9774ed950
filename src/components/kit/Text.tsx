import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type ColorName, colors, type } from '../../theme';

type Props = TextProps & {
  variant?: keyof typeof type;
  color?: ColorName;
  /** Digits of one width, so that a running clock does not jitter. */
  tabular?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  tabular,
  style,
  ...props
}: Props): ReactElement {
  return (
    <NativeText
      style={[
        type[variant],
        { color: colors[color] },
        tabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
