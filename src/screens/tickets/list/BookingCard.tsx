import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Card,
  Icon,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../../../components';
import { spacing } from '../../../theme';
import { spellOut } from '../../../utils/spokenText';
import type { BookingRow } from './bookingRows';

const SKELETON_NAME_WIDTHS = ['45%', '60%', '40%', '55%'] as const;

interface BookingCardProps {
  row: BookingRow;
  onPress: () => void;
}

export function BookingCard({ row, onPress }: BookingCardProps) {
  const { t } = useTranslation();
  const { otherPassengerCount } = row;
  const spokenParts = [
    spellOut(row.pnr),
    ...row.badges.map(badge => badge.label),
    row.names,
    otherPassengerCount > 0 &&
      t('tickets.spoken.others', { count: otherPassengerCount }),
    row.spokenRoute,
    row.footnote,
    row.spokenIssued,
  ];
  return (
    <Card
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.card}
      contentStyle={styles.content}
    >
      <View style={styles.line}>
        <View style={styles.identity}>
          <Text variant="title" color="primary" style={styles.pnr}>
            {row.pnr}
          </Text>
          {row.badges.map(badge => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
        <Text
          tabular
          variant="footnote"
          color="secondaryText"
          style={styles.issued}
        >
          {row.issued}
        </Text>
      </View>
      <Text variant="title">
        {row.names}
        {otherPassengerCount > 0 && (
          <Text variant="title" color="secondaryText" style={styles.others}>
            {` +${otherPassengerCount}`}
          </Text>
        )}
      </Text>
      <View style={styles.line}>
        <Icon name="airplane-takeoff" />
        <Text
          variant={row.route ? 'label' : 'body'}
          color={row.route ? 'text' : 'secondaryText'}
          style={styles.route}
        >
          {row.route ?? t('tickets.noFlights')}
        </Text>
        <Text color="secondaryText">{row.footnote}</Text>
      </View>
    </Card>
  );
}

export function BookingSkeleton() {
  return (
    <Skeleton>
      {SKELETON_NAME_WIDTHS.map(nameWidth => (
        <Card key={nameWidth} contentStyle={styles.skeleton}>
          <View style={styles.skeletonLine}>
            <SkeletonBlock width={76} />
            <SkeletonBlock width={48} height={12} />
          </View>
          <SkeletonBlock width={nameWidth} />
          <View style={styles.skeletonLine}>
            <SkeletonBlock width={130} height={12} />
            <SkeletonBlock width={56} height={12} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.page, marginBottom: spacing.cardGap },
  content: { gap: 4, paddingVertical: 13 },
  line: { flexDirection: 'row', gap: 8 },
  identity: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  pnr: { fontWeight: '700', letterSpacing: 0.8 },
  issued: { marginTop: 2 },
  others: { fontWeight: '400' },
  route: { flex: 1 },
  skeleton: { gap: 13 },
  skeletonLine: { flexDirection: 'row', justifyContent: 'space-between' },
});
