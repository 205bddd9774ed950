import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../hooks';
import { toastHidden } from '../store/toast';
import { colors, radius, space } from '../theme';
import { Text } from './kit';

const SHOWN_MS = 4000;

/** At the top, where neither the keyboard nor the Incoming sheet covers it. */
export function Toast(): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.text);
      const timer = setTimeout(() => dispatch(toastHidden()), SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [dispatch, toast]);

  return (
    <View role="status" style={[styles.place, { top: top + space.sm }]}>
      {toast && (
        <View style={styles.toast}>
          <Text variant="rowTitle" color="onInk">
            {toast.text}
          </Text>
        </View>
      )}
    </View>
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
