import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle-outline" size={16} color="error" />
      <Text variant="caption" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 5 },
  message: { flex: 1 },
});
