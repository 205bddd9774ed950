import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { strayTaps } from '../../../client/doubleTap';

/** Takes the second half of a double tap for itself, if the first put something else under it. */
export function TapGuard({ children }: { children: ReactNode }): ReactElement {
  const [isStray] = useState(strayTaps);
  return (
    <View
      style={styles.fill}
      onStartShouldSetResponderCapture={({ nativeEvent }) => {
        const { timestamp: time, pageX: x, pageY: y, target } = nativeEvent;
        return isStray({ time, x, y, on: [target] });
      }}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
