import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, radius, sizes, space, type } from '../../theme';
import { Labelled, type LabelledProps } from './Labelled';

type Props = TextInputProps & LabelledProps & { ref?: Ref<TextInput> };

export function Field({
  label,
  labelHidden,
  error,
  hint,
  containerStyle,
  style,
  ...props
}: Props): ReactElement {
  return (
    <Labelled
      label={label}
      labelHidden={labelHidden}
      error={error}
      hint={hint}
      containerStyle={containerStyle}
    >
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...props}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  input: {
    ...type.body,
    color: colors.text,
    backgroundColor: colors.surface,
    minHeight: sizes.touch,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
  },
  multiline: { minHeight: 110, verticalAlign: 'top' },
  invalid: { borderColor: colors.danger },
});
