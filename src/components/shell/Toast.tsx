import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../../hooks';
import { KeyboardStickyView } from '../../platform/input/keyboard';
import { selectOffer, selectSeat } from '../../store/selectors';
import { toastHidden } from '../../store/toast';
import { colors, radius, space } from '../../theme';
import { Text } from '../kit';

const SHOWN_MS = 4000;
const ABOVE_TABS = 72;

/** Above the tabs or the keyboard. In a call it moves to the top, clear of the buttons. */
export function Toast(): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast);
  const { top, bottom } = useSafeAreaInsets();
  const atTop = useAppSelector(
    state => (selectSeat(state) ?? selectOffer(state)) !== null,
  );

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.text);
      const timer = setTimeout(() => dispatch(toastHidden()), SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [dispatch, toast]);

  return (
    <KeyboardStickyView
      role="status"
      enabled={!atTop}
      style={[
        styles.place,
        atTop ? { top: top + space.sm } : { bottom: bottom + ABOVE_TABS },
      ]}
    >
      {toast && (
        <View style={styles.toast}>
          <Text variant="rowTitle" color="onInk">
            {toast.text}
          </Text>
        </View>
      )}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 520,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderRadius: radius.bubble,
    backgroundColor: colors.onInkRaised,
  },
});
