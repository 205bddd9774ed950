import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { inertIf } from '../platform/input/focus';

type Props = { children: ReactNode };

function TabPage({ children }: Props): ReactElement {
  const focused = useIsFocused();
  return (
    <View {...inertIf(!focused)} style={styles.page}>
      {children}
    </View>
  );
}

/** Every tab navigator's `screenLayout`. A tab that was visited stays mounted, Delete buttons and all. */
export function tabLayout({ children }: Props): ReactElement {
  return <TabPage>{children}</TabPage>;
}

const styles = StyleSheet.create({ page: { flex: 1 } });
