import { PortalProvider } from '@gorhom/portal';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashBoundary } from './src/components/CrashBoundary';
import { Loading } from './src/components/kit';
import { SafeFrame } from './src/components/shell/SafeFrame';
import { Toast } from './src/components/shell/Toast';
import { useAppDispatch, useAppSelector } from './src/hooks';
import { Workstation } from './src/platform/deferred';
import { KeyboardProvider } from './src/platform/input/keyboard';
import './src/i18n';
import { GestureRoot } from './src/platform/views/GestureRoot';
import { SystemBars } from './src/platform/views/SystemBars';
import { TapGuard } from './src/platform/views/TapGuard';
import { SignInScreen } from './src/screens/SignInScreen';
import { createStore } from './src/store';
import { restoreSignIn } from './src/store/auth';
import { colors } from './src/theme';

function Gate(): ReactElement {
  const dispatch = useAppDispatch();
  const phase = useAppSelector(state => state.auth.phase);
  useEffect(() => {
    void dispatch(restoreSignIn());
  }, [dispatch]);

  if (phase === 'signedIn') {
    return <Workstation />;
  }
  return (
    <SafeFrame>
      <SystemBars hidden={false} overDark={false} />
      {phase === 'restoring' ? <Loading /> : <SignInScreen />}
    </SafeFrame>
  );
}

export default function App(): ReactElement {
  const [store] = useState(createStore);
  return (
    <GestureRoot style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <Provider store={store}>
            <PortalProvider>
              <CrashBoundary>
                <TapGuard>
                  <Gate />
                </TapGuard>
              </CrashBoundary>
              <Toast />
            </PortalProvider>
          </Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.surface },
});
