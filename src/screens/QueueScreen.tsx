import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  CaptureBanner,
  NotificationsBanner,
} from '../components/devices/PermissionBanners';
import { FollowUps } from '../components/followups/FollowUps';
import { Screen } from '../components/kit';
import { Appointments } from '../components/queue/Appointments';
import { StatusCard } from '../components/queue/StatusCard';
import { WaitingCalls } from '../components/queue/WaitingCalls';
import { useLandscape } from '../hooks';
import { colors } from '../theme';

export function QueueScreen(): ReactElement {
  const landscape = useLandscape();
  return (
    <Screen>
      <CaptureBanner />
      <NotificationsBanner />
      <View style={[styles.panes, landscape && styles.sideBySide]}>
        <View style={landscape ? styles.beside : styles.above}>
          <ScrollView>
            <StatusCard />
            <Appointments />
          </ScrollView>
        </View>
        <View style={styles.panes}>
          <WaitingCalls />
          <FollowUps />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  beside: {
    width: 448,
    borderRightWidth: 1,
    borderRightColor: colors.hairline,
  },
  above: {
    maxHeight: '55%',
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
});
