import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog } from '../../../components';
import { useDeleteSubAgency } from '../../../hooks/useSubAgencies';
import type { SubAgency } from '../../../services/api/types';

interface DeleteSubAgencyButtonProps {
  subAgency: SubAgency;
  disabled: boolean;
  onDeleted: () => void;
}

export function DeleteSubAgencyButton({
  subAgency: { id, name },
  disabled,
  onDeleted,
}: DeleteSubAgencyButtonProps) {
  const { t } = useTranslation();
  const deleteSubAgency = useDeleteSubAgency();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="dangerTonal"
        icon="trash-can-outline"
        label={t('controlPanel.subAgencies.delete')}
        disabled={disabled}
        onPress={() => {
          deleteSubAgency.reset();
          setIsConfirming(true);
        }}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming && !deleteSubAgency.isSuccess}
        icon="trash-can-outline"
        title={t('controlPanel.subAgencies.deleteTitle', { name })}
        message={t('controlPanel.subAgencies.deleteMessage')}
        confirmLabel={t('controlPanel.subAgencies.deleteConfirm')}
        busy={deleteSubAgency.isPending}
        error={deleteSubAgency.error}
        onConfirm={() => deleteSubAgency.mutate(id, { onSuccess: onDeleted })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
