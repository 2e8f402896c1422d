import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Text, useSnackbar } from '../../../components';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useResendInvitation } from '../../../hooks/useUsers';
import type { MemberStatus } from './memberStatus';

interface InvitationPromptProps {
  userId: string;
  status: Exclude<MemberStatus, 'accepted' | 'deactivated'>;
}

export function InvitationPrompt({ userId, status }: InvitationPromptProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const resendInvitation = useResendInvitation();

  function resend() {
    resendInvitation.mutate(userId, {
      onSuccess: member =>
        showSnackbar(t('team.invite.sent', { name: member.display_name })),
    });
  }

  return (
    <>
      <Text color="secondaryText">{t(`team.invitation.${status}`)}</Text>
      <ErrorNotice error={resendInvitation.error} />
      <Button
        compact
        variant="tonal"
        icon="email-sync-outline"
        label={t('team.invitation.resend')}
        busy={resendInvitation.isPending}
        disabled={!isOnline}
        onPress={resend}
      />
    </>
  );
}
