import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../theme';
import { CopyButton } from './CopyButton';
import { Text } from './kit';

type Props = { label: string; value: string; copyLabel: string };

export function CopyRow({ label, value, copyLabel }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="label" color="secondary">
          {label}
        </Text>
        <Text selectable>{value}</Text>
      </View>
      <CopyButton value={value} accessibilityLabel={copyLabel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.raised,
  },
  words: { flex: 1 },
});
