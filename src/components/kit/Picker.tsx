import { Picker as NativePicker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space, type } from '../../theme';
import { Labelled, type LabelledProps } from './Labelled';

export type Option<Value> = { value: Value; label: string };

type Props<Value> = LabelledProps & {
  value: Value | null;
  options: readonly Option<Value>[];
  onChange: (value: Value) => void;
  /** Shown until something is chosen. */
  placeholder?: string;
};

export function Picker<Value extends string>({
  value,
  options,
  onChange,
  placeholder,
  ...labelled
}: Props<Value>): ReactElement {
  return (
    <Labelled {...labelled}>
      <View style={[styles.frame, Boolean(labelled.error) && styles.invalid]}>
        <NativePicker<Value | ''>
          aria-label={labelled.label}
          accessibilityLabel={labelled.label}
          mode="dropdown"
          selectedValue={value ?? ''}
          onValueChange={chosen => chosen !== '' && onChange(chosen)}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {[
            ...(value === null ? [{ value: '', label: placeholder }] : []),
            ...options,
          ].map(option => (
            <NativePicker.Item
              key={option.value}
              value={option.value}
              label={option.label}
            />
          ))}
        </NativePicker>
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  frame: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    ...Platform.select({ web: { paddingRight: space.sm } }),
  },
  invalid: { borderColor: colors.danger },
  picker: {
    color: colors.text,
    ...Platform.select({
      web: {
        ...type.body,
        minHeight: sizes.touch - 2,
        paddingHorizontal: space.sm,
        borderWidth: 0,
        borderRadius: radius.control,
        backgroundColor: colors.surface,
      },
    }),
  },
  wheel: { ...type.body, color: colors.text, height: 3 * sizes.touch },
});
