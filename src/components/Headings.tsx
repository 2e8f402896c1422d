import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIMITED_FONT_SCALE, spacing } from '../theme';
import { Text } from './Text';

interface HeadingProps {
  title: string;
  subtitle?: string;
  /** A control at the end of the heading's line. */
  action?: ReactNode;
}

function Heading({
  title,
  subtitle,
  action,
  variant,
}: HeadingProps & { variant: 'heading' | 'section' }) {
  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <Text
          role="heading"
          variant={variant}
          maxFontSizeMultiplier={
            variant === 'heading' ? LIMITED_FONT_SCALE : undefined
          }
        >
          {title}
        </Text>
        {subtitle ? (
          <Text color="secondaryText" numberOfLines={action ? 3 : undefined}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}

export function PageHeading(props: HeadingProps) {
  return <Heading {...props} variant="heading" />;
}

export function Section({
  children,
  ...heading
}: HeadingProps & { children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Heading {...heading} variant="section" />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  section: { gap: spacing.cardGap, marginTop: 8 },
});
