import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, Row } from '../../components';
import { useSignOut } from '../../hooks/useAuth';
import { useIsOnline } from '../../hooks/useConnectivity';

export function SignOutRow() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Row
        icon="logout"
        tone="error"
        title={t('common.signOut')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        icon="logout"
        title={t('profile.signOut.title')}
        message={t(
          `profile.signOut.${isOnline ? 'message' : 'offlineMessage'}`,
        )}
        confirmLabel={t('common.signOut')}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
