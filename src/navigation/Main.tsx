import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Icon } from '../components/kit';
import { useAppSelector } from '../hooks';
import { AdminScreen } from '../platform/deferred';
import { SettingsScreen } from '../screens/SettingsScreen';
import { selectMe } from '../store/selectors';
import { colors, type } from '../theme';
import { Home } from './Home';
import type { MainTabs } from './routes';
import { tabLayout } from './tabLayout';

const Tabs = createBottomTabNavigator<MainTabs>();

const icons = {
  Home: 'home',
  Admin: 'stats-chart',
  Settings: 'settings',
} as const;

function optionsOf({
  route: { name },
}: {
  route: { name: keyof MainTabs };
}): BottomTabNavigationOptions {
  const title = t(`tabs.${name}`, { ns: 'desk' });
  return {
    title,
    headerShown: false,
    tabBarAccessibilityLabel: title,
    tabBarActiveTintColor: colors.ink,
    tabBarInactiveTintColor: colors.secondary,
    tabBarLabelPosition: 'beside-icon',
    tabBarLabelStyle: type.rowTitle,
    tabBarStyle: { elevation: 0 },
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icons[name] : `${icons[name]}-outline`}
        color={focused ? 'ink' : 'secondary'}
      />
    ),
  };
}

export function Main(): ReactElement {
  const isSupervisor = useAppSelector(
    state => selectMe(state)?.role === 'supervisor',
  );
  return (
    <Tabs.Navigator screenLayout={tabLayout} screenOptions={optionsOf}>
      <Tabs.Screen name="Home" component={Home} />
      {isSupervisor && <Tabs.Screen name="Admin" component={AdminScreen} />}
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
