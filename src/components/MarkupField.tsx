import type { FieldPathByValue, FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { type MarkupUnit, validateMarkup } from '../utils/markupRules';
import { getCurrencySymbol } from '../utils/money';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

/** A service fee as typed, with the symbol of its `unit`, which is undefined until it is known. */
export function MarkupField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>({
  unit,
  ...props
}: TextFieldProps<Values, Name> & { unit: MarkupUnit | undefined }) {
  return (
    <TextField
      inputMode="decimal"
      leading={
        unit?.type === 'fixed' && (
          <Text variant="title" color="secondaryText">
            {getCurrencySymbol(unit.currency)}
          </Text>
        )
      }
      trailing={
        unit?.type === 'percent' && (
          <Text
            variant="title"
            color="secondaryText"
            style={styles.percentSign}
          >
            %
          </Text>
        )
      }
      rules={{ validate: text => !unit || validateMarkup(text, unit) }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  percentSign: { paddingHorizontal: 12 },
});
