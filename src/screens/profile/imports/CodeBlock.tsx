import { Platform, StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { radius, useAppTheme } from '../../../theme';

/** Selectable text that the user passes on character by character. */
export function CodeBlock({ text }: { text: string }) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.block, { backgroundColor: colors.fill }]}>
      <Text selectable style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { padding: 12, borderRadius: radius.control },
  text: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
