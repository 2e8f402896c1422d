import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components';
import { MAX_TEXT_LENGTH, requireText } from '../../../utils/fieldRules';
import type { MemberFormValues } from './memberForm';

interface NameFieldProps {
  control: Control<MemberFormValues>;
  /** Moves the focus to the next field, if there is one. */
  onNext?: () => void;
}

export function NameField({ control, onNext }: NameFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      control={control}
      name="name"
      label={t('team.fields.name')}
      maxLength={MAX_TEXT_LENGTH}
      rules={{ validate: requireText(t('team.fields.nameRequired')) }}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType={onNext ? 'next' : 'done'}
      onSubmitEditing={onNext}
    />
  );
}
