import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Text } from '../../../components';
import { useIsOnline } from '../../../hooks/useConnectivity';
import type { TeamMember } from '../../../services/api/types';
import { useActivation } from './useActivation';

export function ReactivationPrompt({ member }: { member: TeamMember }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const activation = useActivation(member);
  return (
    <>
      <Text color="secondaryText">{t('team.reactivation.notice')}</Text>
      <ErrorNotice error={activation.error} />
      <Button
        compact
        variant="tonal"
        icon="account-check-outline"
        label={t('team.reactivation.action')}
        busy={activation.isPending}
        disabled={!isOnline}
        onPress={() => activation.mutate(true)}
      />
    </>
  );
}
