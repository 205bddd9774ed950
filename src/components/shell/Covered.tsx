import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks';
import { selectSeat } from '../../store/selectors';

/** Keeps the screens as they were under a call, out of reach of the keyboard and screen readers. */
export function Covered({ children }: { children: ReactNode }): ReactElement {
  const hidden = useAppSelector(
    state => selectSeat(state) !== null || state.desk.link.status === 'refused',
  );
  // Covering can wait for Accept's first frame. Uncovering cannot, since wrap-up takes the caret.
  const covered = useDeferredValue(hidden) && hidden;
  return (
    <View
      aria-hidden={covered}
      collapsable={false}
      style={[styles.screens, covered && styles.covered]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  covered: Platform.select<object>({
    web: { visibility: 'hidden' },
    default: {},
  }),
});
