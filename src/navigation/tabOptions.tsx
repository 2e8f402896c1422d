import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';

import { Icon, type IconName } from '../components';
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
        color={focused ? 'primary' : 'secondaryText'}
      />
    ),
  };
}
