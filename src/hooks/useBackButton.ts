import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `active`, Android's back button does this instead of leaving the screen or the app. */
export function useBackButton(active: boolean, onBack: () => void): void {
  const handle = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (active && Platform.OS === 'android') {
      const listener = BackHandler.addEventListener('hardwareBackPress', () =>
        handle(),
      );
      return () => listener.remove();
    }
  }, [active]);
}
