import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HelpScreen } from '../screens/help/HelpScreen';
import { useAppTheme } from '../theme';
import { getTabOptions } from './tabOptions';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParamList>();

export function BottomTabs() {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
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
  // The negative margin gives "Control Panel" the item's padding on a 320-point screen.
  label: { fontSize: 12, lineHeight: 16, marginHorizontal: -5, maxWidth: 96 },
});
