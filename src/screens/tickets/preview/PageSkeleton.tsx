import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../../components';
import { spacing, useAppTheme } from '../../../theme';

const A4_ASPECT_RATIO = 210 / 297;

export function PageSkeleton() {
  const { colors, isDark } = useAppTheme();
  const backgroundColor = isDark ? colors.background : colors.fill;
  return (
    <View style={[styles.backdrop, { backgroundColor }]}>
      <View style={[styles.page, { backgroundColor: colors.surface }]}>
        <Skeleton>
          <SkeletonBlock width="45%" height={20} />
          <SkeletonBlock width="65%" height={8} />
          <SkeletonBlock height={44} borderRadius={4} />
          <SkeletonBlock height={76} borderRadius={4} />
          <SkeletonBlock height={76} borderRadius={4} />
          <SkeletonBlock width="55%" height={8} />
        </Skeleton>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, padding: spacing.page, overflow: 'hidden' },
  page: { aspectRatio: A4_ASPECT_RATIO, padding: spacing.page },
});
