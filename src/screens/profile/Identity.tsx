import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Text } from '../../components';
import type { User } from '../../services/api/types';
import { BadgeLine } from './BadgeLine';

interface IdentityProps {
  user: User;
  /** Badges. */
  children: ReactNode;
}

export function Identity({ user, children }: IdentityProps) {
  return (
    <View style={styles.identity}>
      <Avatar
        name={user.display_name}
        size={56}
        tone={user.active ? 'primary' : 'neutral'}
      />
      <View style={styles.text}>
        <Text variant="section">{user.display_name}</Text>
        <Text selectable color="secondaryText">
          {user.email}
        </Text>
        <BadgeLine>{children}</BadgeLine>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1 },
});
