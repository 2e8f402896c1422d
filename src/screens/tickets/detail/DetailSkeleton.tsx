import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, SkeletonBlock } from '../../../components';

export function DetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="60%" height={24} />
      <SkeletonBlock width="80%" />
      <Card contentStyle={styles.passenger}>
        <SkeletonBlock width={40} height={40} />
        <View style={styles.passengerLines}>
          <SkeletonBlock width="50%" />
          <SkeletonBlock width="70%" height={10} />
        </View>
      </Card>
      <SkeletonBlock width={72} height={18} />
      <Card large contentStyle={styles.flight}>
        <SkeletonBlock width="50%" />
        <View style={styles.airports}>
          <SkeletonBlock width={72} height={56} borderRadius={8} />
          <SkeletonBlock width={72} height={56} borderRadius={8} />
        </View>
        <SkeletonBlock />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  passenger: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  passengerLines: { flex: 1, gap: 8 },
  flight: { gap: 24 },
  airports: { flexDirection: 'row', justifyContent: 'space-between' },
});
