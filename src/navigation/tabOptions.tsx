import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';

import { Icon, type IconName, Text } from '../components';
import { i18n } from '../i18n';

const TAB_ICONS = {
  tickets: {
    active: 'ticket-confirmation',
    inactive: 'ticket-confirmation-outline',
  },
  controlPanel: { active: 'tune-variant', inactive: 'tune-variant' },
  profile: { active: 'account-circle', inactive: 'account-circle-outline' },
  help: { active: 'help-circle', inactive: 'help-circle-outline' },
} as const satisfies Record<string, Record<string, IconName>>;

function getTabColor(isFocused: boolean) {
  return isFocused ? 'primary' : 'secondaryText';
}

export function getTabOptions(
  tab: keyof typeof TAB_ICONS,
): BottomTabNavigationOptions {
  const title = i18n.t(`common.tabs.${tab}`);
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={TAB_ICONS[tab][focused ? 'active' : 'inactive']}
        size={24}
        color={getTabColor(focused)}
      />
    ),
    // The tab bar has a fixed height; iOS offers its large content viewer instead.
    tabBarLabel: ({ focused }) => (
      <Text
        centered
        allowFontScaling={false}
        variant="caption"
        color={getTabColor(focused)}
        style={styles.label}
      >
        {title}
      </Text>
    ),
  };
}

const styles = StyleSheet.create({
  // The negative margin gives "Control Panel" the item's padding on a 320-point screen.
  label: { marginHorizontal: -5, fontWeight: '500' },
});
