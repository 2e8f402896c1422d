import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMe } from '../hooks/useMe';
import { ControlPanelScreen } from '../screens/control-panel/ControlPanelScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { TicketListScreen } from '../screens/tickets/list/TicketListScreen';
import { type TabGuard, TabGuardContext } from './tabGuard';
import { getTabOptions } from './tabOptions';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParamList>();

export function BottomTabs() {
  const insets = useSafeAreaInsets();
  const isAdministrator = useMe().user.role === 'admin';
  const guardRef = useRef<TabGuard>(null);
  return (
    <TabGuardContext value={guardRef}>
      <Tab.Navigator
        screenListeners={({ navigation, route }) => ({
          tabPress(event) {
            if (guardRef.current && !navigation.isFocused()) {
              event.preventDefault();
              guardRef.current(() => navigation.jumpTo(route.name));
            }
          },
        })}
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
        {isAdministrator && (
          <Tab.Screen
            name="ControlPanel"
            component={ControlPanelScreen}
            options={getTabOptions('controlPanel')}
          />
        )}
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
    </TabGuardContext>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, elevation: 0 },
});
