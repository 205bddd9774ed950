import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAwareScrollView } from '../../platform/input/keyboard';
import { colors, sizes, space } from '../../theme';

type Props = { children: ReactNode };

/** A screen's ground. The root already keeps it clear of the status bar and the sides. */
export function Screen({ children }: Props): ReactElement {
  return <View style={styles.screen}>{children}</View>;
}

/** A column of readable width that keeps the focused field above the keyboard. */
export function FormScroll({ children }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={space.xxl}
      keyboardShouldPersistTaps="handled"
    >
      <View style={[styles.column, { paddingBottom: bottom + space.xl }]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  column: {
    width: '100%',
    maxWidth: sizes.form,
    alignSelf: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.xl,
  },
});
