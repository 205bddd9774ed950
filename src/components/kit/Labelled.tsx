import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { errorText } from '../../i18n';
import { isErrorCode } from '../../../protocol/errors';
import { Text } from './Text';

export type LabelledProps = {
  label: string;
  /** Where a heading just above already says it. */
  labelHidden?: boolean;
  /** A text, or the error code that a schema gave. */
  error?: string | false | null;
  hint?: string;
  containerStyle?: StyleProp<ViewStyle>;
};

/** A form control with its label above, and its error or hint below. */
export function Labelled({
  label,
  labelHidden,
  error,
  hint,
  containerStyle,
  children,
}: LabelledProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.labelled, containerStyle]}>
      {!labelHidden && (
        <Text variant="label" color="label" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text variant="label" color="danger" role="alert">
          {isErrorCode(error) ? errorText({ code: error }) : error}
        </Text>
      ) : null}
      {hint ? (
        <Text variant="meta" color="secondary" tabular>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ labelled: { gap: 6 } });
