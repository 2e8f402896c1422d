import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName, Text } from '../../../components';
import { i18n } from '../../../i18n';

const FACT_ICONS = {
  class: 'seat-passenger',
  baggage: 'bag-suitcase-outline',
  seat: 'seat-outline',
  meal: 'silverware-fork-knife',
} as const satisfies Record<string, IconName>;

type FactName = keyof typeof FACT_ICONS;

/** A fact that is null or empty is left out. */
export type Facts = Partial<Record<FactName, string | null>>;

export function hasFacts(facts: Facts): boolean {
  return Object.values(facts).some(Boolean);
}

interface FactListProps {
  facts: Facts;
  style?: StyleProp<ViewStyle>;
}

export function FactList({ facts, style }: FactListProps) {
  const names = (Object.keys(facts) as FactName[]).filter(name => facts[name]);
  const description = names
    .map(name => `${i18n.t(`ticketDetail.flights.${name}`)}: ${facts[name]}`)
    .join(', ');
  return (
    <View
      accessible
      role="group"
      aria-label={description}
      style={[styles.facts, style]}
    >
      {names.map(name => (
        <View key={name} style={styles.fact}>
          <Icon name={FACT_ICONS[name]} size={16} />
          <Text variant="footnote" style={styles.value}>
            {facts[name]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 6 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 3, flexShrink: 1 },
  value: { flexShrink: 1, fontWeight: '500' },
});
