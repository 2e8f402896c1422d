import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, radius, useAppTheme } from '../theme';
import { Icon } from './Icon';
import { ChoiceRow } from './Row';
import { Sheet } from './Sheet';
import { SheetPresence } from './SheetPresence';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface SelectFieldProps<Value> {
  label: string;
  hint?: string;
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Looks like a text field, and opens a sheet of `options`. */
export function SelectField<Value extends string | null>({
  label,
  hint,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>) {
  const { colors } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel =
    options.find(option => option.value === value)?.label ?? '';

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <Touchable
        aria-label={`${label}: ${selectedLabel}`}
        accessibilityHint={hint}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={[styles.box, { borderColor: colors.inputBorder }]}
        contentStyle={styles.content}
      >
        <Text style={styles.value}>{selectedLabel}</Text>
        <Icon name="chevron-down" />
      </Touchable>
      {hint ? (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      ) : null}
      <SheetPresence>
        {isOpen && (
          <Sheet padded={false} title={label} onClose={() => setIsOpen(false)}>
            <View role="radiogroup" aria-label={label}>
              {options.map(option => (
                <ChoiceRow
                  key={String(option.value)}
                  title={option.label}
                  subtitle={option.description}
                  selected={option.value === value}
                  onPress={() => {
                    setIsOpen(false);
                    onChange(option.value);
                  }}
                />
              ))}
            </View>
          </Sheet>
        )}
      </SheetPresence>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: CONTROL_HEIGHT,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  value: { flex: 1, fontSize: 16, lineHeight: 22 },
});
