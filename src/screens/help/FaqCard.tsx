import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import {
  Card,
  Icon,
  Skeleton,
  SkeletonBlock,
  Text,
  Touchable,
} from '../../components';
import type { Faq } from '../../services/api/types';
import { spacing, TRANSITION_DURATION_MS } from '../../theme';

interface FaqCardProps {
  entry: Faq;
  isExpanded: boolean;
  onToggle: () => void;
}

export function FaqCard({ entry, isExpanded, onToggle }: FaqCardProps) {
  return (
    <Card style={styles.card} contentStyle={styles.content}>
      <Touchable
        aria-label={entry.question}
        aria-expanded={isExpanded}
        onPress={onToggle}
        contentStyle={styles.header}
      >
        <Text
          variant="title"
          color={isExpanded ? 'primary' : 'text'}
          style={styles.question}
        >
          {entry.question}
        </Text>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          color={isExpanded ? 'primary' : 'secondaryText'}
        />
      </Touchable>
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(TRANSITION_DURATION_MS)}>
          <Text selectable color="secondaryText" style={styles.answer}>
            {entry.answer}
          </Text>
        </Animated.View>
      )}
    </Card>
  );
}

const SKELETON_WIDTHS = ['55%', '75%', '65%', '80%'] as const;

export function FaqSkeleton() {
  return (
    <Skeleton>
      {SKELETON_WIDTHS.map(width => (
        <Card key={width} contentStyle={styles.skeleton}>
          <SkeletonBlock width={width} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.page, marginBottom: 8 },
  content: { padding: 0, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: spacing.cardPadding,
  },
  skeleton: { paddingVertical: 19 },
  question: { flex: 1, fontSize: 15 },
  answer: {
    lineHeight: 21,
    paddingHorizontal: spacing.cardPadding,
    paddingBottom: spacing.cardPadding,
  },
});
