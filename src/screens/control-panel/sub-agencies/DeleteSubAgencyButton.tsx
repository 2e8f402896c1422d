import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog } from '../../../components';
import { useDeleteSubAgency } from '../../../hooks/useSubAgencies';
import { hasErrorCode } from '../../../services/api/errors';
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
  const navigation = useNavigation();
  const deleteSubAgency = useDeleteSubAgency();
  const [isConfirming, setIsConfirming] = useState(false);
  const isInUse = hasErrorCode(deleteSubAgency.error, 'sub_agency_in_use');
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
      {isInUse ? (
        <ConfirmDialog
          visible={isConfirming}
          icon="account-group-outline"
          title={t('controlPanel.subAgencies.inUseTitle', { name })}
          message={t('controlPanel.subAgencies.inUseMessage')}
          confirmLabel={t('controlPanel.subAgencies.openTeam')}
          onConfirm={() => {
            setIsConfirming(false);
            navigation.navigate('Team');
          }}
          onCancel={() => setIsConfirming(false)}
        />
      ) : (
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
      )}
    </>
  );
}
