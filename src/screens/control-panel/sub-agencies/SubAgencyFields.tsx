import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField, FieldCard, TextField } from '../../../components';
import type { SubAgencyUpdate } from '../../../services/api/types';
import {
  MAX_TEXT_LENGTH,
  requireText,
  validateOptionalEmail,
} from '../../../utils/fieldRules';

type TextFieldName = Exclude<keyof SubAgencyUpdate, 'logo_url'>;

interface SubAgencyFieldsProps {
  form: UseFormReturn<SubAgencyUpdate>;
  disabled: boolean;
}

export function SubAgencyFields({
  form: { control, setFocus },
  disabled,
}: SubAgencyFieldsProps) {
  const { t } = useTranslation();
  const labels = t('controlPanel.fields', { returnObjects: true });
  const getLineProps = (nextName: TextFieldName) =>
    ({
      control,
      disabled,
      maxLength: MAX_TEXT_LENGTH,
      autoCapitalize: 'words',
      returnKeyType: 'next',
      onSubmitEditing: () => setFocus(nextName),
    }) as const;

  return (
    <FieldCard>
      <TextField
        {...getLineProps('address1')}
        name="name"
        label={t('controlPanel.subAgencies.name')}
        rules={{
          validate: requireText(t('controlPanel.subAgencies.nameRequired')),
        }}
      />
      <TextField
        {...getLineProps('address2')}
        {...labels['texts.address1']}
        name="address1"
      />
      <TextField
        {...getLineProps('phone')}
        {...labels['texts.address2']}
        name="address2"
      />
      <TextField
        {...getLineProps('email')}
        {...labels['texts.phone']}
        name="phone"
        inputMode="tel"
      />
      <EmailField
        {...labels['texts.email']}
        control={control}
        name="email"
        disabled={disabled}
        maxLength={MAX_TEXT_LENGTH}
        rules={{ validate: validateOptionalEmail }}
      />
    </FieldCard>
  );
}
