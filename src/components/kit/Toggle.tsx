import type { ReactElement } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';
import { colors, sizes, space } from '../../theme';
import { Text } from './Text';

type Props = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

// The browser's switch is small, and turns teal unless told otherwise.
const webThumb = Platform.select({
  web: { activeThumbColor: colors.surface, style: { width: 48, height: 28 } },
});

export function Toggle({
  label,
  hint,
  value,
  onChange,
  disabled,
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="rowTitle">{label}</Text>
        {hint ? (
          <Text variant="label" color="secondary">
            {hint}
          </Text>
        ) : null}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        hitSlop={space.md}
        trackColor={{
          false: colors.faint,
          true: colors.ink,
        }}
        thumbColor={colors.surface}
        {...webThumb}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
