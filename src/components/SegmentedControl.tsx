import { StyleSheet, View } from 'react-native';

import {
  LIMITED_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  useAppTheme,
} from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value extends string> {
  /** Read aloud as the name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>) {
  const { colors } = useAppTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.segment}
            contentStyle={[
              styles.content,
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <Text
              centered
              variant="label"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              color={isSelected ? 'onPrimary' : 'secondaryText'}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Segments wrap at large text sizes, so that no label is cut off.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
  },
  segment: { flexGrow: 1, borderRadius: radius.control },
  content: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE - 2 * SEGMENT_INSET,
    margin: SEGMENT_INSET,
    paddingHorizontal: 4,
    borderRadius: radius.control - SEGMENT_INSET,
  },
  label: { fontSize: 13 },
});
