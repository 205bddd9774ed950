import { type ReactElement, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';
import { useAppSelector } from '../../hooks';
import { ConnectionContext } from '../../hooks/useConnection';
import { Navigation } from '../../navigation/Navigation';
import { ElsewhereScreen } from '../../screens/ElsewhereScreen';
import type { AppStore } from '../../store';
import { connectionFor, openDesk } from '../../store/effects';
import { CallLayer } from '../call/CallLayer';
import { CrashBoundary } from '../CrashBoundary';
import { DialogLayer } from '../kit';
import { HelpRequests } from '../supervision/HelpRequests';
import { Covered } from './Covered';
import { SafeFrame } from './SafeFrame';
import { StatusBanners } from './StatusBanners';

/** All that a signed-in agent sees: the screens, and over them the stage with its call. */
export function Workstation(): ReactElement {
  const store = useStore() as AppStore;
  const [connection] = useState(() => connectionFor(store));
  useLayoutEffect(() => openDesk(store, connection), [store, connection]);
  const link = useAppSelector(state => state.desk.link);

  return (
    <ConnectionContext value={connection}>
      <Covered>
        <DialogLayer>
          <SafeFrame>
            <CrashBoundary>
              <StatusBanners />
              <HelpRequests />
              <Navigation />
            </CrashBoundary>
          </SafeFrame>
        </DialogLayer>
      </Covered>
      <CallLayer />
      {link.status === 'refused' && (
        <View style={StyleSheet.absoluteFill}>
          <ElsewhereScreen inCall={link.code === 'in_call_elsewhere'} />
        </View>
      )}
    </ConnectionContext>
  );
}
