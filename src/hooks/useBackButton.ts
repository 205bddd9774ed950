import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useLatest } from './useLatest';

/** While `active`, Android's back button does this instead of leaving the screen or the app. */
export function useBackButton(active: boolean, onBack: () => void): void {
  const latest = useLatest(onBack);
  useEffect(() => {
    if (active && Platform.OS === 'android') {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        latest.current();
        return true;
      });
      return () => listener.remove();
    }
  }, [active, latest]);
}
