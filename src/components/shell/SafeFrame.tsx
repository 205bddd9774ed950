import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors } from '../../theme';

/** Clears the status bar and the sides. Tab bars and forms clear the bottom themselves. */
export function SafeFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.frame}>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.surface },
});
