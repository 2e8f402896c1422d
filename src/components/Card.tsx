import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, shadows, spacing, useAppTheme } from '../theme';
import { Touchable } from './Touchable';

/** Aligns a divider with the title of a row that has an icon or avatar. */
const ROW_TITLE_INSET = 68;

interface CardProps {
  children: ReactNode;
  large?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  /** The padding and layout of `children`. */
  contentStyle?: StyleProp<ViewStyle>;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  large = false,
  onPress,
  accessibilityLabel,
  contentStyle,
  style,
}: CardProps) {
  const { colors } = useAppTheme();
  const shape = { borderRadius: large ? radius.card : radius.control };
  return (
    <View
      style={[styles.card, shape, { backgroundColor: colors.surface }, style]}
    >
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          onPress={onPress}
          style={shape}
          contentStyle={[styles.content, contentStyle]}
        >
          {children}
        </Touchable>
      ) : (
        <View style={[styles.content, shape, contentStyle]}>{children}</View>
      )}
    </View>
  );
}

export function Divider({ style }: { style?: StyleProp<ViewStyle> }) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.divider, { backgroundColor: colors.border }, style]} />
  );
}

interface RowGroupProps {
  children: ReactNode;
  /** Set to false when the rows have no icon or avatar. */
  inset?: boolean;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children, inset = true }: RowGroupProps) {
  const marginLeft = inset ? ROW_TITLE_INSET : spacing.cardPadding;
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card contentStyle={styles.rows}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={[styles.rowDivider, { marginLeft }]} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { boxShadow: shadows.card },
  content: { padding: spacing.cardPadding },
  divider: { height: 1 },
  rows: { padding: 0, overflow: 'hidden' },
  rowDivider: { marginRight: spacing.cardPadding },
});
