import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Button, Skeleton, SkeletonBlock, Text } from '../../../components';
import { useImage } from '../../../hooks/useUploads';
import { radius, useAppTheme } from '../../../theme';

export const TILE_HEIGHT = 72;

/** Shows an upload on white, as it prints, so that a dark transparent logo is visible in dark mode. */
export function ImageTile({ url, label }: { url: string; label: string }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const imageQuery = useImage(url);

  if (imageQuery.data) {
    return (
      <View
        style={[
          styles.tile,
          { backgroundColor: colors.paper, borderColor: colors.border },
        ]}
      >
        <Image
          accessible
          role="img"
          aria-label={label}
          source={{ uri: imageQuery.data.data_uri }}
          resizeMode="contain"
          style={styles.image}
        />
      </View>
    );
  }
  if (imageQuery.isFetching) {
    return (
      <Skeleton>
        <SkeletonBlock height={TILE_HEIGHT} borderRadius={radius.control} />
      </Skeleton>
    );
  }
  return (
    <View style={[styles.tile, styles.failure, { borderColor: colors.border }]}>
      <Text variant="caption" color="secondaryText" style={styles.message}>
        {t('controlPanel.images.loadFailed')}
      </Text>
      <Button
        variant="text"
        label={t('common.retry')}
        disabled={imageQuery.isPaused}
        onPress={imageQuery.refetch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: TILE_HEIGHT,
    padding: 8,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  image: { flex: 1 },
  failure: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1, marginLeft: 4 },
});
