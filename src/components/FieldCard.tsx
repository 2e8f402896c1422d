import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Card } from './Card';

interface FieldCardProps {
  /** A row above the fields, such as the switch that prints them. */
  header?: ReactNode;
  children: ReactNode;
}

export function FieldCard({ header, children }: FieldCardProps) {
  return (
    <Card contentStyle={styles.card}>
      {header}
      <View style={[styles.fields, header ? styles.belowHeader : null]}>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  fields: { gap: 16, padding: spacing.cardPadding },
  belowHeader: { paddingTop: 4 },
});
