import type { MaterialTopTabNavigationOptions } from '@react-navigation/material-top-tabs';
import { Keyboard, Platform } from 'react-native';
import { colors, space, type } from '../theme';

/** The look of every row of top tabs. A tab loads when it is first opened. */
export const topTabOptions: MaterialTopTabNavigationOptions = {
  lazy: true,
  // A slide would pass through tabs that are still empty, and a mouse drags to select text.
  animationEnabled: false,
  swipeEnabled: Platform.OS !== 'web',
  tabBarScrollEnabled: true,
  tabBarActiveTintColor: colors.ink,
  tabBarInactiveTintColor: colors.secondary,
  tabBarLabelStyle: { ...type.rowTitle, margin: 0 },
  tabBarItemStyle: { width: 112, paddingHorizontal: space.sm },
  tabBarIndicatorStyle: { backgroundColor: colors.ink },
  tabBarStyle: {
    elevation: 0,
    boxShadow: 'none',
    shadowOpacity: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
};

/** Left to itself a row also drops the keyboard when a screen opens over it, and with it wrap-up's caret. */
export const topTabKeyboard = {
  keyboardDismissMode: 'on-drag',
  screenListeners: { tabPress: () => Keyboard.dismiss() },
} as const;
