import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ErrorNotice,
  Sheet,
  TextField,
  useSnackbar,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useAddPcc } from '../../../hooks/usePccs';
import { useServerErrors, useSubmit } from '../../../hooks/useSubmit';
import type { PccCreate } from '../../../services/api/types';
import { MAX_TEXT_LENGTH, normalizeLine } from '../../../utils/fieldRules';
import { normalizeIdentifier, validatePccCode } from '../identifierRules';

interface AddPccSheetProps {
  initialCode?: string;
  onClose: () => void;
}

export function AddPccSheet({ initialCode = '', onClose }: AddPccSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const addPcc = useAddPcc();
  const form = useForm<Required<PccCreate>>({
    defaultValues: { code: initialCode, label: '' },
  });
  const formError = useServerErrors(form, addPcc.error, {
    duplicate_pcc: 'code',
  });
  const submit = useSubmit(form, async values => {
    const { code } = await addPcc.mutateAsync({
      code: normalizeIdentifier(values.code),
      label: normalizeLine(values.label),
    });
    onClose();
    showSnackbar(t('profile.pccs.added', { code }));
  });

  return (
    <Sheet
      title={t('profile.pccs.addTitle')}
      subtitle={t('profile.pccs.addSubtitle')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('profile.pccs.add')}
          busy={addPcc.isPending}
          disabled={!isOnline}
          onPress={submit}
        />
      }
    >
      <ErrorNotice error={formError} />
      <TextField
        control={form.control}
        name="code"
        label={t('profile.pccs.code')}
        hint={t('profile.pccs.codeHint')}
        rules={{ validate: validatePccCode }}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('label')}
      />
      <TextField
        control={form.control}
        name="label"
        label={t('profile.pccs.label')}
        placeholder={t('profile.pccs.labelPlaceholder')}
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
