import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen, StatusBadge } from '../components/kit';
import { UnsentSaveBanners } from '../components/records/UnsentSaveBanners';
import { useAppSelector } from '../hooks';
import { ContactsScreen } from '../platform/deferred';
import { QueueScreen } from '../screens/QueueScreen';
import { RecentScreen } from '../screens/RecentScreen';
import { selectMe, selectStatus } from '../store/selectors';
import type { HomeTabs } from './routes';
import { tabLayout } from './tabLayout';
import { topTabKeyboard, topTabOptions } from './topTabs';

const Tabs = createMaterialTopTabNavigator<HomeTabs>();

function HomeHeader(): ReactElement | null {
  const me = useAppSelector(selectMe);
  const status = useAppSelector(selectStatus);
  return (
    me && (
      <Header title={me.displayName} subtitle={me.organisation.name}>
        <StatusBadge status={status} />
      </Header>
    )
  );
}

export function Home(): ReactElement {
  const { t } = useTranslation('desk');
  return (
    <Screen>
      <HomeHeader />
      <UnsentSaveBanners />
      <Tabs.Navigator
        {...topTabKeyboard}
        screenLayout={tabLayout}
        screenOptions={({ route }) => ({
          ...topTabOptions,
          title: t(`tabs.${route.name}`),
        })}
      >
        <Tabs.Screen name="Queue" component={QueueScreen} />
        <Tabs.Screen name="Recent" component={RecentScreen} />
        <Tabs.Screen name="Contacts" component={ContactsScreen} />
      </Tabs.Navigator>
    </Screen>
  );
}
