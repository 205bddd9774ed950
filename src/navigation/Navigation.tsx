import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactElement, useEffect, useState } from 'react';
import {
  AuditScreen,
  ContactEditScreen,
  LinksScreen,
  PeopleScreen,
} from '../platform/deferred';
import { interceptBrowserBack } from '../platform/input/keys';
import { CallDetailScreen } from '../screens/CallDetailScreen';
import { ConnectionLogScreen } from '../screens/ConnectionLogScreen';
import { WrapUpScreen } from '../screens/WrapUpScreen';
import { colors } from '../theme';
import { Main } from './Main';
import { pushedLayout } from './pushedLayout';
import type { Routes } from './routes';
import { WrapUpOpener } from './WrapUpOpener';

const Stack = createNativeStackNavigator<Routes>();

const theme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.ink,
    background: colors.surface,
    card: colors.surface,
    text: colors.text,
    border: colors.hairline,
    notification: colors.danger,
  },
};

// No screen has an address, so in a browser the tabs must not be links.
const linking = { enabled: false, prefixes: [] };

function RootStack(): ReactElement {
  const [ready, setReady] = useState(false);
  const root = useNavigationContainerRef<Routes>();
  useEffect(
    () => interceptBrowserBack(() => root.canGoBack() && root.goBack()),
    [root],
  );
  return (
    <NavigationContainer
      ref={root}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Main} />
        <Stack.Group screenLayout={pushedLayout}>
          <Stack.Screen
            name="WrapUp"
            component={WrapUpScreen}
            options={{ animation: 'none' }}
          />
          <Stack.Screen name="CallDetail" component={CallDetailScreen} />
          <Stack.Screen name="ContactEdit" component={ContactEditScreen} />
          <Stack.Screen name="Links" component={LinksScreen} />
          <Stack.Screen name="People" component={PeopleScreen} />
          <Stack.Screen name="Audit" component={AuditScreen} />
          <Stack.Screen name="ConnectionLog">
            {({ navigation }) => (
              <ConnectionLogScreen onBack={navigation.goBack} />
            )}
          </Stack.Screen>
        </Stack.Group>
      </Stack.Navigator>
      {ready && <WrapUpOpener />}
    </NavigationContainer>
  );
}

export const Navigation = memo(RootStack);
