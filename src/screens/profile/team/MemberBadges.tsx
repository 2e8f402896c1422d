import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components';
import { useMe } from '../../../hooks/useMe';
import type { TeamMember } from '../../../services/api/types';
import { getRoleLabel } from '../roleLabels';
import { getMemberStatus } from './memberStatus';

const STATUS_TONES = {
  pending: 'warning',
  expired: 'error',
  undelivered: 'error',
  deactivated: 'neutral',
} as const;

export function MemberBadges({ member }: { member: TeamMember }) {
  const { t } = useTranslation();
  const isSignedInUser = useMe().user.id === member.id;
  const status = getMemberStatus(member);
  return (
    <>
      <Badge
        tone={member.role === 'admin' ? 'primary' : 'neutral'}
        label={getRoleLabel(member)}
      />
      {isSignedInUser && <Badge tone="success" label={t('team.you')} />}
      {member.pcc_codes && (
        <Badge label={t('team.pccCount', { count: member.pcc_codes.length })} />
      )}
      {status !== 'accepted' && (
        <Badge
          tone={STATUS_TONES[status]}
          label={t(`team.statuses.${status}`)}
        />
      )}
    </>
  );
}
