import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../hooks/useConnectivity';
import { spacing, useAppTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  if (useIsOnline()) {
    return null;
  }
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.warningContainer }]}
    >
      <Icon name="wifi-off" size={18} color="warning" />
      <Text variant="label" color="warning">
        {t('common.offline.banner')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: spacing.page,
    paddingVertical: 12,
  },
});
