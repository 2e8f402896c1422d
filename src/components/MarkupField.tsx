import type { FieldPathByValue, FieldValues } from 'react-hook-form';

import { type MarkupUnit, validateMarkup } from '../utils/markupRules';
import { getCurrencySymbol } from '../utils/money';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

/** A service fee as typed, after the symbol of its `unit`, which is undefined until it is known. */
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
        unit && (
          <Text variant="title" color="secondaryText">
            {unit.type === 'percent' ? '%' : getCurrencySymbol(unit.currency)}
          </Text>
        )
      }
      rules={{ validate: text => !unit || validateMarkup(text, unit) }}
      {...props}
    />
  );
}
