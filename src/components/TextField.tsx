import { type ReactNode, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  validateNewPassword,
} from '../utils/fieldRules';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

/** A single-line field shows its counter from this share of `maxLength`. */
const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
> extends Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'> {
  control: Control<Values>;
  name: Name;
  label: string;
  /** Shown at the end of the label's line. */
  labelAccessory?: ReactNode;
  rules?: UseControllerProps<Values, Name>['rules'];
  hint?: string;
  /** Validated and counted, never enforced by cutting off pasted text. */
  maxLength?: number;
}

export function TextField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>({
  control,
  name,
  label,
  labelAccessory,
  rules,
  hint,
  maxLength,
  ...inputProps
}: TextFieldProps<Values, Name>) {
  const { t } = useTranslation();
  const lengthRule = maxLength !== undefined && {
    maxLength: {
      value: maxLength,
      message: t('common.tooLong', { maxLength }),
    },
  };
  const { field, fieldState } = useController({
    control,
    name,
    rules: { ...lengthRule, ...rules },
  });
  const text: string = field.value;
  const error = fieldState.error?.message;
  const hasCounter =
    maxLength !== undefined &&
    (inputProps.multiline || text.length >= maxLength * COUNTER_THRESHOLD);

  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <Text aria-hidden variant="label" style={styles.label}>
          {label}
        </Text>
        {labelAccessory}
        {hasCounter && (
          <Text
            tabular
            variant="caption"
            color={text.length > maxLength ? 'error' : 'secondaryText'}
          >
            {t('common.counter', { length: text.length, maxLength })}
          </Text>
        )}
      </View>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        // The keyboard stays open while the return key moves the focus on.
        submitBehavior={
          inputProps.returnKeyType === 'next' ? 'submit' : undefined
        }
        {...inputProps}
        ref={field.ref}
        value={text}
        invalid={fieldState.invalid}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function PasswordField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>(props: TextFieldProps<Values, Name>) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'common.hideText' : 'common.showText')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>(props: TextFieldProps<Values, Name>) {
  const { t } = useTranslation();
  return (
    <PasswordField
      autoComplete="new-password"
      hint={t('common.passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
      maxLength={MAX_PASSWORD_LENGTH}
      rules={{ validate: validateNewPassword }}
      {...props}
    />
  );
}

export function EmailField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>(props: TextFieldProps<Values, Name>) {
  return (
    <TextField
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1, minWidth: 0 },
});
