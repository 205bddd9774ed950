import { BackHandler, Platform } from 'react-native';

/** Android's back button. The newest listener alone hears it. */
export function onBackKey(listener: () => void): (() => void) | undefined {
  if (Platform.OS === 'android') {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        return true;
      },
    );
    return () => subscription.remove();
  }
}

/** A tablet has no history of pages. */
export function interceptBrowserBack(_otherwise: () => void): () => void {
  return () => {};
}

/** A tablet's system does not tell the app of Tab. */
export function onTabKey(_listener: () => void): () => void {
  return () => {};
}

export function keyboardIsOnButton(): boolean {
  return false;
}
