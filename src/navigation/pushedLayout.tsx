import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFocusWhile } from '../platform/input/focus';

type Props = { children: ReactElement };

function Pushed({ children }: Props): ReactElement {
  const screen = useFocusWhile(true);
  return (
    <View ref={screen} role="main" style={styles.fill}>
      {children}
    </View>
  );
}

/** A screen that opens over the tabs takes the focus, and Back returns it to the row that was pressed. */
export function pushedLayout({ children }: Props): ReactElement {
  return <Pushed>{children}</Pushed>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
