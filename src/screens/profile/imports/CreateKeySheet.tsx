import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ErrorNotice,
  Notice,
  ShareButton,
  Sheet,
  TextField,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useCreateImportKey } from '../../../hooks/useImports';
import { useSubmit } from '../../../hooks/useSubmit';
import type { ImportKeyCreate } from '../../../services/api/types';
import {
  MAX_TEXT_LENGTH,
  normalizeLine,
  requireText,
} from '../../../utils/fieldRules';
import { CodeBlock } from './CodeBlock';

/** Asks for a name, then shows the key. Both steps return a `Sheet`, so one modal stays open. */
export function CreateKeySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const createKey = useCreateImportKey();
  const form = useForm<ImportKeyCreate>({ defaultValues: { label: '' } });
  const submit = useSubmit(form, ({ label }) =>
    createKey.mutateAsync({ label: normalizeLine(label) }),
  );

  if (createKey.isSuccess) {
    const { key, label } = createKey.data;
    return (
      <Sheet
        title={t('imports.keys.createdTitle')}
        subtitle={label}
        hasUnsavedChanges
        closeQuestion={{
          icon: 'key-outline',
          title: t('imports.keys.closeTitle'),
          message: t('imports.keys.closeMessage'),
          confirmLabel: t('imports.keys.closeConfirm'),
          cancelLabel: t('imports.keys.closeCancel'),
        }}
        onClose={onClose}
        footer={
          <>
            <ShareButton label={t('imports.keys.share')} text={key} />
            <Button variant="text" label={t('common.done')} onPress={onClose} />
          </>
        }
      >
        <CodeBlock text={key} />
        <Notice tone="warning" message={t('imports.keys.shownOnce')} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t('imports.keys.createTitle')}
      subtitle={t('imports.keys.createSubtitle')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('imports.keys.create')}
          busy={createKey.isPending}
          disabled={!isOnline}
          onPress={submit}
        />
      }
    >
      <ErrorNotice error={createKey.error} />
      <TextField
        control={form.control}
        name="label"
        label={t('imports.keys.label')}
        placeholder={t('imports.keys.labelPlaceholder')}
        maxLength={MAX_TEXT_LENGTH}
        rules={{ validate: requireText(t('imports.keys.labelRequired')) }}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
