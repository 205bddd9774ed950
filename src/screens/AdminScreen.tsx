import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { serverUrl } from '../api/client';
import { AgentsTab } from '../components/admin/AgentsTab';
import { QueuesTab } from '../components/admin/QueuesTab';
import { SkillsTab } from '../components/admin/SkillsTab';
import { CopyRow } from '../components/CopyRow';
import { Button, Header, Screen } from '../components/kit';
import { ContentTab } from '../components/library/ContentTab';
import { OrganisationTab } from '../components/organisation/OrganisationTab';
import { ReportsTab } from '../components/reports/ReportsTab';
import { useMe } from '../hooks';
import { tabLayout } from '../navigation/tabLayout';
import { topTabKeyboard, topTabOptions } from '../navigation/topTabs';

const tabs = [
  ['Skills', SkillsTab],
  ['Agents', AgentsTab],
  ['Content', ContentTab],
  ['Queues', QueuesTab],
  ['Reports', ReportsTab],
  ['Organisation', OrganisationTab],
] as const;

const Tabs = createMaterialTopTabNavigator();

export function AdminScreen(): ReactElement {
  const { t } = useTranslation(['directory', 'links']);
  const navigation = useNavigation();
  const { organisation } = useMe();
  return (
    <Screen>
      <Header title={t('admin.title')} subtitle={organisation.name}>
        <Button
          variant="secondary"
          icon="link-outline"
          label={t('links:title')}
          onPress={() => navigation.navigate('Links')}
        />
      </Header>
      <CopyRow
        label={t('admin.link')}
        value={`${serverUrl()}/join/${organisation.slug}`}
        copyLabel={t('admin.copyLink')}
      />
      <Tabs.Navigator
        {...topTabKeyboard}
        initialRouteName="Queues"
        screenLayout={tabLayout}
        screenOptions={topTabOptions}
      >
        {tabs.map(([name, component]) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            options={{ title: t(`admin.tabs.${name}`) }}
          />
        ))}
      </Tabs.Navigator>
    </Screen>
  );
}
