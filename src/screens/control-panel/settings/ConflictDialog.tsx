import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog } from '../../../components';
import { useMe } from '../../../hooks/useMe';
import type { AgencySettings } from '../../../services/api/types';
import { describeLastSave } from './lastSave';

interface ConflictDialogProps {
  conflict: AgencySettings;
  isSaving: boolean;
  error: Error | null;
  onOverwrite: () => void;
  onLoad: () => void;
  onCancel: () => void;
}

export function ConflictDialog({
  conflict,
  isSaving,
  error,
  onOverwrite,
  onLoad,
  onCancel,
}: ConflictDialogProps) {
  const { t } = useTranslation();
  const lastSave = describeLastSave(conflict, useMe().today);
  return (
    <ConfirmDialog
      visible
      icon="account-edit-outline"
      title={t('controlPanel.conflict.title')}
      message={
        lastSave
          ? t('controlPanel.conflict.message', lastSave)
          : t('errors.stale_settings')
      }
      confirmLabel={t('controlPanel.conflict.overwrite')}
      cancelLabel={t('common.discard.cancel')}
      busy={isSaving}
      error={error}
      onConfirm={onOverwrite}
      onCancel={onCancel}
    >
      <Button
        variant="tonal"
        label={t('controlPanel.conflict.load')}
        disabled={isSaving}
        onPress={onLoad}
      />
    </ConfirmDialog>
  );
}
