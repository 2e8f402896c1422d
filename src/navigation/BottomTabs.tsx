import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HelpScreen } from '../screens/help/HelpScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { TicketListScreen } from '../screens/tickets/list/TicketListScreen';
import { getTabOptions } from './tabOptions';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParamList>();

export function BottomTabs() {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      <Tab.Screen
        name="Tickets"
        component={TicketListScreen}
        options={getTabOptions('tickets')}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={getTabOptions('profile')}
      />
      <Tab.Screen
        name="Help"
        component={HelpScreen}
        options={getTabOptions('help')}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, elevation: 0 },
});
