import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components';

export function FieldCard({ children }: { children: ReactNode }) {
  return <Card contentStyle={styles.fields}>{children}</Card>;
}

const styles = StyleSheet.create({
  fields: { gap: 16 },
});
