import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IconCircle, type IconName, Text } from '../../components';
import { radius, shadows, spacing, type Tone } from '../../theme';

export function AuthCard({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.card} contentStyle={styles.cardContent}>
      {children}
    </Card>
  );
}

/** A submit button with the links below it. */
export function AuthActions({ children }: { children: ReactNode }) {
  return <View style={styles.actions}>{children}</View>;
}

interface AuthIntroProps {
  icon: IconName;
  tone?: Tone;
  heading: string;
  message: string;
}

export function AuthIntro({ icon, tone, heading, message }: AuthIntroProps) {
  return (
    <View style={styles.intro}>
      <IconCircle icon={icon} tone={tone} size={64} />
      <Text centered role="heading" variant="heading" style={styles.heading}>
        {heading}
      </Text>
      <Text centered color="secondaryText" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    borderRadius: radius.sheet,
    boxShadow: shadows.raised,
  },
  cardContent: { gap: 14, padding: spacing.page, paddingBottom: 10 },
  actions: { gap: 4, marginTop: 4 },
  intro: { alignItems: 'center', gap: 6, paddingVertical: 10 },
  heading: { marginTop: 8 },
  message: { width: '100%', maxWidth: 310 },
});
