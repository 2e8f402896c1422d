import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function BadgeLine({ children }: { children: ReactNode }) {
  return <View style={styles.badges}>{children}</View>;
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
