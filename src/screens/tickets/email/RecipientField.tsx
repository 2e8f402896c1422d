import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '../../../components';
import { validateEmail } from '../../../utils/fieldRules';
import { type Draft, type EmailValues, isUnsent } from './useEmailForm';

interface RecipientFieldProps {
  form: UseFormReturn<EmailValues>;
  draft: Draft;
  label: string;
  labelAccessory?: ReactNode;
}

export function RecipientField({ form, draft, ...props }: RecipientFieldProps) {
  const { t } = useTranslation();
  return (
    <EmailField
      {...props}
      control={form.control}
      name={draft.fieldName}
      placeholder={t('email.recipientPlaceholder')}
      // The phone would offer the agent's own address.
      autoComplete="off"
      disabled={!isUnsent(draft)}
      rules={{
        validate: validateEmail,
        onChange: () => form.clearErrors(draft.fieldName),
      }}
    />
  );
}
