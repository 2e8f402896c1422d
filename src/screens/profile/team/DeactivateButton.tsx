import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ConfirmDialog } from '../../../components';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useMe } from '../../../hooks/useMe';
import type { TeamMember } from '../../../services/api/types';
import { useActivation } from './useActivation';

export function DeactivateButton({ member }: { member: TeamMember }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const activation = useActivation(member);
  const [isConfirming, setIsConfirming] = useState(false);
  const target = useMe().user.id === member.id ? 'self' : 'other';
  const name = member.display_name;

  return (
    <>
      <Button
        variant="dangerTonal"
        icon="account-off-outline"
        label={t('team.deactivation.action')}
        disabled={!isOnline}
        onPress={() => {
          activation.reset();
          setIsConfirming(true);
        }}
        style={styles.button}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        icon="account-off-outline"
        title={t(`team.deactivation.${target}.title`, { name })}
        message={t(`team.deactivation.${target}.message`)}
        confirmLabel={t('team.deactivation.confirm')}
        busy={activation.isPending}
        error={activation.error}
        onConfirm={() => activation.mutate(false)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: 8 },
});
