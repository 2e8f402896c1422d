import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  type DialogOverlayProps,
  ErrorNotice,
  Notice,
  Sheet,
  useSnackbar,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useMe } from '../../../hooks/useMe';
import { useRemovePcc, useSetDefaultPcc } from '../../../hooks/usePccs';
import type { Pcc } from '../../../services/api/types';

interface PccSheetProps {
  pcc: Pcc;
  onClose: () => void;
}

export function PccSheet({ pcc: { id, code, label }, onClose }: PccSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const setDefaultPcc = useSetDefaultPcc();
  const removePcc = useRemovePcc();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const isDefault = useMe().user.default_pcc === code;

  function closeWithMessage(outcome: 'defaultSet' | 'removed') {
    onClose();
    showSnackbar(t(`profile.pccs.${outcome}`, { code }));
  }

  const removalDialog: DialogOverlayProps = {
    destructive: true,
    icon: 'trash-can-outline',
    title: t('profile.pccs.removeTitle', { code }),
    message: t('profile.pccs.removeMessage'),
    confirmLabel: t('profile.pccs.removeConfirm'),
    busy: removePcc.isPending,
    error: removePcc.error,
    onConfirm: () =>
      removePcc.mutate(id, { onSuccess: () => closeWithMessage('removed') }),
    onCancel: () => setIsConfirmingRemoval(false),
  };

  return (
    <Sheet
      dialog={isConfirmingRemoval ? removalDialog : undefined}
      title={code}
      subtitle={label}
      onClose={onClose}
    >
      <ErrorNotice error={setDefaultPcc.error} />
      {isDefault ? (
        <Notice tone="success" message={t('profile.pccs.isDefault')} />
      ) : (
        <Button
          icon="star-outline"
          label={t('profile.pccs.setDefault')}
          busy={setDefaultPcc.isPending}
          disabled={!isOnline}
          onPress={() =>
            setDefaultPcc.mutate(code, {
              onSuccess: () => closeWithMessage('defaultSet'),
            })
          }
        />
      )}
      <Button
        variant="dangerTonal"
        icon="trash-can-outline"
        label={t('profile.pccs.remove')}
        disabled={!isOnline}
        onPress={() => {
          removePcc.reset();
          setIsConfirmingRemoval(true);
        }}
      />
    </Sheet>
  );
}
